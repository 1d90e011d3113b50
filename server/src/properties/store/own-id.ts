import { hash } from 'node:crypto';
import { cellOf, hasPoint } from '@flipwright/core/geo';
import { cityKey, SAMPLE_ID_PREFIX } from '@flipwright/core/properties';
import { memoized } from '@flipwright/core/text';
import { packFacts, withKeys, type KeyedRecord } from './packed-record';

const digest = (text: string, length: number): string => hash('sha1', text).slice(0, length);
const shortDigest = memoized((text) => digest(text, 3));
const keyOfCity = memoized(cityKey);

/**
 * Worked out from the row alone, so that files which never meet, or are removed and come back, agree on it.
 * It begins with the place and the street, so the ids of an import reach their index nearly in order.
 */
export function ownId(record: KeyedRecord, isSample: boolean, distinction = ''): string {
  const { addressKey, parcelKey, city, state, zip } = record;
  const place = `${city ? `${state} ${keyOfCity(city)}` : (zip ?? (hasPoint(record) ? cellOf(record) : state))}`;
  const home = addressKey ?? parcelKey ?? withKeys(record, packFacts(record));
  const area = addressKey?.slice(0, 4).replace(/\W/g, '0') ?? shortDigest(parcelKey?.slice(0, -3) ?? '');
  return (
    (isSample ? SAMPLE_ID_PREFIX : 'p') + shortDigest(place) + area + digest(`${place} ${home} ${distinction}`, 14)
  );
}
