import { SORT_LABELS } from '@flipwright/core/leads';
import { HOME_TYPE_LABELS } from '@flipwright/core/properties';
import type { ReactNode } from 'react';
import { Button, Checkbox, Choice, Column, optionsOf, Sheet } from '@/ui';
import { PLAIN, type Arrangement } from './use-leads';

const SORTS = optionsOf(SORT_LABELS);
const HOME_TYPES = optionsOf({ any: 'Any', ...HOME_TYPE_LABELS });

interface ArrangeSheetProps {
  value: Arrangement;
  onChange(value: Arrangement): void;
  onClose(): void;
}

export function ArrangeSheet({ value, onChange, onClose }: ArrangeSheetProps): ReactNode {
  const change = (changes: Partial<Arrangement>): void => onChange({ ...value, ...changes });
  const footer = (
    <>
      <Button kind="quiet" label="Reset" onPress={() => onChange(PLAIN)} />
      <Button kind="primary" label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Sort and filter" onClose={onClose} footer={footer}>
      <Choice label="Sort by" options={SORTS} value={value.sort} onChange={(sort) => change({ sort })} />
      <Choice
        label="Home type"
        options={HOME_TYPES}
        value={value.homeType ?? 'any'}
        onChange={(type) => change({ homeType: type === 'any' ? undefined : type })}
      />
      <Column gap="xs">
        <Checkbox
          label="Confirmed only"
          hint="They meet your minimums at the renovated value too"
          value={!!value.confirmed}
          onChange={(isOn) => change({ confirmed: isOn ? 'only' : undefined })}
        />
        <Checkbox
          label="Price cuts only"
          value={!!value.priceCuts}
          onChange={(isOn) => change({ priceCuts: isOn ? 'only' : undefined })}
        />
      </Column>
    </Sheet>
  );
}
