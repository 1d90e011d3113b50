import { milesBetween, type Point } from '@flipwright/core/geo';

const LABEL_SIZE = { width: 62, height: 24 };

interface View {
  /** How far the map reaches from its center. */
  miles: number;
  height: number;
}

/** Gives a function that says whether a point's label has room beside those before it, and then takes that room. */
export function labelRoom({ miles, height }: View, maxLabels: number): (point: Point) => boolean {
  const milesPerPixel = (2 * miles) / height;
  const labeled: Point[] = [];
  const overlaps = (a: Point, b: Point): boolean =>
    milesBetween(a, { lat: a.lat, lng: b.lng }) / milesPerPixel < LABEL_SIZE.width &&
    milesBetween(a, { lat: b.lat, lng: a.lng }) / milesPerPixel < LABEL_SIZE.height;
  return (point) => {
    if (labeled.length >= maxLabels || labeled.some((other) => overlaps(point, other))) return false;
    labeled.push(point);
    return true;
  };
}
