import { compFiltersSchema, defaultFilters, sqftRange, type CompFilters } from '@flipwright/core/comps';
import { compArvOf } from '@flipwright/core/deals';
import { formatCount, formatMoney, formatNumber } from '@flipwright/core/money';
import { useEffect, type ReactNode } from 'react';
import { Button, Column, Columns, MultiChoice, NumberField, Sheet, Text, useDebounced, useForm } from '@/ui';
import { DataNote } from '../../tools/parts';
import { HOME_TYPE_OPTIONS } from '../facts/FactsFields';
import { searchAgain } from '../search-comps';
import { useAnalyzer, useProgress, useWorksheet, type AnalyzerStore } from '../store';
import { SearchFailure } from './CompNotices';

const TYPING_PAUSE_MS = 250;

/** A deal may have been saved with no word on size. */
function inFull(filters: CompFilters): CompFilters & { sqftDeltaPct: number | null } {
  return { ...filters, sqftDeltaPct: filters.sqftDeltaPct ?? null };
}

function sizeHint(sqft: number, typed: number | null): string {
  const deltaPct = compFiltersSchema.shape.sqftDeltaPct.safeParse(typed).data;
  if (!deltaPct) return `This home has ${formatNumber(sqft)} sqft`;
  return `${sqftRange(sqft, deltaPct).map(formatNumber).join(' to ')} sqft`;
}

function applyFilters(store: AnalyzerStore, typed: unknown): void {
  const filters = compFiltersSchema.safeParse(typed).data;
  const current = store.progress.search?.request.filters ?? store.worksheet.filters;
  if (filters && JSON.stringify(filters) !== JSON.stringify(compFiltersSchema.parse(inFull(current))))
    void searchAgain(store, { filters });
}

function Outcome(): ReactNode {
  const worksheet = useWorksheet();
  const { search } = useProgress();
  const arvComputed = compArvOf(worksheet);
  const { comps } = worksheet.compSet;
  if (search?.hasFailed) return <SearchFailure />;
  return (
    <Column gap="none" role="status">
      <Text
        variant="strong"
        tone={search ? 'inkMuted' : 'ink'}
      >{`${formatCount(comps.length, 'comp')}${arvComputed === null ? '' : ` · ARV ${formatMoney(arvComputed)}`}`}</Text>
      <DataNote worksheet={worksheet} />
    </Column>
  );
}

/** Filters take effect as they are typed. */
export function FilterSheet({ onClose }: { onClose(): void }): ReactNode {
  const store = useAnalyzer();
  const { filters, subject } = useWorksheet();
  const form = useForm({
    schema: compFiltersSchema,
    initialValues: inFull(filters),
    onSubmit(values) {
      applyFilters(store, values);
      onClose();
    },
  });
  const settled = useDebounced(form.values, TYPING_PAUSE_MS);
  useEffect(() => applyFilters(store, settled), [store, settled]);
  const footer = (
    <>
      <Button
        kind="quiet"
        label="Reset"
        onPress={() => void form.setValues(inFull(defaultFilters(subject.homeType)))}
      />
      <Button kind="primary" label="Done" onPress={form.submit} />
    </>
  );

  return (
    <Sheet title="Comp filters" onClose={onClose} pinned={<Outcome />} footer={footer}>
      <Columns>
        <NumberField label="Sold within" kind="whole" suffix="months" {...form.field('maxMonths')} />
        <NumberField label="Distance" suffix="miles" {...form.field('maxMiles')} />
      </Columns>
      <Columns>
        <NumberField label="Beds ±" kind="whole" hint={`This home has ${subject.beds}`} {...form.field('bedsDelta')} />
        <NumberField label="Baths ±" hint={`This home has ${subject.baths}`} {...form.field('bathsDelta')} />
      </Columns>
      <NumberField
        label="Size ±"
        kind="whole"
        suffix="%"
        placeholder="Any"
        hint={sizeHint(subject.sqft, form.values.sqftDeltaPct)}
        {...form.field('sqftDeltaPct')}
      />
      <MultiChoice label="Home types" options={HOME_TYPE_OPTIONS} {...form.field('homeTypes')} />
      <Columns>
        <NumberField label="Lowest per sqft" prefix="$" placeholder="Any" {...form.field('ppsfMin')} />
        <NumberField label="Highest per sqft" prefix="$" placeholder="Any" {...form.field('ppsfMax')} />
      </Columns>
    </Sheet>
  );
}
