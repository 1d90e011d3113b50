import { doorNumbers, parseStreetAddress, plainWords, standardWord, startsWithDirection } from '../addresses';

/** Room for a second door, a fraction and a direction between a house number and its street. */
const WORDS_TO_STREET = 4;

/** Whether the text has a number of the house followed by its street's name, however either is spelled. */
export function mentionsAddress(text: string, address: string): boolean {
  const { number, street } = parseStreetAddress(address);
  if (number === '') return false;
  const doors = doorNumbers(number);
  const streetWords = street.split(' ');
  const name = standardWord(streetWords[startsWithDirection(streetWords) ? 1 : 0] ?? '');
  const words = plainWords(text).map(standardWord);
  return words.some(
    (word, at) =>
      doors.includes(word.replace(/[a-z]$/, '')) && words.slice(at + 1, at + 1 + WORDS_TO_STREET).includes(name),
  );
}
