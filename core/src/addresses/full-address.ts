import { STATE_CODES, STATE_NAMES, type Place } from '../geo';
import { isDirection, isStreetType, plainWords } from './words';

const TRAILING_ZIP = /[\s,](\d{5})(?:-\d{4})?$/;
const UNIT_PART = /^(?:#|(?:unit|apt|apartment|suite|ste|bldg|lot|fl|floor)\b|\S*\d\S*$|\w$)/i;
const STATE_SPELLINGS = STATE_CODES.flatMap((code) => [code, STATE_NAMES[code]].map((name) => ({ code, name })));
const TRAILING_STATE = new RegExp(`(?:^|[\\s,])(${STATE_SPELLINGS.map(({ name }) => name).join('|')})$`, 'i');
const STATE_BY_SPELLING = new Map(STATE_SPELLINGS.map(({ code, name }) => [name.toLowerCase(), code]));

const cutAt = (text: string, match: RegExpExecArray | null): string => text.slice(0, match?.index).trim();

/** "12 Elm Ct, Mesa AZ 85201". The place must follow a comma, or the Ct of "12 Elm Ct" would be Connecticut. */
export function splitFullAddress(fullAddress: string): Place & { address: string } {
  const parts = fullAddress.split(',').map((part) => part.trim());
  const placeAt = parts.findIndex(
    (part, index) => index > 0 && part !== '' && (!UNIT_PART.test(part) || /^(?:fl )?\d{5}(?:-\d{4})?$/i.test(part)),
  );
  const isStreetEnd = plainWords(parts[placeAt] ?? '').every((word) => isDirection(word) || isStreetType(word));
  if (placeAt < 0 || (isStreetEnd && placeAt === parts.length - 1))
    return { address: fullAddress.trim(), city: null, state: null, zip: null };
  const place = ` ${parts.slice(placeAt).join(' ')}`.replace(/ (?:usa?|united states)$/i, '');
  const zip = TRAILING_ZIP.exec(place);
  const state = TRAILING_STATE.exec(cutAt(place, zip));
  return {
    address: parts.slice(0, placeAt).join(', '),
    city: cutAt(cutAt(place, zip), state) || null,
    state: STATE_BY_SPELLING.get(state?.[1]?.toLowerCase() ?? '') ?? null,
    zip: zip?.[1] ?? null,
  };
}
