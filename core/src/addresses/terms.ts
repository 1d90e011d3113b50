import type { AddressQuery } from './query';
import { doorNumbers, startsWithDirection } from './street-address';
import { isDirection, isStreetType, standardWord } from './words';

/** People leave out a street's direction, so it is filed under its name. */
export function streetName(street: string): string {
  const words = street.split(' ');
  return startsWithDirection(words) ? words.slice(1).join(' ') : street;
}

/** What a building is filed under in the address index, such as "2109|kenwood blvd". A street has no number. */
export const indexTerm = (door: string, name: string): string => `${door}|${name}`;

/** Beginnings of the terms to look under, in ever wider rounds: the wider ones find misspelled names. */
export function termPrefixRounds({ number, words }: AddressQuery): string[][] {
  const [door = ''] = doorNumbers(number);
  const [first = '', ...others] = words;
  const names = isDirection(first) && others.length > 0 ? [others, words] : [words];
  const oneWord = names.flatMap(([one = '', two]) => (isDirection(one) && two ? [] : [standardWord(one), one]));
  const twoWords = names.flatMap(([one = '', two]) =>
    two
      ? [two, standardWord(two)].flatMap((next) => [
          `${standardWord(one)} ${next}`,
          ...(isDirection(one) && isStreetType(two) ? [`${one} ${next}`] : []),
        ])
      : [],
  );
  const rounds = [
    // With no number to narrow it, one word can begin too many streets.
    ...(door ? [[...oneWord, ...twoWords]] : [twoWords, oneWord]),
    ...[4, 2].map((length) => names.map(([one = '']) => one.slice(0, length))),
    door ? [''] : [],
  ];
  const tried: string[] = [];
  const isNew = (start: string): boolean => !tried.some((wider) => start.startsWith(wider)) && tried.push(start) > 0;
  return rounds.map((round) => round.filter(isNew).map((start) => indexTerm(door, start)));
}
