import { financingSchema, type Financing } from '@flipwright/core/deals';
import { formatMoney } from '@flipwright/core/money';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { Checkbox, Columns, Disclosure } from '@/ui';
import { LiveNumberField } from '@/ui/LiveNumberField';
import { useAnalyzer, useWorksheet } from './store';

export function LoanTerms(): ReactNode {
  const { change } = useAnalyzer();
  const { financing } = useWorksheet();
  const { loanAmount, ratePct, points, interestOnly } = financing;
  const changeTerms = (patch: Partial<Financing>): void => change({ financing: { ...financing, ...patch } });
  const term = (
    name: Exclude<keyof Financing, 'interestOnly'>,
    label: string,
    kind: 'money' | 'decimal',
    suffix?: string,
  ): ReactNode => (
    <LiveNumberField
      {...{ label, kind, suffix }}
      blankMeans={0}
      schema={financingSchema.shape[name]}
      value={financing[name]}
      onChange={(value) => changeTerms({ [name]: value })}
    />
  );
  const summary =
    loanAmount === 0
      ? 'None: all cash'
      : `${formatMoney(loanAmount)} at ${ratePct}%, ${points} ${points === 1 ? 'point' : 'points'}`;

  return (
    <Disclosure title="Loan" detail={summary} icon={Landmark}>
      <Columns>
        {term('loanAmount', 'Loan amount', 'money')}
        {term('ratePct', 'Rate', 'decimal', '%')}
      </Columns>
      <Columns>
        {term('points', 'Points', 'decimal')}
        {term('fees', 'Fees', 'money')}
      </Columns>
      <Checkbox
        label="Interest only"
        hint={interestOnly ? undefined : 'A 30-year payment. Only its interest is a cost.'}
        value={interestOnly}
        onChange={(value) => changeTerms({ interestOnly: value })}
      />
    </Disclosure>
  );
}
