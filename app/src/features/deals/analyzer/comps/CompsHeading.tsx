import { formatCount } from '@flipwright/core/money';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button, Section } from '@/ui';
import { useAnalyzer } from '../store';

export function CompsHeading({ count, children }: { count: number; children?: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  const { update } = useAnalyzer();
  const buttons = (
    <>
      <Button
        kind="quiet"
        icon={Plus}
        label="Add"
        spokenLabel="Add a comp"
        disabled={!isOnline}
        onPress={() => update({ openSheet: 'addComp' })}
      />
      <Button
        kind="quiet"
        icon={SlidersHorizontal}
        label="Filters"
        disabled={!isOnline}
        onPress={() => update({ openSheet: 'filters' })}
      />
    </>
  );
  return (
    <Section title={count === 0 ? 'Comps' : formatCount(count, 'comp')} action={buttons}>
      {children}
    </Section>
  );
}
