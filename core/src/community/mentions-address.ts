const DIRECTION = /^(n|s|e|w|ne|nw|se|sw|north|south|east|west)$/;
/** Room for a fraction and a direction between a house number and its street. */
const WORDS_TO_STREET = 3;

const wordsOf = (text: string): string[] => text.toLowerCase().match(/\d\/\d\b|[a-z0-9À-ɏ]+/g) ?? [];

/** Whether the text has the address's house number followed by its street's name, however the rest is written. */
export function mentionsAddress(text: string, address: string): boolean {
  const [houseNumber, ...rest] = wordsOf(address);
  if (!houseNumber) return false;
  const named = rest.filter((word) => !word.includes('/'));
  // In "40 South St", South is the street.
  const street = named.length > 2 && DIRECTION.test(named[0] ?? '') ? named[1] : named[0];
  const words = wordsOf(text);
  return words.some(
    (word, at) => word === houseNumber && (!street || words.slice(at + 1, at + 1 + WORDS_TO_STREET).includes(street)),
  );
}
