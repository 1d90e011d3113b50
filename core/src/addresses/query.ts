import { takeNumberAndUnit, wordsIn } from './street-address';
import { plainText } from './words';

const MAX_QUERY_LENGTH = 200;
const MAX_QUERY_WORDS = 14;
const COUNTRY = /[\s,]+(?:usa?|united states)\W*$/;

/** One way to read what was typed. `words` holds the street and perhaps the place, the last maybe unfinished. */
export interface AddressQuery {
  number: string;
  unit: string;
  words: string[];
}

/** The likeliest reading first: "55 st 3209" may be number 55, number 3209, or no number at all. */
export function readAddressQuery(typed: string): AddressQuery[] {
  const plain = plainText(typed.slice(0, MAX_QUERY_LENGTH))
    .replace(COUNTRY, '')
    .replace(/(\D\d{5})-\d{0,4}\s*$/, '$1');
  const { number, unit, rest } = takeNumberAndUnit(plain);
  const others = wordsIn(rest).slice(0, MAX_QUERY_WORDS);
  const words = number ? [number, ...others] : others;
  const readings: AddressQuery[] = number ? [{ number, unit, words: others }] : [];
  const late = words.findIndex((word, index) => index > 0 && /^\d{1,6}$/.test(word));
  if (late > 0) readings.push({ number: words[late] ?? '', unit, words: words.filter((_, index) => index !== late) });
  if (words.length > 0 && !number) readings.push({ number: '', unit, words });
  // In "apt 12 d" the letter may be the unit's, or begin the city.
  return unit && /\w [a-z]$/.test(plain) ? [...readings, ...readAddressQuery(plain.slice(0, -2))] : readings;
}
