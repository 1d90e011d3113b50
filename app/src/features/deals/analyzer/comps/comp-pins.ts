import { hasPoint, milesBetween, type Point } from '@flipwright/core/geo';
import { formatMoney, formatMoneyShort } from '@flipwright/core/money';
import type { MapPin } from '@/ui/map/types';
import { compName, type ListedComp } from './use-comps';

const MAX_PRICED_PINS = 12;
const MAX_PINS = 250;
const PRICE_SIZE = { width: 56, height: 24 };

function overlaps(a: Point, b: Point, milesPerPixel: number): boolean {
  const across = milesBetween(a, { lat: a.lat, lng: b.lng }) / milesPerPixel;
  const down = milesBetween(a, { lat: b.lat, lng: a.lng }) / milesPerPixel;
  return across < PRICE_SIZE.width && down < PRICE_SIZE.height;
}

/** Comps show their prices in rank, where a price has room. The rest are dots. */
export function compPins(home: Point, comps: ListedComp[], selectedId: string | null, milesPerPixel: number): MapPin[] {
  const priced: Point[] = [home];
  const kindOf = (comp: ListedComp & Point): MapPin['kind'] => {
    if (!comp.included) return 'muted';
    if (priced.length > MAX_PRICED_PINS || priced.some((other) => overlaps(comp, other, milesPerPixel)))
      return comp.isBest ? 'strongDot' : 'dot';
    priced.push(comp);
    return comp.isBest ? 'strong' : 'plain';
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
