import { hasPoint } from '@flipwright/core/geo';
import { formatMoney, formatMoneyShort } from '@flipwright/core/money';
import { useMemo, type ReactNode } from 'react';
import type { MapPin } from '@/platform/contracts';
import { PinMap } from '@/platform/PinMap';
import { useAnalyzer, useProgress, useWorksheet } from '../store';
import { compName, type ListedComp } from './use-comps';

// More prices than this hide one another, so the weaker comps are dots.
const PRICED_PINS = 8;
const MAX_PINS = 250;
const CLOSEST_VIEW_MILES = 0.15;

function kindOf(comp: ListedComp, rank: number): MapPin['kind'] {
  if (!comp.included) return 'muted';
  return comp.isBest ? 'strong' : rank < PRICED_PINS ? 'plain' : 'dot';
}

export function CompMap({ comps, height }: { comps: ListedComp[]; height: number }): ReactNode {
  const { update } = useAnalyzer();
  const { subject } = useWorksheet();
  const { selectedCompId } = useProgress();
  const pins = useMemo<MapPin[]>(() => {
    const home: MapPin[] = hasPoint(subject)
      ? [{ id: '', lat: subject.lat, lng: subject.lng, text: 'This home', label: 'This home', kind: 'subject' }]
      : [];
    const sold = comps.flatMap((comp, rank) => {
      if (!hasPoint(comp) || (rank >= MAX_PINS && comp.propertyId !== selectedCompId)) return [];
      const label = `${compName(comp)}, ${formatMoney(comp.salePrice)}`;
      return [
        {
          id: comp.propertyId,
          lat: comp.lat,
          lng: comp.lng,
          text: formatMoneyShort(comp.salePrice),
          label,
          kind: kindOf(comp, rank),
        },
      ];
    });
    return [...home, ...sold];
  }, [comps, subject, selectedCompId]);
  if (!hasPoint(subject) || pins.length < 2) return null;
  const miles = comps.reduce(
    (farthest, comp) => Math.max(farthest, comp.isTyped ? 0 : comp.distanceMi),
    CLOSEST_VIEW_MILES,
  );

  return (
    <PinMap
      label="Map of the comps"
      height={height}
      focus={{ lat: subject.lat, lng: subject.lng, miles }}
      pins={pins}
      selectedId={selectedCompId}
      onSelect={(id) => update({ selectedCompId: id || null })}
    />
  );
}
