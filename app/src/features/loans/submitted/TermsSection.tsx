import { formatDate } from '@flipwright/core/calendar';
import { costsOfTerms, isOpen, type Application, type Terms } from '@flipwright/core/loans';
import { formatCount, formatMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Column, Disclosure, Figure, LedgerRow, ListRow, Row, Section, space, Text, useIsCramped } from '@/ui';
import { CostLedger } from '../CostLedger';
import { formatDay, formatPoints, priceLine } from '../wording';

function EarlierTerms({ versions }: { versions: Terms[] }): ReactNode {
  if (versions.length === 0) return null;
  return (
    <Disclosure title="Earlier terms" trailing={String(versions.length)}>
      <Column gap="none">
        {versions.map((terms) => (
          <ListRow
            key={terms.id}
            title={formatMoney(terms.loanAmount)}
            detail={priceLine({ ...terms, fixedFees: terms.fees })}
            trailing={formatDay(terms.issuedAt)}
          />
        ))}
      </Column>
    </Disclosure>
  );
}

export function TermsSection({ application }: { application: Application }): ReactNode {
  const [terms, ...earlier] = application.terms;
  const { status, answers } = application;
  const isCramped = useIsCramped();
  if (!terms || !(isOpen(status) || status === 'funded')) return null;
  const costs = costsOfTerms(terms, application);
  return (
    <Section title={status === 'in_review' ? 'Proposed terms' : 'Your terms'} gap="none">
      <Row justify="space-between" align="flex-end" wrap={isCramped} style={{ paddingVertical: space.md }}>
        <Figure label={terms.productName ?? 'Loan'} value={formatMoney(terms.loanAmount)} />
        <Figure label="Rate, interest only" value={`${terms.ratePct}%`} align="right" />
      </Row>
      {terms.note !== '' && (
        <Text tone="inkMuted" selectable style={{ paddingBottom: space.sm }}>
          {terms.note}
        </Text>
      )}
      <LedgerRow label="Points and fees" value={`${formatPoints(terms.points)} + ${formatMoney(terms.fees)}`} />
      <LedgerRow label="Term" value={formatCount(terms.termMonths, 'month')} />
      {status !== 'funded' && (
        <LedgerRow
          label="Valid through"
          value={formatDate(terms.validThrough)}
          tone={terms.isExpired ? 'caution' : undefined}
        />
      )}
      {costs && answers.purchasePrice !== null && (
        <Disclosure
          title="Cash to close"
          detail={`The loan costs ${formatMoney(costs.estCost)} over ${formatCount(costs.months, 'month')}`}
          trailing={<Text>{formatMoney(costs.cashToClose)}</Text>}
        >
          <CostLedger costs={costs} purchasePrice={answers.purchasePrice} />
        </Disclosure>
      )}
      <EarlierTerms versions={earlier} />
    </Section>
  );
}
