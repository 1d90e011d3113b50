import { z } from 'zod';
import { STATE_CODES, STATE_NAMES, type StateCode } from '../geo';

export interface NamedPlace {
  city: string;
  state: StateCode;
}

const STATES_BY_NAME = new Map<string, StateCode>(
  STATE_CODES.flatMap((code) => [code, STATE_NAMES[code]].map((name) => [name.toLowerCase(), code] as const)),
);

/** From a state's code or its name. */
export function parseState(text: string): StateCode | null {
  return STATES_BY_NAME.get(text.toLowerCase().replaceAll('.', '').trim()) ?? null;
}

/** "Milwaukee, WI", "Fulton County GA" or "Charleston, West Virginia" */
export function parsePlace(text: string): NamedPlace | null {
  const parts = text.split(',').map((part) => part.trim());
  const words = parts.length === 2 ? parts : parts.length === 1 ? text.trim().split(/\s+/) : [];
  for (let cityWords = Math.max(1, words.length - 3); cityWords < words.length; cityWords++) {
    const state = parseState(words.slice(cityWords).join(' '));
    const city = words.slice(0, cityWords).join(' ');
    if (state && city) return { city, state };
  }
  return null;
}

const PLACE_MESSAGE = 'Enter a city or county and its state, such as Milwaukee, WI.';

export const placeTextSchema = z
  .string(PLACE_MESSAGE)
  .trim()
  .max(100, PLACE_MESSAGE)
  .refine((text) => parsePlace(text) !== null, PLACE_MESSAGE);
