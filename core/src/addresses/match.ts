import { distance } from 'fastest-levenshtein';
import { STATE_NAMES, type Place, type StateCode } from '../geo';
import { memoized } from '../text';
import type { AddressQuery } from './query';
import { doorNumbers, startsWithDirection, UNIT_WORDS, type StreetAddress } from './street-address';
import { isDirection, isStreetType, plainWords, spellingsOf, standardWord } from './words';

const [SAME, BEGUN, MISSPELLED] = [6, 4, 2];

export interface AddressMatch {
  score: number;
  /** What was typed spells out this address, and does not merely resemble or begin it. */
  isFull: boolean;
}

function isMisspelling(typed: string, word: string): boolean {
  if (word.length < typed.length - 2 || /\d/.test(typed) || /\d/.test(word)) return false;
  const slips = Math.min(distance(typed, word), distance(typed, word.slice(0, typed.length)));
  const hasSameLetters = (): boolean => [...typed].sort().join() === [...word].sort().join();
  return slips <= (typed.length < 8 ? 1 : 2) || (slips === 2 && hasSameLetters());
}

function likeness(typed: string, word: string, isLast: boolean): number {
  if (typed === word || standardWord(typed) === standardWord(word)) return SAME;
  // "55th" is finished, and so is "55" with more after it: neither begins 550th.
  if (typed < 'a') {
    if (/^\d+[snr]$/.test(typed) && typed.slice(0, -1) === word) return BEGUN;
    return isLast && word.startsWith(typed) ? BEGUN : 0;
  }
  const forms = spellingsOf(word);
  if ((isLast || typed.length > 2) && forms.some((form) => form.startsWith(typed))) return BEGUN;
  return typed.length > 3 && forms.some((form) => isMisspelling(typed, form)) ? MISSPELLED : 0;
}

export interface StreetMatch extends AddressMatch {
  /** The words after the street: a unit, a place, or a sign that this is the wrong street. */
  rest: string[];
}

type Role = 'name' | 'type' | 'direction';

const partsOfStreet = memoized((street) => {
  const words = street.split(' ');
  const nameAt = startsWithDirection(words) ? 1 : 0;
  const roles = words.map((word, index): Role => {
    if (index === nameAt) return 'name';
    return isDirection(word) ? 'direction' : isStreetType(word) ? 'type' : 'name';
  });
  return { words, roles, nameAt };
});

/** Matches the leading words to a street's, in order. Null when they say nothing of its name. */
export function matchStreet(typed: readonly string[], street: string): StreetMatch | null {
  const { words, roles, nameAt } = partsOfStreet(street);
  const scores = words.map(() => 0);
  let used = 0;
  let next = 0;
  for (const word of typed) {
    let fit = 0;
    const fitsAt = (own: string, index: number): number =>
      (fit = scores[index] ? 0 : likeness(word, own, used === typed.length - 1));
    let at = words.findIndex((own, index) => index >= next && fitsAt(own, index) > 0);
    // A direction is often put at the other end of the name.
    if (at < 0 && isDirection(word)) at = words.findIndex((own, index) => fitsAt(own, index) === SAME);
    if (at < 0) break;
    const isMoved =
      at < next || (used === 0 && at > nameAt && roles[at] !== 'name' && typed.length > 1 && isDirection(word));
    scores[at] = isMoved ? BEGUN : fit;
    if (!isMoved) next = at + 1;
    used++;
  }
  if (used < typed.length && !scores.some((score, index) => score > 0 && roles[index] === 'name')) return null;
  // A file may leave out the street's type.
  if (isStreetType(typed[used] ?? '') && !roles.includes('type')) used++;
  return {
    score: scores.reduce((total, score, index) => total + (score || (roles[index] === 'name' ? -1 : -0.5)), 0),
    isFull: scores.every((score, index) => score === SAME || (score === 0 && roles[index] === 'type')),
    rest: typed.slice(used),
  };
}

const wordsOfPlace = memoized(plainWords);

function matchPlace(typed: readonly string[], { city, state, zip }: Place): AddressMatch | null {
  const match = { score: 0, isFull: true };
  if (typed.length === 0) return match;
  const words = wordsOfPlace([city, state, STATE_NAMES[state as StateCode], zip].join(' '));
  for (const [index, word] of typed.entries()) {
    const isLast = index === typed.length - 1;
    const fit = words.includes(word) ? SAME : Math.max(0, ...words.map((own) => likeness(word, own, isLast)));
    const isZip = /^\d{5}$/.test(word) || (isLast && index > 0 && /^\d+$/.test(word));
    const isUnrecorded = isZip ? zip === null : city === null && !isStreetType(word) && !/\d/.test(word);
    // A ZIP code settles it, since one address goes by several city names.
    const isOtherName = !isZip && !isStreetType(word) && !isDirection(word) && zip !== null && typed.includes(zip);
    if (fit === 0 && !isUnrecorded && !isOtherName) return null;
    match.score += fit;
    match.isFull &&= fit === SAME || fit === 0;
  }
  return match;
}

/** "208" may be on its way to "208 1/2", but "208 1/2" is never 208. */
export function matchNumber(typed: string, number: string): AddressMatch | null {
  if (typed === number) return { score: SAME, isFull: true };
  if (typed === '') return { score: 0, isFull: false };
  return doorNumbers(number).includes(typed) ? { score: BEGUN, isFull: /^\d+-\d+$/.test(number) } : null;
}

/** How well a reading fits a home, given how it fits the home's street. Null when they disagree. */
export function matchHome(
  query: AddressQuery,
  street: StreetMatch,
  home: StreetAddress,
  where: Place,
): AddressMatch | null {
  const [next = ''] = street.rest;
  const isUnitBegun = street.rest.length === 1 && [home.unit, ...UNIT_WORDS].some((word) => word.startsWith(next));
  const hasBareUnit = query.unit === '' && home.unit !== '' && (next === home.unit || isUnitBegun);
  const unit = hasBareUnit && next === home.unit ? home.unit : query.unit;
  const number = matchNumber(query.number, home.number);
  const place = matchPlace(street.rest.slice(hasBareUnit ? 1 : 0), where);
  if (!number || !place || !home.unit.startsWith(unit)) return null;
  return {
    score: street.score + number.score + place.score + (unit === home.unit ? 1 : 0),
    isFull: street.isFull && number.isFull && place.isFull && unit === home.unit,
  };
}
