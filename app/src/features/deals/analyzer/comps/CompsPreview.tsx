import { formatCount } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Button, Column } from '@/ui';
import { useProgress } from '../store';
import { CompMap } from './CompMap';
import { CompNotices } from './CompNotices';
import { CompRow } from './CompRow';
import { CompsHeading } from './CompsHeading';
import { PriceStrip } from './PriceStrip';
import { useComps } from './use-comps';

const PREVIEW_ROWS = 4;

/** On a phone: the strongest comps, the member's own, and whichever pin was tapped. */
export function CompsPreview({ showsMap, onShowAll }: { showsMap: boolean; onShowAll(): void }): ReactNode {
  const comps = useComps();
  const { selectedCompId } = useProgress();
  const strongest = comps.filter((comp, rank) => rank < PREVIEW_ROWS || comp.isBest || comp.isTyped);
  const tapped = comps.filter((comp) => comp.propertyId === selectedCompId && !strongest.includes(comp));
  return (
    <CompsHeading count={comps.length}>
      <CompNotices />
      <PriceStrip comps={comps} />
      <Column gap="none">
        {showsMap && <CompMap comps={comps} height={230} />}
        {[...tapped, ...strongest].map((comp) => (
          <CompRow key={comp.propertyId} comp={comp} isSelected={comp.propertyId === selectedCompId} />
        ))}
        {comps.length > strongest.length && (
          <Button kind="quiet" label={`Show all ${formatCount(comps.length, 'comp')}`} onPress={onShowAll} />
        )}
      </Column>
    </CompsHeading>
  );
}
