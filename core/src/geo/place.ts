export interface Place {
  city: string | null;
  state: string | null;
  zip: string | null;
}

export interface MaybePoint {
  lat: number | null;
  lng: number | null;
}

export function hasPoint<T extends MaybePoint>(thing: T): thing is T & { lat: number; lng: number } {
  return thing.lat !== null && thing.lng !== null;
}
