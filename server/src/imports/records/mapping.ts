import { IMPORT_FIELDS, type ColumnMapping, type ImportField } from '@flipwright/core/imports';
import { invalidField } from '../../infra/errors';
import { quoted } from './cells';
import { kindOfHome } from './home-types';
import { pointIn } from './location';
import { readNumber } from './numbers';
import type { ColumnIndexes } from './row';
import { isQualified, standingOf } from './statuses';
import { headerKey, SYNONYM_KEYS } from './synonyms';

export interface SampledColumn {
  name: string;
  /** Its first cells that are not blank. */
  values: string[];
}

function isDegrees(text: string): boolean {
  const value = readNumber(text, false, false);
  return typeof value === 'number' && value !== 0 && Math.abs(value) <= 180;
}

const OWNERS_ADDRESS = /^(owners?|mail(ing)?|taxpayer|grantee|buyer).*(addr|street)|^address(line)?1?$/;
const VAGUE_HEADERS = /^(x|y|pointx|pointy|st|stat)$/;

/** Some headers mean other things in other files, so their cells must bear them out. */
function cellsAgree(field: ImportField, { name, values }: SampledColumn): boolean {
  if (field === 'point') return values.some(pointIn);
  if (values.length === 0) return true;
  const key = headerKey(name);
  if (field === 'homeType') return key === 'hometype' || values.some((value) => kindOfHome(value) !== null);
  if (field === 'qualified') return values.some((value) => isQualified(value) !== null);
  if (!VAGUE_HEADERS.test(key)) return true;
  return values.some(field === 'status' ? (value) => standingOf(value) !== null : isDegrees);
}

/** A county may give the home's address, then the owner's with a plain "City", "State" and "Zip" after it. */
function dropOwnersPlace(keys: string[], found: ColumnIndexes): void {
  const home = found.address ?? found.streetName;
  const isOwners = (key: string, index: number): boolean => index !== home && OWNERS_ADDRESS.test(key);
  if (home === undefined || !keys.some(isOwners)) return;
  for (const field of ['unit', 'city', 'state', 'zip'] as const) {
    const index = found[field] ?? -1;
    const followsOwners = keys.slice(0, index).findLastIndex(isOwners) > (home < index ? home : -1);
    if (followsOwners && /^(address(line)?2|city|state|zip(code)?)$/.test(keys[index] ?? '')) delete found[field];
  }
}

function recognize(columns: SampledColumn[]): ColumnIndexes {
  const keys = columns.map(({ name }) => headerKey(name));
  const found: ColumnIndexes = {};
  for (const field of IMPORT_FIELDS) {
    const candidates = SYNONYM_KEYS[field]
      .map((key) => keys.indexOf(key))
      .filter((index) => columns[index] && cellsAgree(field, columns[index]));
    const index = candidates.find((candidate) => columns[candidate]?.values.length) ?? candidates[0];
    if (index !== undefined) found[field] = index;
  }
  dropOwnersPlace(keys, found);
  if (found.lat !== undefined && found.lng !== undefined) delete found.point;
  const keyOf = (field: ImportField): string => keys[found[field] ?? -1] ?? '';
  const rename = (from: ImportField, to: ImportField): void => {
    found[to] ??= found[from];
    delete found[from];
  };
  if (keyOf('address') === 'street' && keyOf('streetNumber')) rename('address', 'streetName');
  if (keyOf('baths') && keyOf('halfBaths') && !keyOf('fullBaths')) {
    const hasFractions = columns[found.baths ?? -1]?.values.some((value) => /[.,]\d*[1-9]/.test(value));
    if (!hasFractions) rename('baths', keyOf('baths').includes('total') ? 'bathRooms' : 'fullBaths');
  }
  // Outside the native record shape, "ID" beside an address is more often a row number than a parcel.
  const isNative = keyOf('homeType') === 'hometype' || !(keyOf('address') || keyOf('streetName'));
  if (isNative && keys.includes('id')) found.parcelId ??= keys.indexOf('id');
  return found;
}

/** What the headers suggest, corrected by what the user chose. */
export function mapColumns(columns: SampledColumn[], chosen: ColumnMapping = {}): ColumnIndexes {
  const picked: ColumnIndexes = {};
  for (const field of IMPORT_FIELDS) {
    const name = chosen[field];
    if (typeof name !== 'string') continue;
    const exact = columns.findIndex((column) => column.name === name);
    picked[field] = exact >= 0 ? exact : columns.findIndex((column) => headerKey(column.name) === headerKey(name));
    if (picked[field] < 0) throw invalidField('mapping', `The file has no column named ${quoted(name)}.`);
  }
  const taken = Object.values(picked);
  const recognized = Object.entries(recognize(columns)).filter(
    ([field, index]) => chosen[field as ImportField] === undefined && !taken.includes(index),
  );
  return { ...Object.fromEntries(recognized), ...picked };
}

/** Says where a header was passed over although it looks as if it mattered. */
export function mappingWarnings(
  columns: SampledColumn[],
  indexes: ColumnIndexes,
  chosen: ColumnMapping = {},
): string[] {
  const warnings = IMPORT_FIELDS.filter((field) => chosen[field] === undefined).flatMap((field) => {
    const name = columns[indexes[field] ?? -1]?.name;
    const hasTwin = name && columns.some((column) => column.name.startsWith(`${name} (column `));
    return hasTwin ? [`Several columns are named ${quoted(name)}. The first is used.`] : [];
  });
  const coded = columns.find(({ name }) => SYNONYM_KEYS.qualified.includes(headerKey(name)));
  if (coded && indexes.qualified === undefined && chosen.qualified === undefined)
    warnings.push(
      `The codes under ${quoted(coded.name)} are not known, so they mark no sale as non-market. Change them to Qualified and Unqualified to keep such sales out of comps.`,
    );
  return warnings;
}
