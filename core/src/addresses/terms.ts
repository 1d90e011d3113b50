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

/** How a name may begin in the index, by its first word and by its first two. */
function startsOf(names: readonly string[][]): { oneWord: string[]; twoWords: string[] } {
  const oneWord: string[] = [];
  const twoWords: string[] = [];
  for (const [one = '', two] of names) {
    const standard = standardWord(one);
    if (!isDirection(one) || !two) oneWord.push(standard, one);
    for (const next of two ? [two, standardWord(two)] : []) {
      twoWords.push(`${standard} ${next}`);
      if (isDirection(one) && isStreetType(next)) twoWords.push(`${one} ${next}`);
    }
  }
  return { oneWord, twoWords };
}

/** Beginnings of the terms to look under, in ever wider rounds: the wider ones find misspelled names. */
export function* termPrefixRounds({ number, words }: AddressQuery): Generator<string[]> {
  const door = doorNumbers(number)[0] ?? '';
  const names = words.length > 1 && isDirection(words[0] ?? '') ? [words.slice(1), words] : [words];
  const tried: string[] = [];
  const isNew = (start: string): boolean => !tried.some((wider) => start.startsWith(wider)) && tried.push(start) > 0;
  const round = (starts: string[]): string[] => starts.filter(isNew).map((start) => indexTerm(door, start));
  // Once two words of a name are finished, other streets that share the first are wanted only if nothing fits both.
  // A type or a direction is no such word, as a file may have left it out or put it elsewhere.
  const [first = '', second = '', third] = names[0] ?? [];
  if (door && third && !isStreetType(second) && !isDirection(second))
    yield round([`${standardWord(first)} ${standardWord(second)} `]);
  const { oneWord, twoWords } = startsOf(names);
  // With no number to narrow it, one word can begin too many streets.
  if (door) yield round(oneWord.concat(twoWords));
  else yield* [round(twoWords), round(oneWord)];
  for (const length of [4, 2]) yield round(names.map(([one = '']) => one.slice(0, length)));
  if (door) yield round(['']);
}
