import { getLender, saveLender } from '@flipwright/core/api/loan-products';
import { lenderSchema, USUAL_REGULATOR, type Lender } from '@flipwright/core/loans';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { remember, useApiQuery } from '@/api/queries';
import { AdminScreen } from '@/features/staff/AdminScreen';
import {
  Button,
  Column,
  Columns,
  Notice,
  QueryView,
  Row,
  showToast,
  Text,
  TextField,
  useForm,
  useLeaveGuard,
} from '@/ui';
import { Retention } from './Retention';

const BLANK: Lender = { name: '', address: '', phone: '', email: '', licenseNumber: '', ...USUAL_REGULATOR };

function LenderForm({ lender }: { lender: Lender | null }): ReactNode {
  const isOnline = useIsOnline();
  const form = useForm({
    schema: lenderSchema,
    initialValues: lender ?? BLANK,
    async onSubmit(input) {
      await remember(getLender, {}, { lender: await call(saveLender, input) });
      form.resetForm({ values: input });
      showToast('Lender details saved.');
    },
  });
  useLeaveGuard(form.dirty);

  return (
    <Column gap="lg">
      {lender ? (
        <Text tone="inkMuted">These are printed on pre-approval letters and decline notices.</Text>
      ) : (
        <Notice
          mood="caution"
          message="Letters and decline notices print these details. No application can be declined until they are entered."
        />
      )}
      <TextField label="Legal name" {...form.field('name')} />
      <TextField label="Postal address" {...form.field('address')} />
      <Columns minWidth={200}>
        <TextField label="Phone" inputMode="tel" {...form.field('phone')} />
        <TextField label="Email" inputMode="email" autoCapitalize="none" {...form.field('email')} />
        <TextField label="License number (optional)" {...form.field('licenseNumber')} />
      </Columns>
      <TextField
        label="Regulator"
        hint="The federal agency that oversees you under the Equal Credit Opportunity Act."
        {...form.field('regulatorName')}
      />
      <TextField label="Regulator’s address" {...form.field('regulatorAddress')} />
      <Row justify="flex-end">
        <Button
          kind="primary"
          label="Save details"
          busy={form.isSubmitting}
          disabled={!isOnline}
          onPress={form.submit}
        />
      </Row>
    </Column>
  );
}

export function LenderScreen(): ReactNode {
  const details = useApiQuery(getLender, {});
  return (
    <AdminScreen title="Lender details">
      <QueryView query={details}>
        {({ lender }) => (
          <>
            <LenderForm lender={lender} />
            <Retention />
          </>
        )}
      </QueryView>
    </AdminScreen>
  );
}
