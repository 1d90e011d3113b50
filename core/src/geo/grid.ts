import { boundsAround, milesBetween, type Bounds, type Point } from './distance';

/** A cell is about a mile a side. Stored sales carry their cell, so changing this needs a migration. */
const CELLS_PER_DEGREE = 64;
const COLUMNS = 360 * CELLS_PER_DEGREE + 1;

const rowOf = (lat: number): number => Math.floor((Math.min(90, Math.max(-90, lat)) + 90) * CELLS_PER_DEGREE);
const columnOf = (lng: number): number => Math.floor((Math.min(180, Math.max(-180, lng)) + 180) * CELLS_PER_DEGREE);

export function cellOf({ lat, lng }: Point): number {
  return rowOf(lat) * COLUMNS + columnOf(lng);
}

export function cellsIn({ south, north, west, east }: Bounds): number[] {
  const cells: number[] = [];
  for (let row = rowOf(south); row <= rowOf(north); row++)
    for (let column = columnOf(west); column <= columnOf(east); column++) cells.push(row * COLUMNS + column);
  return cells;
}

export function cellBounds(cell: number): Bounds {
  const south = Math.floor(cell / COLUMNS) / CELLS_PER_DEGREE - 90;
  const west = (cell % COLUMNS) / CELLS_PER_DEGREE - 180;
  return { south, west, north: south + 1 / CELLS_PER_DEGREE, east: west + 1 / CELLS_PER_DEGREE };
}

/** The cells that may hold a point within `miles`: those of the box around it, less the corners out of reach. */
export function cellsNear(center: Point, miles: number): number[] {
  return cellsIn(boundsAround(center, miles)).filter((cell) => {
    const { south, north, west, east } = cellBounds(cell);
    const lat = Math.min(north, Math.max(south, center.lat));
    const lng = Math.min(east, Math.max(west, center.lng));
    // On a globe that is only nearly the cell's nearest point.
    return milesBetween(center, { lat, lng }) <= miles * 1.01;
  });
}

export function isCellWithin(cell: number, center: Point, miles: number): boolean {
  const { south, north, west, east } = cellBounds(cell);
  const lng = center.lng - west > east - center.lng ? west : east;
  return [south, north].every((lat) => milesBetween(center, { lat, lng }) <= miles);
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east;
}
