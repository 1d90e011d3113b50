import {
  analyzeWorksheet,
  itemizedRehab,
  MAX_REHAB_ITEMS,
  rehabSchema,
  type Rehab,
  type RehabItem,
} from '@flipwright/core/deals';
import { formatMoney } from '@flipwright/core/money';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button, Column, Columns, confirm, Figure, Row, Sheet } from '@/ui';
import { LiveNumberField } from '@/ui/LiveNumberField';
import { ProfitFigure } from '../parts';
import type { ToolSheetProps } from '../worksheet-props';
import { BLANK_ITEM, CommonItems } from './CommonItems';
import { RehabItemRow } from './RehabItemRow';
import { RehabStarters, type Starter } from './RehabStarters';
import { SaveTemplateSheet } from './SaveTemplateSheet';

export function RehabBuilder({ worksheet, onChange, onClose }: ToolSheetProps): ReactNode {
  const { rehab, subject } = worksheet;
  const { items } = rehab;
  const [step, setStep] = useState<'items' | 'starters' | 'add' | 'template'>('items');
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const showItems = (): void => setStep('items');

  function change(patch: Partial<Rehab>): void {
    // With no items left, the single total applies again.
    onChange({ rehab: { ...rehab, ...patch, mode: (patch.items ?? items).length > 0 ? 'items' : 'total' } });
  }
  function add(item: RehabItem): void {
    change({ items: [...items, item] });
    setOpenIndex(items.length);
    showItems();
  }
  function remove(index: number): void {
    change({ items: items.filter((_, each) => each !== index) });
    setOpenIndex(null);
  }
  async function startFrom(starter: Starter): Promise<void> {
    const question = {
      title: 'Replace your line items?',
      message: 'The ones in this deal will be removed.',
      confirmLabel: 'Replace',
      isDestructive: true,
    };
    if (items.length > 0 && !(await confirm(question))) return;
    change(starter);
    setOpenIndex(null);
    showItems();
  }

  const back = items.length > 0 && <Button label="Back to line items" onPress={showItems} />;
  if (step === 'add')
    return (
      <Sheet key={step} title="Add a line item" onClose={showItems} footer={back}>
        <CommonItems home={subject} present={items} onPick={add} />
      </Sheet>
    );
  if (step === 'starters' || items.length === 0)
    return (
      <Sheet key="starters" title="Start the rehab from" onClose={items.length > 0 ? showItems : onClose} footer={back}>
        <RehabStarters
          home={subject}
          onPick={(starter) => void startFrom(starter)}
          onBlank={items.length === 0 ? () => add(BLANK_ITEM) : undefined}
        />
      </Sheet>
    );
  if (step === 'template') return <SaveTemplateSheet worksheet={worksheet} onClose={showItems} />;

  const { total, contingency } = itemizedRehab(rehab);
  const { result } = analyzeWorksheet(worksheet);
  return (
    <Sheet
      title="Rehab"
      onClose={onClose}
      pinned={
        <Columns>
          <Figure
            label={`Rehab, ${formatMoney(total / subject.sqft)} per sqft`}
            value={formatMoney(total)}
            testID="rehab-total"
          />
          {result && <ProfitFigure profit={result.profit} />}
        </Columns>
      }
      footer={
        <>
          <Button
            label="Add item"
            icon={Plus}
            disabled={items.length >= MAX_REHAB_ITEMS}
            onPress={() => setStep('add')}
          />
          <Button kind="primary" label="Done" onPress={onClose} />
        </>
      }
    >
      <Column gap="none">
        {items.map((item, index) => (
          <RehabItemRow
            key={index}
            item={item}
            home={subject}
            isOpen={index === openIndex}
            onToggle={() => setOpenIndex(index === openIndex ? null : index)}
            onChange={(changed) => change({ items: items.map((each, at) => (at === index ? changed : each)) })}
            onRemove={() => remove(index)}
          />
        ))}
      </Column>
      <LiveNumberField
        label="Contingency"
        suffix="%"
        hint={`Adds ${formatMoney(contingency)} for surprises. 10% to 20% is usual.`}
        blankMeans={0}
        schema={rehabSchema.shape.contingencyPct}
        value={rehab.contingencyPct}
        onChange={(contingencyPct) => change({ contingencyPct })}
      />
      <Row wrap justify="space-between" gap="none">
        <Button kind="quiet" label="Presets and templates" onPress={() => setStep('starters')} />
        <Button kind="quiet" label="Save as template" onPress={() => setStep('template')} />
      </Row>
    </Sheet>
  );
}
