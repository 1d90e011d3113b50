import {
  costOfMeasure,
  MAX_REHAB_LABEL_LENGTH,
  measuredItem,
  measureLabel,
  measureSchema,
  type Measure,
  type RehabHome,
  type RehabItem,
} from '@flipwright/core/deals';
import { costSchema, formatMoney, MAX_PRICE } from '@flipwright/core/money';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Button, Choice, Column, Columns, ListRow, makeStyles, optionsOf, Row, space, Text, TextField } from '@/ui';
import { LiveNumberField } from '@/ui/LiveNumberField';

const UNITS = optionsOf<string>({ lump: 'In all', sqft: 'Per sqft', bath: 'Per bath', each: 'Each' });

interface ItemProps {
  item: RehabItem;
  home: RehabHome;
  onChange(item: RehabItem): void;
}

/** Starts from the home's own quantity, at the unit cost that keeps the line's cost about the same. */
function withUnit({ label, cost }: RehabItem, unit: string, home: RehabHome): RehabItem {
  if (unit === 'lump') return { label, cost };
  const quantity = (unit === 'sqft' ? home.sqft : unit === 'bath' ? home.baths : 1) || 1;
  const unitCost = measureSchema.shape.unitCost.safeParse(Math.floor((cost * 100) / quantity) / 100).data ?? 0;
  return measuredItem(label, { quantity, unit, unitCost });
}

function MeasureFields({ measure, onChange }: { measure: Measure; onChange(measure: Measure): void }): ReactNode {
  const field = (name: 'quantity' | 'unitCost', label: string, prefix?: string): ReactNode => (
    <LiveNumberField
      label={label}
      prefix={prefix}
      blankMeans={0}
      schema={measureSchema.shape[name].refine(
        (value) => costOfMeasure({ ...measure, [name]: value }) <= MAX_PRICE,
        `A line can cost ${formatMoney(MAX_PRICE)} at most.`,
      )}
      value={measure[name]}
      onChange={(value) => onChange({ ...measure, [name]: value })}
    />
  );
  return (
    <Columns minWidth={110}>
      {field('quantity', 'Quantity')}
      {field('unitCost', 'Unit cost', '$')}
    </Columns>
  );
}

export function RehabItemRow({
  item,
  home,
  isOpen,
  onChange,
  onToggle,
  onRemove,
}: ItemProps & { isOpen: boolean; onToggle(): void; onRemove(): void }): ReactNode {
  const styles = useStyles();
  const { label, cost, measure } = item;
  const unit = measure?.unit ?? 'lump';
  return (
    <>
      <ListRow
        title={label || 'Other work'}
        detail={measure && measureLabel(measure)}
        trailing={<Text style={styles.cost}>{formatMoney(cost)}</Text>}
        onPress={onToggle}
        isExpanded={isOpen}
        endIcon={isOpen ? ChevronUp : ChevronDown}
      />
      {isOpen && (
        <Column style={styles.editor}>
          <TextField
            label="Work"
            autoFocus={label === ''}
            maxLength={MAX_REHAB_LABEL_LENGTH}
            value={label}
            onChange={(text) => onChange({ ...item, label: text })}
          />
          <Choice
            label="Priced"
            options={UNITS}
            value={unit}
            onChange={(next) => next !== unit && onChange(withUnit(item, next, home))}
          />
          {measure ? (
            <MeasureFields measure={measure} onChange={(changed) => onChange(measuredItem(label, changed))} />
          ) : (
            <LiveNumberField
              label="Cost"
              kind="money"
              blankMeans={0}
              schema={costSchema}
              value={cost}
              onChange={(value) => onChange({ label, cost: value })}
            />
          )}
          <Row justify="flex-end">
            <Button kind="quiet" icon={Trash} label="Remove item" onPress={onRemove} />
          </Row>
        </Column>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  cost: { flexShrink: 0 },
  editor: {
    paddingTop: space.md,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}));
