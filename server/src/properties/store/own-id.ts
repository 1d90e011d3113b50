import { hash } from 'node:crypto';
import { cellOf, hasPoint } from '@flipwright/core/geo';
import { cityKey, SAMPLE_ID_PREFIX } from '@flipwright/core/properties';
import { pack, type KeyedRecord } from './spool';

const digest = (text: string): string => hash('sha1', text);

/**
 * Worked out from the row alone, so that files which never meet, or are removed and come back, agree on it.
 * The homes of a street share a beginning, which keeps them together in the index.
 */
export function ownId(record: KeyedRecord, isSample: boolean, distinction = ''): string {
  const { addressKey, parcelKey, city, state, zip } = record;
  const place = city ? `${state} ${cityKey(city)}` : (zip ?? (hasPoint(record) ? cellOf(record) : state));
  const area = addressKey?.slice(0, addressKey.indexOf('|')) ?? parcelKey?.slice(0, -3);
  const home = addressKey ?? parcelKey ?? pack(record, record);
  const id = digest(`${place} ${area}`).slice(0, 6) + digest(`${place} ${home} ${distinction}`).slice(0, 14);
  return (isSample ? SAMPLE_ID_PREFIX : 'p') + id;
}
