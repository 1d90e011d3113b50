import type { CalendarDate } from '@flipwright/core/calendar';
import { readDate } from './records/dates';
import type { RecordReader } from './records/read-records';
import { headerKey } from './records/synonyms';

const REDFIN_FILE_NAME = /^redfin_(20\d\d-\d\d-\d\d)-/;

/** Redfin's file has no list dates. It shows its age in its name, or else in the first of the next open houses. */
export function dayOfDownload(
  fileName: string,
  { columns }: RecordReader,
  today: CalendarDate,
): CalendarDate | undefined {
  const named = REDFIN_FILE_NAME.exec(fileName)?.slice(1);
  const signs = named ?? columns.find(({ name }) => headerKey(name) === 'nextopenhousestarttime')?.values ?? [];
  const [first] = signs
    .map((text) => readDate(text, today))
    .filter((date) => typeof date === 'string')
    .sort();
  return first && (first < today ? first : today);
}
