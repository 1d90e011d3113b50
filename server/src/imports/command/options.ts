import { DATE_ORDERS, IMPORT_FIELDS, placeTextSchema, type ColumnMapping } from '@flipwright/core/imports';
import { HOME_TYPES } from '@flipwright/core/properties';
import { InvalidArgumentError, Option } from 'commander';
import { flag } from '../../infra/command-line';
import { headerKey } from '../records/synonyms';

const fieldNamed = (name: string): string | undefined =>
  headerKey(name) === 'id' ? 'parcelId' : IMPORT_FIELDS.find((field) => headerKey(field) === headerKey(name));

function addToMapping(pairs: string, mapping: ColumnMapping = {}): ColumnMapping {
  const entries = pairs.split(/,(?=\s*\w+=)/).map((pair) => {
    const [, name = '', column = ''] = /^([^=]*)=(.*)$/.exec(pair) ?? [];
    const field = fieldNamed(name);
    if (!field)
      throw new InvalidArgumentError(`Write FIELD=COLUMN, with one of these fields: ${IMPORT_FIELDS.join(', ')}.`);
    return [field, column.trim() || null];
  });
  return { ...mapping, ...(Object.fromEntries(entries) as ColumnMapping) };
}

export const importOptions = (): Option[] => [
  new Option('--json', 'print the result as JSON'),
  new Option('--dry-run', 'read and report, but store nothing'),
  new Option(
    '--map <field=column>',
    'read a field from this column, or from none; repeatable, and remembered',
  ).argParser(addToMapping),
  new Option('--place <place>', 'for rows that name none, such as "Milwaukee, WI"').argParser(
    flag(placeTextSchema, String),
  ),
  new Option('--date-order <order>', 'for dates such as 3/4/21').choices(DATE_ORDERS),
  new Option('--home-type <type>', 'for rows that name none').choices(HOME_TYPES),
];
