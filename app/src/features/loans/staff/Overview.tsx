import { formatDate, formatTimestamp } from '@flipwright/core/calendar';
import { DECISION_DAYS, isOpen } from '@flipwright/core/loans';
import { formatMoney, formatPercent } from '@flipwright/core/money';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useUser } from '@/api/session';
import { Button, Column, Columns, Figure, LedgerRow, ListRow, Notice, Section, space, Text } from '@/ui';
import { AnswerRows } from '../file/AnswerRows';
import { Timeline } from '../file/Timeline';
import { AssignSheet } from './AssignSheet';
import { concernsOf } from './concerns';
import type { FileProps } from './file-changes';
import { IssuedTerms } from './IssuedTerms';
import { closingCountdown, decisionCountdown } from './timing';

function Ratio({ label, percent, limit }: { label: string; percent?: number; limit?: number }): ReactNode {
  const isOver = percent !== undefined && limit !== undefined && percent > limit + 1e-9;
  const note = limit === undefined ? undefined : `${isOver ? 'Over the limit of' : 'Limit'} ${limit}%`;
  return (
    <Figure
      label={label}
      value={formatPercent(percent ?? null)}
      tone={isOver ? 'loss' : undefined}
      note={note}
      testID={label}
    />
  );
}

function KeyFigures({ file }: FileProps): ReactNode {
  const { loanAmount, ratios, pricing, closingDate, terms } = file;
  // The frozen product's limits say nothing about terms that were issued on another.
  const product = !terms[0] || terms[0].productId === pricing?.product.id ? pricing?.product : undefined;
  const countdown = closingCountdown(file);
  return (
    <Columns>
      <Figure
        label="Loan"
        value={loanAmount === null ? 'Open' : formatMoney(loanAmount)}
        note={terms[0] ? 'On the latest terms' : 'Asked for'}
      />
      <Ratio label="Loan to cost" percent={ratios?.loanToCostPct} limit={product?.maxLtcPct} />
      <Ratio label="Loan to ARV" percent={ratios?.loanToArvPct} limit={product?.maxArvPct} />
      <Figure
        label="Closing"
        value={closingDate ? formatDate(closingDate) : 'No date'}
        note={countdown?.text}
        tone={countdown?.tone}
      />
    </Columns>
  );
}

function Handling({ file }: FileProps): ReactNode {
  const isAdmin = useUser().role === 'admin';
  const isOnline = useIsOnline();
  const [isAssigning, setIsAssigning] = useState(false);
  const reassign = isAdmin && isOpen(file.status) && (
    <Button
      kind="quiet"
      label={file.expertId ? 'Reassign' : 'Assign'}
      disabled={!isOnline}
      onPress={() => setIsAssigning(true)}
    />
  );
  const auditLink = isAdmin && (
    <Button kind="quiet" label="Audit log" onPress={() => router.push(`/staff/audit?subjectId=${file.id}`)} />
  );
  return (
    <Section title="Progress" gap="none" action={auditLink}>
      <ListRow title={file.expertName ?? 'Nobody yet'} detail="Lending expert" action={reassign} />
      {file.decideBy && <LedgerRow label="Decide by" value={formatDate(file.decideBy)} />}
      <Column style={{ paddingTop: space.lg }}>
        <Timeline application={file} />
      </Column>
      {isAssigning && <AssignSheet applications={[file]} onClose={() => setIsAssigning(false)} />}
    </Section>
  );
}

export function Overview({ file }: FileProps): ReactNode {
  const { decline, consent, pricing, borrowerEmail } = file;
  const deadline = decisionCountdown(file);
  const concerns = isOpen(file.status) ? concernsOf(file) : [];
  return (
    <>
      <Column gap="lg">
        {deadline?.tone && (
          <Notice
            mood={deadline.tone}
            title={deadline.text}
            message={`The applicant must hear of a decision within ${DECISION_DAYS} days.`}
          />
        )}
        <KeyFigures file={file} />
        {decline && <Notice mood="loss" title="Declined for these reasons" items={decline.reasons} />}
        {concerns.length > 0 && <Notice mood="caution" title="Worth a second look, as submitted" items={concerns} />}
      </Column>
      <Columns minWidth={300} gap="xl">
        <Column gap="xl">
          {file.terms.length > 0 && <IssuedTerms file={file} />}
          <Section title="Answers" gap="none">
            {borrowerEmail && <LedgerRow label="Email" value={borrowerEmail} />}
            <AnswerRows answers={file.answers} productName={pricing?.product.name} />
            {consent && (
              <Text
                variant="note"
                style={{ paddingTop: space.sm }}
              >{`Agreed on ${formatTimestamp(consent.at)}: “${consent.text}”`}</Text>
            )}
          </Section>
        </Column>
        <Handling file={file} />
      </Columns>
    </>
  );
}
