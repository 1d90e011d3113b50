import { listDeals, type Deal } from '@flipwright/core/api/deals';
import { formatMoney } from '@flipwright/core/money';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { Column, Disclosure, Select, STATE_OPTIONS, useIsWide, type Form } from '@/ui';
import { ExperienceFields, LoanFields, ProjectFields } from '../fields';
import type { Questions } from './use-questionnaire';

function SavedDealPicker(): ReactNode {
  const deals = useApiQuery(listDeals, {}, { offline: true }).data?.deals ?? [];
  const options = deals.filter(({ status }) => status !== 'archived').map(({ id, label }) => ({ value: id, label }));
  if (options.length === 0) return null;
  return (
    <Select
      label="Start from a saved deal"
      options={options}
      value={null}
      onChange={(dealId) => router.setParams({ dealId })}
    />
  );
}

function summaryOf({ purchasePrice, rehabTotal, arv, loanAmount }: Questions): string {
  const figures = { Purchase: purchasePrice, rehab: rehabTotal, ARV: arv, loan: loanAmount };
  return Object.entries(figures)
    .flatMap(([name, dollars]) => (dollars ? `${name}\u00A0${formatMoney(dollars)}` : []))
    .join(' · ');
}

export function QuestionFields({ form, deal }: { form: Form<Questions>; deal: Deal | undefined }): ReactNode {
  const { field } = form;
  const isWide = useIsWide();
  const [isDealComplete] = useState(!!deal?.purchasePrice && !!deal.arv);
  const figures = (
    <>
      <ProjectFields field={field} />
      <LoanFields field={field} />
      <Select label="State of the home" options={STATE_OPTIONS} {...field('state')} />
    </>
  );
  return (
    <Column gap="lg">
      {!deal && <SavedDealPicker />}
      <ExperienceFields field={field} />
      {isDealComplete ? (
        <Disclosure startsOpen={isWide} title="Deal and loan amount" detail={summaryOf(form.values)}>
          {figures}
        </Disclosure>
      ) : (
        figures
      )}
    </Column>
  );
}
