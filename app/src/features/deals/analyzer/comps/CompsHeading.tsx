import { formatCount } from '@flipwright/core/money';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button, Section } from '@/ui';
import { FilterSheet } from './FilterSheet';
import { TypedCompSheet } from './TypedCompSheet';

export function CompsHeading({ count, children }: { count: number; children?: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<'filters' | 'add' | null>(null);
  const close = (): void => setSheet(null);
  const buttons = (
    <>
      <Button
        kind="quiet"
        icon={Plus}
        label="Add"
        spokenLabel="Add a comp"
        disabled={!isOnline}
        onPress={() => setSheet('add')}
      />
      <Button
        kind="quiet"
        icon={SlidersHorizontal}
        label="Filters"
        disabled={!isOnline}
        onPress={() => setSheet('filters')}
      />
    </>
  );
  return (
    <>
      <Section title={count === 0 ? 'Comps' : formatCount(count, 'comp')} action={buttons}>
        {children}
      </Section>
      {sheet === 'filters' && <FilterSheet onClose={close} />}
      {sheet === 'add' && <TypedCompSheet onClose={close} />}
    </>
  );
}
