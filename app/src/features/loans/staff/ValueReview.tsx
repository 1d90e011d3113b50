import { formatDate } from '@flipwright/core/calendar';
import { factsLine } from '@flipwright/core/deals';
import { recordCautions, type LoanValuation } from '@flipwright/core/loans';
import { formatCount, formatMoney, formatNumber, formatPercent } from '@flipwright/core/money';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { EstimateSummary } from '@/features/valuation/EstimateSummary';
import {
  Badge,
  Button,
  Column,
  Disclosure,
  EmptyState,
  ListRow,
  Notice,
  Section,
  Text,
  useIsCramped,
  type Tone,
} from '@/ui';
import { arvGapPct, NOTABLE_GAP_PCT } from './concerns';
import type { FileProps } from './file-changes';

const COMPS_SHOWN_AT_FIRST = 8;

function Amount({ value, note, tone }: { value: string; note: string; tone?: Tone }): ReactNode {
  return (
    <Column gap="none" align={useIsCramped() ? 'flex-start' : 'flex-end'}>
      <Text variant="strong">{value}</Text>
      <Text variant="note" tone={tone}>
        {note}
      </Text>
    </Column>
  );
}

function ValueRow({
  file,
  title,
  basis,
  value,
}: FileProps & { title: string; basis: string; value: number | null }): ReactNode {
  if (!value) return <ListRow title={title} detail={basis} trailing="None" />;
  const gapPct = arvGapPct(file, value);
  const gap =
    Math.abs(gapPct) >= 0.05 &&
    `The borrower’s is ${formatPercent(Math.abs(gapPct))} ${gapPct > 0 ? 'higher' : 'lower'}.`;
  const ratio = file.loanAmount ? `loan is ${formatPercent((file.loanAmount * 100) / value)}` : '';
  return (
    <ListRow
      title={title}
      detail={[basis, gap].filter(Boolean).join('\n')}
      trailing={
        <Amount value={formatMoney(value)} note={ratio} tone={gapPct >= NOTABLE_GAP_PCT ? 'caution' : undefined} />
      }
    />
  );
}

function CompList({ title, comps, count }: { title: string; comps: LoanValuation['comps']; count: number }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  if (count === 0) return null;
  const shown = showsAll ? comps : comps.slice(0, COMPS_SHOWN_AT_FIRST);
  return (
    <Section title={`${title} (${formatNumber(count)})`} gap="none">
      {shown.map((comp) => (
        <ListRow
          key={comp.propertyId}
          title={comp.address || 'No address'}
          detail={`${formatDate(comp.saleDate)} · ${comp.distanceMi.toFixed(2)} mi · ${comp.beds} bd · ${comp.baths} ba · ${formatNumber(comp.sqft)} sqft`}
          trailing={
            <Column gap="xs" align="flex-end">
              <Amount value={formatMoney(comp.salePrice)} note={`${formatMoney(comp.pricePerSqft)}/sqft`} />
              {comp.isTyped && <Badge label="Typed in" mood="caution" />}
              {!comp.isTyped && !comp.isOnRecord && <Badge label="Not on record" mood="caution" />}
            </Column>
          }
        />
      ))}
      {shown.length < comps.length && (
        <Button kind="quiet" label={`Show the best ${comps.length}`} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}

export function ValueReview({ file }: FileProps): ReactNode {
  const { valuation, answers } = file;
  if (!valuation)
    return (
      <EmptyState
        icon={SearchX}
        title="No deal was attached"
        message={`The ARV of ${formatMoney(answers.arv ?? 0)} is the borrower’s own figure, with no comps behind it.`}
      />
    );
  const { subject, asOf, comps, includedCount, excludedCount, typedCount, opinion } = valuation;
  const estimate = opinion?.estimate;
  const kept = `${formatCount(includedCount, 'comp')}${typedCount > 0 ? `; the borrower typed in ${typedCount}` : ''}`;
  return (
    <>
      <Column gap="none">
        <Text variant="note">{`${factsLine(subject)} · valued as of ${formatDate(asOf)}`}</Text>
        <ValueRow file={file} title="The borrower’s ARV" basis="As entered on the application" value={answers.arv} />
        <ValueRow file={file} title="From the comps they kept" basis={kept} value={valuation.arvComputed} />
        <ValueRow
          file={file}
          title="From the shared records"
          basis="The default filters, with none of the borrower’s changes"
          value={valuation.arvOnRecord}
        />
        <ValueRow
          file={file}
          title="Independent estimate, renovated"
          basis={
            estimate
              ? `Likely ${formatMoney(estimate.renovated.low)} to ${formatMoney(estimate.renovated.high)}${estimate.isDated ? `, as of ${formatDate(estimate.asOf)}` : ''}`
              : opinion?.reason === 'fitting'
                ? 'Still being worked out'
                : 'None could be made when this was submitted'
          }
          value={estimate?.renovated.value ?? null}
        />
        {opinion && estimate && (
          <Disclosure
            title="More on the estimate"
            detail={`As is: ${formatMoney(estimate.asIs.value)}, against a price of ${formatMoney(answers.purchasePrice ?? 0)}`}
          >
            <EstimateSummary opinion={opinion} compArv={valuation.arvComputed} />
          </Disclosure>
        )}
      </Column>
      {recordCautions(valuation).map((caution) => (
        <Notice key={caution} mood="caution" message={caution} />
      ))}
      <CompList title="Comps they excluded" comps={comps.filter(({ included }) => !included)} count={excludedCount} />
      <CompList title="Comps they kept" comps={comps.filter(({ included }) => included)} count={includedCount} />
    </>
  );
}
