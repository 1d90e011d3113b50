import { itemizedRehab, ROUGH_REHAB_PER_SQFT, roughRehab, type Rehab } from '@flipwright/core/deals';
import { costSchema, formatCount, formatMoney, MAX_PRICE } from '@flipwright/core/money';
import Hammer from 'lucide-react-native/icons/hammer';
import { useState, type ReactNode } from 'react';
import { Column, Field, Tappable, Text, useControlStyles } from '@/ui';
import { LiveNumberField } from '@/ui/LiveNumberField';
import { FieldFootnote } from '../FieldFootnote';
import type { WorksheetProps } from '../worksheet-props';
import { RehabBuilder } from './RehabBuilder';

export function RehabEditor({ worksheet, onChange }: WorksheetProps): ReactNode {
  const control = useControlStyles();
  const [isBuilding, setIsBuilding] = useState(false);
  const { rehab, subject } = worksheet;
  const change = (patch: Partial<Rehab>): void => onChange({ rehab: { ...rehab, ...patch } });
  const itemized = itemizedRehab(rehab).total;
  const total = rehab.mode === 'total' ? rehab.total : itemized;
  const itemCount = formatCount(rehab.items.length, 'line item');
  const openBuilder = (): void => {
    if (rehab.mode === 'total' && rehab.items.length > 0) change({ mode: 'items' });
    setIsBuilding(true);
  };
  const roughGuess = {
    label: `Try ${formatMoney(ROUGH_REHAB_PER_SQFT)} per sqft`,
    onPress: () => change({ total: roughRehab(subject) }),
  };
  const otherForm =
    rehab.mode === 'total'
      ? {
          icon: Hammer,
          label: rehab.items.length > 0 ? `Use my ${itemCount}` : 'Estimate by line items',
          onPress: openBuilder,
        }
      : {
          label: 'Use one total',
          onPress: () => change({ mode: 'total', total: rehab.total || Math.min(itemized, MAX_PRICE) }),
        };

  return (
    <Column gap="none">
      {rehab.mode === 'total' ? (
        <LiveNumberField
          label="Rehab"
          kind="money"
          blankMeans={0}
          suggestion={roughGuess}
          schema={costSchema}
          value={rehab.total}
          onChange={(value) => change({ total: value })}
        />
      ) : (
        <Field label="Rehab">
          <Tappable
            aria-label={`Rehab: ${formatMoney(itemized)}. Edit ${itemCount}`}
            onPress={openBuilder}
            style={[control.box, { justifyContent: 'space-between' }]}
          >
            <Text>{formatMoney(itemized)}</Text>
            <Text variant="label" tone="accent">
              Edit {itemCount}
            </Text>
          </Tappable>
        </Field>
      )}
      <FieldFootnote note={total > 0 ? `${formatMoney(total / subject.sqft)} per sqft` : null} action={otherForm} />
      {isBuilding && <RehabBuilder worksheet={worksheet} onChange={onChange} onClose={() => setIsBuilding(false)} />}
    </Column>
  );
}
