import { isDirection, isStreetType, plainText, standardWord } from './words';

/** The parts of an address in standard spelling, so that two spellings of one address are equal. */
export interface StreetAddress {
  /** "208", "208 1/2" or "3136-3138"; empty when there is none. */
  number: string;
  street: string;
  unit: string;
}

export const UNIT_WORDS = ['unit', 'apt', 'apartment', 'suite', 'ste'];
/** Digits, then whatever is joined to them ("-3138", "-A", "/1133"), then a fraction. */
const HOUSE_NUMBER = /^\s*0*(\d{1,7})([a-z]|[-/][^\s,]*?)??(?:[\s-]+(\d\/\d))?(?=[\s,]|$)/;
const UNIT =
  /(?:(?:#|\b(?:unit|apt|apartment|suite|ste(?!\.? [a-z]{3}))\b)[\s.:]*)+([a-z\d-]*(?: (?:[a-z]|\d{1,4})(?=\s*(?:,|$)))?)/g;
const NUMBERED_ROAD = /\b(?:hwy|rte|county|state|us|farm)\b/;

export const wordsIn = (plain: string): string[] => plain.match(/[a-z\d]+/g) ?? [];
const standardUnit = (text: string): string => text && text.replace(/[^a-z\d]/g, '').replace(/^0+(?=.)/, '');

/** Takes the leading house number and the marked unit out of plain text. */
export function takeNumberAndUnit(plain: string): { number: string; unit: string; rest: string } {
  const marked: string[] = [];
  const line = plain.replace(UNIT, (_match, name: string) => (marked.push(standardUnit(name)), ' '));
  const unit = marked.length > 0 ? [...new Set(marked)].join('') : '';
  const [taken = '', first = '', joined = '', fraction] = HOUSE_NUMBER.exec(line) ?? [];
  // Some assessors repeat the unit in the number: "2121-107 Main St, Unit 107" or "771-U22 Main St, Unit 22".
  const isRepeat = unit !== '' && [unit, `u${unit}`].includes(standardUnit(joined));
  const extra = isRepeat || joined.startsWith('/') ? '' : standardUnit(joined);
  const isRange = /^\d+$/.test(extra);
  return {
    number: first + (isRange ? `-${extra}` : '') + (fraction ? ` ${fraction}` : ''),
    unit: isRange ? unit : extra + unit,
    rest: line.slice(taken.length),
  };
}

/** False for "South St E", where South is the name. */
export function startsWithDirection(words: readonly string[]): boolean {
  if (words.length < 2 || !isDirection(words[0] ?? '')) return false;
  return !(isStreetType(words[1] ?? '') && words.slice(2).every(isDirection));
}

function standardStreet(words: readonly string[]): string[] {
  const isNamedForDirection = isDirection(words[0] ?? '') && !startsWithDirection(words);
  return words.map((word, index) => (index === 0 && isNamedForDirection ? word : standardWord(word)));
}

/** "Main St 4B", but not "County Rd 12". */
function endsInBareUnit(words: readonly string[]): boolean {
  const [type = '', last = ''] = words.slice(-2);
  return words.length > 2 && isStreetType(type) && /\d/.test(last) && !NUMBERED_ROAD.test(words.join(' '));
}

/** Reads a street and unit with no place after them. */
export function parseStreetAddress(address: string): StreetAddress {
  const { number, unit, rest } = takeNumberAndUnit(plainText(address));
  const words = standardStreet(wordsIn(rest));
  const bareUnit = unit === '' && endsInBareUnit(words) ? words.pop() : undefined;
  return { number, street: words.join(' '), unit: bareUnit ? standardUnit(bareUnit) : unit };
}

/** Sorts by street, then number. Null for a blank or "Undisclosed", which names no one home. */
export function addressKey({ number, street, unit }: StreetAddress): string | null {
  return number === '' || number === '0' || street === '' ? null : `${street}|${number}|${unit}`;
}

export function parseAddressKey(key: string): StreetAddress {
  // Quicker than splitting, and every import and suggestion comes through here.
  const afterStreet = key.indexOf('|');
  const afterNumber = key.indexOf('|', afterStreet + 1);
  if (afterNumber < 0) return { number: '', street: key.slice(0, Math.max(0, afterStreet)), unit: '' };
  return {
    number: key.slice(afterStreet + 1, afterNumber),
    street: key.slice(0, afterStreet),
    unit: key.slice(afterNumber + 1),
  };
}

/** The numbers that a home answers to: both doors of "3136-3138". */
export function doorNumbers(number: string): string[] {
  const [, first = '', second = ''] = /^(\d*)(?:-(\d+))?/.exec(number) ?? [];
  const span = Number(second) - Number(first);
  return span > 0 && span <= 20 ? [first, second] : [first];
}
