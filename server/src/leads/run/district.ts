import { hasPoint } from '@flipwright/core/geo';
import { groupBy, type Property } from '@flipwright/core/properties';

/** A district is about 8 miles a side. */
const DISTRICTS_PER_DEGREE = 8;

/** Neighbors are valued together, while the sales around them are still in memory. */
export function inDistricts(homes: readonly Property[]): Iterable<Property[]> {
  const band = (degrees: number): number => Math.floor(degrees * DISTRICTS_PER_DEGREE);
  return groupBy(homes, (home) => hasPoint(home) && `${band(home.lat)} ${band(home.lng)}`).values();
}
