import { hasPoint, type Point } from '@flipwright/core/geo';
import { formatMoney, formatMoneyShort } from '@flipwright/core/money';
import { labelRoom } from '@/ui/map/label-room';
import type { MapPin } from '@/ui/map/types';
import { compName, type ListedComp } from './use-comps';

const MAX_LABELS = 13;
const MAX_PINS = 250;

/** Comps show their prices in rank, where a price has room. The rest are dots. */
export function compPins(
  home: Point & { miles: number },
  comps: ListedComp[],
  selectedId: string | null,
  height: number,
): MapPin[] {
  const takeRoom = labelRoom({ miles: home.miles, height }, MAX_LABELS);
  takeRoom(home);
  const kindOf = (comp: ListedComp & Point): MapPin['kind'] => {
    if (!comp.included) return 'muted';
    // Farther out, the map's edge would cut the price.
    if (comp.distanceMi <= home.miles && takeRoom(comp)) return comp.isBest ? 'strong' : 'plain';
    return comp.isBest ? 'strongDot' : 'dot';
  };
  const sold = comps.flatMap((comp, rank) => {
    if (!hasPoint(comp) || (rank >= MAX_PINS && comp.propertyId !== selectedId)) return [];
    const { propertyId: id, lat, lng, salePrice } = comp;
    return [
      {
        id,
        lat,
        lng,
        text: formatMoneyShort(salePrice),
        label: `${compName(comp)}, ${formatMoney(salePrice)}`,
        kind: kindOf(comp),
      },
    ];
  });
  return [{ id: '', lat: home.lat, lng: home.lng, text: '★', label: 'This home', kind: 'subject' }, ...sold];
}
