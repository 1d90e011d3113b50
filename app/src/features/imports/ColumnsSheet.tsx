import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  NEEDED_FOR_COMPS,
  type ColumnMapping,
  type ImportField,
  type Preview,
} from '@flipwright/core/imports';
import { useState, type ReactNode } from 'react';
import { Button, confirmDiscard, Disclosure, Select, Sheet, Text } from '@/ui';

const NO_COLUMN = '';

interface ColumnsSheetProps {
  preview: Preview;
  /** Gets only the fields that changed. */
  onSave(changes: ColumnMapping): void;
  onClose(): void;
}

/** The fields that have a column, and those that comps still need. */
function mainFields(mapping: ColumnMapping): ImportField[] {
  const lacking = NEEDED_FOR_COMPS.filter(([, fields]) => fields.every((field) => !mapping[field]));
  const wanted = new Set(['address', 'city', 'state', ...lacking.map(([, fields]) => fields[0])]);
  return IMPORT_FIELDS.filter((field) => mapping[field] || wanted.has(field));
}

export function ColumnsSheet({ preview: { columns, mapping }, onSave, onClose }: ColumnsSheetProps): ReactNode {
  const [changes, setChanges] = useState<ColumnMapping>({});
  const chosen = { ...mapping, ...changes };
  const isChanged = Object.keys(changes).length > 0;
  const main = mainFields(mapping);
  const options = [
    { value: NO_COLUMN, label: 'Not in this file' },
    ...columns.map(({ name, example }) => ({
      value: name,
      label: example ? `${name} (${example.slice(0, 30)})` : name,
    })),
  ];

  function choose(field: ImportField, column: string): void {
    const losers = IMPORT_FIELDS.filter((other) => chosen[other] === column).map((other) => [other, null]);
    setChanges({ ...changes, ...Object.fromEntries(losers), [field]: column || null });
  }

  async function close(): Promise<void> {
    if (!isChanged || (await confirmDiscard())) onClose();
  }

  const selectFor = (field: ImportField): ReactNode => (
    <Select
      key={field}
      label={IMPORT_FIELD_LABELS[field]}
      options={options}
      value={chosen[field] ?? NO_COLUMN}
      onChange={(column) => choose(field, column)}
    />
  );

  return (
    <Sheet
      title="Columns"
      onClose={() => void close()}
      footer={
        <Button kind="primary" label="Use these columns" onPress={() => (isChanged ? onSave(changes) : onClose())} />
      }
    >
      <Text variant="note">Your choices are remembered for files with the same columns.</Text>
      {main.map(selectFor)}
      <Disclosure title="More fields" detail="Listings, parcels, half baths and deeds">
        {IMPORT_FIELDS.filter((field) => !main.includes(field)).map(selectFor)}
      </Disclosure>
    </Sheet>
  );
}
