import { z } from 'zod';

export const pointSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Point = z.infer<typeof pointSchema>;

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const EARTH_RADIUS_MILES = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function milesBetween(a: Point, b: Point): number {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    northward * northward +
    Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE) * eastward * eastward;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A box that holds every point within `miles` of `center`. */
export function boundsAround(center: Point, miles: number): Bounds {
  const latSpan = miles / EARTH_RADIUS_MILES / RADIANS_PER_DEGREE + 1e-9;
  const widestLat = Math.min(89, Math.abs(center.lat) + latSpan);
  const lngSpan = latSpan / Math.cos(widestLat * RADIANS_PER_DEGREE);
  return {
    south: center.lat - latSpan,
    north: center.lat + latSpan,
    west: center.lng - lngSpan,
    east: center.lng + lngSpan,
  };
}
