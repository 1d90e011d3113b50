import type { AddressQuery } from './query';
import { doorNumbers, startsWithDirection, type StreetAddress } from './street-address';
import { isDirection, standardWord } from './words';

/** People leave out a street's direction, so it is filed under its name. */
function streetName(street: string): string {
  const words = street.split(' ');
  return startsWithDirection(words) ? words.slice(1).join(' ') : street;
}

/** What a building is filed under in the address index, such as "2109|kenwood blvd". A street has no number. */
export function indexTerms({ number, street }: Omit<StreetAddress, 'unit'>): string[] {
  return doorNumbers(number).map((door) => `${door}|${streetName(street)}`);
}

/** Beginnings of the terms to look under, in ever wider rounds: the wider ones find misspelled names. */
export function termPrefixRounds({ number, words }: AddressQuery): string[][] {
  const [door] = doorNumbers(number);
  const names = words.slice(0, isDirection(words[0] ?? '') ? 2 : 1).reverse();
  const spelled = names.flatMap((name) => [standardWord(name), name]);
  const rounds = [spelled.filter((name) => name.length > 1 || /\d/.test(name))];
  rounds.push(...[4, 2].map((length) => names.map((name) => name.slice(0, length))));
  if (door) rounds.push(['']);
  const tried = new Set<string>();
  return rounds.map((round) =>
    round.filter((start) => !tried.has(start) && tried.add(start)).map((start) => `${door}|${start}`),
  );
}
