import { ROW_COUNT_LABELS, type ImportReport, type ReasonGroup, type RowCounts } from '@flipwright/core/imports';
import { formatNumber } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Column, Disclosure, LedgerRow, Row, Section, Text } from '@/ui';
import { dateRange } from './dataset-text';

/** Each row of a file is in one of these, so they add up. */
const PARTS = [
  'listings',
  'underContract',
  'offMarket',
  'undated',
  'parcelPoints',
  'otherHomes',
  'skippedRows',
] as const;

const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

function Reasons({ title, groups }: { title: string; groups: ReasonGroup[] }): ReactNode {
  if (groups.length === 0) return null;
  return (
    <Disclosure title={title} trailing={formatNumber(groups.reduce((total, { count }) => total + count, 0))}>
      {groups.map(({ reason, count, first }) => (
        <Row key={reason} align="flex-start" gap="md">
          <Column gap="none" grow>
            <Text variant="label">{capitalized(reason)}</Text>
            <Text variant="note">
              {`${count > 1 ? 'First on line' : 'Line'} ${first.line}${first.reason === reason ? '' : `: ${first.reason}`}`}
            </Text>
          </Column>
          <Text variant="label">{formatNumber(count)}</Text>
        </Row>
      ))}
    </Disclosure>
  );
}

function noteOn(name: keyof RowCounts, { earlierSales }: RowCounts): string | undefined {
  if (name === 'undated') return 'Kept as homes, never as comps';
  return name === 'listings' && earlierSales > 0 ? 'Their earlier sales are kept too' : undefined;
}

export function ReportView({ report }: { report: ImportReport }): ReactNode {
  const { rows, sales, earlierSales, usableSales, firstSaleDate, lastSaleDate, places } = report;
  const isOfSales = sales > earlierSales;
  return (
    <Section title="What is in it" gap="none">
      {places.length > 0 && (
        <LedgerRow
          label="Area"
          value={places
            .slice(0, 3)
            .map(({ name }) => name)
            .join('\n')}
        />
      )}
      {isOfSales && firstSaleDate && lastSaleDate && (
        <LedgerRow label="Sold" value={dateRange(firstSaleDate, lastSaleDate)} />
      )}
      {isOfSales && (
        <LedgerRow
          label={ROW_COUNT_LABELS.sales}
          note={`${formatNumber(usableSales)} usable as comps${earlierSales > 0 ? ', with earlier sales of listed homes' : ''}`}
          value={formatNumber(sales - earlierSales)}
        />
      )}
      {PARTS.filter((name) => report[name] > 0).map((name) => (
        <LedgerRow
          key={name}
          label={ROW_COUNT_LABELS[name]}
          note={noteOn(name, report)}
          value={formatNumber(report[name])}
        />
      ))}
      <LedgerRow isTotal label={ROW_COUNT_LABELS.rows} value={formatNumber(rows)} />
      <Reasons title="Why rows are skipped" groups={report.skipReasons} />
      <Reasons title="Why sales cannot be comps" groups={report.unusableReasons} />
      <Reasons title="Cells that are left blank" groups={report.blankedCells} />
    </Section>
  );
}
