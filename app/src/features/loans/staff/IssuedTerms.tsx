import { formatDate } from '@flipwright/core/calendar';
import { canIssueTerms, type Terms } from '@flipwright/core/loans';
import { formatCount, formatMoney } from '@flipwright/core/money';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button, Column, Disclosure, LedgerRow, Section, space, Text } from '@/ui';
import { formatDay, formatPoints } from '../wording';
import type { FileProps } from './file-changes';
import { TermsSheet } from './TermsSheet';

function TermsRows({ terms }: { terms: Terms }): ReactNode {
  const { productName, loanAmount, ratePct, points, fees, termMonths, validThrough, isExpired, note } = terms;
  return (
    <Column gap="none">
      <LedgerRow label={productName ?? 'Custom terms'} value={formatMoney(loanAmount)} />
      <LedgerRow label="Rate and term" value={`${ratePct}% for ${formatCount(termMonths, 'month')}`} />
      <LedgerRow label="Up front" value={`${formatPoints(points)} + ${formatMoney(fees)}`} />
      <LedgerRow
        label={isExpired ? 'Expired after' : 'Valid through'}
        value={formatDate(validThrough)}
        tone={isExpired ? 'loss' : undefined}
      />
      {note !== '' && (
        <Text variant="note" style={{ paddingTop: space.sm }}>
          {note}
        </Text>
      )}
    </Column>
  );
}

export function IssuedTerms({ file }: FileProps): ReactNode {
  const isOnline = useIsOnline();
  const [isRevising, setIsRevising] = useState(false);
  const [latest, ...earlier] = file.terms;
  const revise = canIssueTerms(file.status) && (
    <Button kind="quiet" label="Revise terms" disabled={!isOnline} onPress={() => setIsRevising(true)} />
  );
  return (
    <Section title="Terms" gap="none" action={revise}>
      {latest && <TermsRows terms={latest} />}
      {earlier.map((terms) => (
        <Disclosure
          key={terms.id}
          title={`Version ${terms.version}`}
          detail={`Issued ${formatDay(terms.issuedAt)}, since replaced`}
        >
          <TermsRows terms={terms} />
        </Disclosure>
      ))}
      {isRevising && <TermsSheet file={file} onClose={() => setIsRevising(false)} />}
    </Section>
  );
}
