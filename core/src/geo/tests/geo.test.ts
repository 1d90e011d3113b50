import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  boundsAround,
  cellBounds,
  cellOf,
  cellsIn,
  cellsNear,
  isCellWithin,
  milesBetween,
  parseZip,
  stateSchema,
} from '..';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const points = fc.record({ lat: between(17, 71), lng: between(-170, -65) });
const nearbyPairs = fc
  .tuple(points, between(-0.1, 0.1), between(-0.1, 0.1))
  .map(([a, north, east]) => [a, { lat: a.lat + north, lng: a.lng + east }] as const);

test('a degree of latitude is 69.09 miles, and one point is 0 from itself', () => {
  expect(milesBetween({ lat: 33, lng: -111 }, { lat: 34, lng: -111 })).toBeCloseTo(69.094, 3);
  expect(milesBetween({ lat: 60, lng: -111 }, { lat: 60, lng: -110 })).toBeCloseTo(34.547, 2);
  fc.assert(fc.property(points, (point) => milesBetween(point, point) === 0));
});

test('the cells around a center hold every point within the distance', () => {
  fc.assert(fc.property(nearbyPairs, ([a, b]) => cellsIn(boundsAround(a, milesBetween(a, b))).includes(cellOf(b))));
  fc.assert(fc.property(nearbyPairs, ([a, b]) => cellsNear(a, milesBetween(a, b) + 1e-9).includes(cellOf(b))));
});

test('a point lies in its cell, and a cell is within a distance only if its points are', () => {
  fc.assert(
    fc.property(nearbyPairs, ([a, b]) => {
      const { south, north, west, east } = cellBounds(cellOf(b));
      expect([south - b.lat, b.lat - north, west - b.lng, b.lng - east].every((outside) => outside < 1e-9)).toBe(true);
      expect(isCellWithin(cellOf(b), a, milesBetween(a, b) - 0.001)).toBe(false);
      expect(isCellWithin(cellOf(a), a, 2)).toBe(true);
    }),
  );
});

test.each([
  ['01730', '01730'],
  ['1730', '01730'],
  ['01730-1234', '01730'],
  ['852011234', '85201'],
  ['8520x', null],
  ['', null],
])('the ZIP code "%s" is %s', (text, zip) => expect(parseZip(text)).toBe(zip));

test('a state is a known code in any letter case', () => {
  expect(stateSchema.parse(' az ')).toBe('AZ');
  expect(stateSchema.safeParse('ZZ').success).toBe(false);
});
