/** Each line is one word's spellings. The first is the one that keys are written with. */
const spellings = (lines: string): string[][] => lines.split(/,\s*/).map((line) => line.split(' '));

const DIRECTIONS = spellings(`n north, s south, e east, w west, ne northeast, nw northwest, se southeast,
  sw southwest`);
const STREET_TYPES = spellings(`st street str saint, ave avenue av avn, blvd boulevard bl blv, rd road, dr drive drv,
  ln lane la, ct court crt, pl place, cir circle cr circ, ter terrace terr trce terra, way wy wa, trl trail tr,
  pkwy parkway pky pk, hwy highway, sq square, loop lp, aly alley, cv cove, xing crossing, plz plaza, tpke turnpike,
  expy expressway, fwy freeway, rte route rt, cres crescent`);
const OTHER_WORDS = spellings(`mt mount, ft fort, pt point, hts heights, mdw meadow, rdg ridge, crk creek, lk lake,
  vw view, jr junior, 1 first, 2 second, 3 third, 4 fourth, 5 fifth, 6 sixth, 7 seventh, 8 eighth, 9 ninth, 10 tenth`);

const SPELLINGS = new Map(
  [...DIRECTIONS, ...STREET_TYPES, ...OTHER_WORDS].flatMap((words) => words.map((word) => [word, words] as const)),
);
const DIRECTION_WORDS = new Set(DIRECTIONS.flat());
const STREET_TYPE_WORDS = new Set(STREET_TYPES.flat());

export const isDirection = (word: string): boolean => DIRECTION_WORDS.has(word);
export const isStreetType = (word: string): boolean => STREET_TYPE_WORDS.has(word);
export const spellingsOf = (word: string): readonly string[] => SPELLINGS.get(word) ?? [word];

/** "Avenue" and "AV" are `ave`; "55th" is `55`, and so is "55t" on the way there. */
export function standardWord(word: string): string {
  return SPELLINGS.get(word)?.[0] ?? (word < 'a' ? word.replace(/^(\d+)(?:st|nd|rd|th?)$/, '$1') : word);
}

/** Lower case, with no accents or apostrophes. */
export function plainText(text: string): string {
  if (/^[\w ,.#/-]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/(\d)(\d\u2044\d)/g, '$1 $2')
    .replace(/\u2044/g, '/')
    .replace(/[\u0300-\u036f'\u2019`]/g, '')
    .toLowerCase();
}

export function plainWords(text: string): string[] {
  return plainText(text).match(/[a-z\d]+/g) ?? [];
}
