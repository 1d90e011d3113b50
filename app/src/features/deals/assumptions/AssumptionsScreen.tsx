import { getAssumptions } from '@flipwright/core/api/deals';
import { assumptionsSchema, DEFAULT_ASSUMPTIONS, type Assumptions } from '@flipwright/core/deals';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiQuery } from '@/api/queries';
import { Button, Column, NumberField, QueryView, Screen, Text, useForm, useLeaveGuard } from '@/ui';
import { areSameAssumptions, ASSUMPTION_FIELDS } from './fields';
import { saveDefaults } from './save-defaults';

const FRAME = { title: 'My assumptions', backTo: '/profile' } as const;

function AssumptionsForm({ saved }: { saved: Assumptions }): ReactNode {
  const isOnline = useIsOnline();
  const form = useForm({
    schema: assumptionsSchema,
    initialValues: saved as Record<keyof Assumptions, number | null>,
    onSubmit: saveDefaults,
  });
  const isChanged = !areSameAssumptions(form.values, saved);
  useLeaveGuard(isChanged);
  const footer = (
    <>
      <Button
        kind="quiet"
        label="Use standard values"
        disabled={!isOnline || areSameAssumptions(form.values, DEFAULT_ASSUMPTIONS)}
        onPress={() => void form.setValues(DEFAULT_ASSUMPTIONS)}
      />
      <Button
        kind="primary"
        label="Save"
        busy={form.isSubmitting}
        disabled={!isOnline || !isChanged}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen {...FRAME} footer={footer}>
      <Text tone="inkMuted">
        Every new analysis starts with these costs, and your leads are priced with them. Deals that you have saved keep
        their own.
      </Text>
      <Column gap="lg">
        {ASSUMPTION_FIELDS.map(({ name, hint, ...look }) => (
          <NumberField
            key={name}
            {...look}
            hint={`${hint}. Standard: ${DEFAULT_ASSUMPTIONS[name]}%`}
            {...form.field(name)}
          />
        ))}
      </Column>
    </Screen>
  );
}

export function AssumptionsScreen(): ReactNode {
  const query = useApiQuery(getAssumptions, {}, { offline: true });
  // A newer answer than the device's copy starts the form afresh.
  if (query.data) return <AssumptionsForm key={Object.values(query.data).join()} saved={query.data} />;
  return (
    <Screen {...FRAME}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
