import {
  getDealRecord,
  recordInputSchema,
  saveDealRecord,
  type DealRecord,
  type RecordInput,
} from '@flipwright/core/api/deal-records';
import { useEffect, useState } from 'react';
import { call, hasErrorCode } from '@/api/client';
import { remember } from '@/api/queries';
import { confirm, showToast, useForm, type Form } from '@/ui';

const OVERWRITE = {
  title: 'Replace the other version?',
  message: 'These notes or figures were changed somewhere else after you opened them.',
  confirmLabel: 'Replace it',
  isDestructive: true,
};

/** Null when the record changed elsewhere and the member leaves it so. */
async function saveRecord(id: string, input: RecordInput, baseVersion: number): Promise<DealRecord | null> {
  try {
    return await call(saveDealRecord, { id, ...input, baseVersion });
  } catch (error) {
    if (!hasErrorCode(error, 'conflict')) throw error;
    return (await confirm(OVERWRITE)) ? saveRecord(id, input, (await call(getDealRecord, { id })).version) : null;
  }
}

const inputOf = ({ notes, actuals }: RecordInput): RecordInput => ({ notes, actuals });

export function useRecordForm(id: string, record: DealRecord): Form<RecordInput> {
  const [base, setBase] = useState(record);
  const form = useForm({
    schema: recordInputSchema,
    initialValues: inputOf(record),
    async onSubmit(input) {
      const saved = await saveRecord(id, input, base.version);
      if (!saved) return;
      setBase(saved);
      await remember(getDealRecord, { id }, saved, { offline: true });
      showToast('Saved.');
    },
  });
  const { values, setValues } = form;
  const matches = ({ notes, actuals }: RecordInput): boolean =>
    notes === values.notes &&
    Object.is(actuals.rehab, values.actuals.rehab) &&
    Object.is(actuals.months, values.actuals.months) &&
    Object.is(actuals.salePrice, values.actuals.salePrice);
  const dirty = !matches(base);

  // The device's copy shows first. A newer one from the server replaces it, unless something has been typed.
  const isOutdated = !dirty && record.version > base.version;
  useEffect(() => {
    if (isOutdated) void setValues(inputOf(record)).then(() => setBase(record));
  }, [isOutdated, record, setValues]);
  return { ...form, dirty };
}
