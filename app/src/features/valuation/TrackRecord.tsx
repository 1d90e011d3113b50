import { formatDate } from '@flipwright/core/calendar';
import { formatCount, formatPercent } from '@flipwright/core/money';
import { MIN_SALES_FOR_A_FIGURE, upliftLine, type Estimate, type Score } from '@flipwright/core/valuation';
import type { ReactNode } from 'react';
import { Column, Disclosure, LedgerRow, Notice, Text } from '@/ui';

function Scores({ title, name, score }: { title: string; name: string; score: Score }): ReactNode {
  return (
    <Column gap="none">
      <Text variant="label">{title}</Text>
      <LedgerRow label={`${name}, median error`} value={formatPercent(score.estimateErrorPct)} />
      <LedgerRow label="Comp ARV, median error" value={formatPercent(score.compErrorPct)} />
      <LedgerRow label="Sold inside the range" value={formatPercent(score.rangeHeldPct, 0)} />
    </Column>
  );
}

function summaryOf({ accuracy, isSample, isBeingTested }: Estimate): string {
  if (isSample) return 'Sample data proves nothing';
  if (!accuracy) return isBeingTested ? 'Being measured now' : 'Too few sales to measure';
  return `Typically ${formatPercent(accuracy.estimateErrorPct)} off; the comp ARV, ${formatPercent(accuracy.compErrorPct)}`;
}

export function TrackRecord({ estimate }: { estimate: Estimate }): ReactNode {
  const { accuracy, isSample, isBeingTested } = estimate;
  return (
    <Disclosure title="How wrong it has been here" detail={summaryOf(estimate)}>
      {isSample && (
        <Notice
          mood="caution"
          message="These sales are invented, so an error measured on them proves nothing about real homes."
        />
      )}
      {accuracy && (
        <Scores title={`On ${formatCount(accuracy.saleCount, 'later sale')}`} name="As-is value" score={accuracy} />
      )}
      {accuracy?.onResales && (
        <Scores
          title={`On ${formatCount(accuracy.onResales.saleCount, 'flip')}`}
          name="Renovated value"
          score={accuracy.onResales}
        />
      )}
      <Text variant="note">
        {accuracy
          ? `Sales from ${formatDate(accuracy.from)} to ${formatDate(accuracy.to)}, each valued from earlier sales only. Half missed by more than the median.`
          : isBeingTested
            ? 'Both methods are being tried on the newest sales.'
            : `A figure needs ${MIN_SALES_FOR_A_FIGURE} later sales to test on.`}
      </Text>
      <Text variant="note">
        {upliftLine(estimate)} The estimate has not seen the home: as-is assumes ordinary condition. It uses no offer,
        and forecasts no appreciation.
      </Text>
    </Disclosure>
  );
}
