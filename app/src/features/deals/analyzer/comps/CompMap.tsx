import { hasPoint } from '@flipwright/core/geo';
import { useMemo, type ReactNode } from 'react';
import { PinMap } from '@/ui/map/PinMap';
import { useAnalyzer, useProgress, useWorksheet } from '../store';
import { compPins } from './comp-pins';
import type { ListedComp } from './use-comps';

const CLOSEST_VIEW_MILES = 0.15;
/** The map opens on the strongest. A view of them all can heap these on the home. */
const COMPS_IN_VIEW = 6;

export function CompMap({ comps, height }: { comps: ListedComp[]; height: number }): ReactNode {
  const { update } = useAnalyzer();
  const { subject, compSet } = useWorksheet();
  const { selectedCompId } = useProgress();
  const inView = compSet.comps.filter((comp, rank) => rank < COMPS_IN_VIEW || comp.propertyId === selectedCompId);
  const miles = Math.max(CLOSEST_VIEW_MILES, ...inView.map((comp) => comp.distanceMi));
  const view = useMemo(() => {
    if (!hasPoint(subject) || compSet.comps.length === 0) return null;
    const home = { lat: subject.lat, lng: subject.lng };
    return {
      focus: { ...home, miles },
      circle: { ...home, miles: compSet.appliedFilters.maxMiles },
      pins: compPins({ ...home, miles }, comps, selectedCompId, height),
    };
  }, [subject, compSet, comps, selectedCompId, miles, height]);

  return (
    view && (
      <PinMap
        label="Map of the comps"
        height={height}
        {...view}
        selectedId={selectedCompId}
        onSelect={(id) => update({ selectedCompId: id || null })}
      />
    )
  );
}
