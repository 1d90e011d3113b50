import { formatMoney } from '@flipwright/core/money';
import { sizeLine } from '@flipwright/core/properties';
import { planSchema, type Estimate, type Plan } from '@flipwright/core/valuation';
import type { ReactNode } from 'react';
import { Button, Columns, Disclosure, Row, Text } from '@/ui';
import { LiveNumberField } from '@/ui/LiveNumberField';

const FIELDS = [
  ['beds', 'Planned beds'],
  ['baths', 'Planned baths'],
  ['sqft', 'Planned sqft'],
] as const;

interface PlanFieldsProps {
  /** The home as it stands. */
  present: Plan;
  plan: Plan | null;
  estimate: Estimate | null | undefined;
  onChange(plan: Plan | null): void;
}

export function PlanFields({ present, plan, estimate, onChange }: PlanFieldsProps): ReactNode {
  const { beds, baths, sqft } = plan ?? present;
  const change = (next: Plan): void => onChange(FIELDS.some(([name]) => next[name] !== present[name]) ? next : null);
  const bathLine = estimate?.addedBathValue
    ? `One more bath adds about ${formatMoney(estimate.addedBathValue)} here`
    : 'Sales here show no gain from one more bath';
  return (
    <Disclosure title="Add a bed, bath or space" detail={plan ? `Valued as ${sizeLine(plan)}` : bathLine}>
      <Columns minWidth={88}>
        {FIELDS.map(([name, label]) => (
          <LiveNumberField
            key={name}
            label={label}
            kind={name === 'baths' ? 'decimal' : 'whole'}
            schema={planSchema.shape[name]}
            value={(plan ?? present)[name]}
            onChange={(value) => change({ beds, baths, sqft, [name]: value })}
          />
        ))}
      </Columns>
      <Text variant="note">
        {plan && estimate ? `${bathLine}. ` : ''}The plan changes the renovated value only. Add its cost to the rehab.
      </Text>
      {plan && (
        <Row>
          <Button kind="quiet" label="Clear the plan" onPress={() => onChange(null)} />
        </Row>
      )}
    </Disclosure>
  );
}
