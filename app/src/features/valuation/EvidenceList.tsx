import { formatDate } from '@flipwright/core/calendar';
import { formatMoney, formatPercent, formatSignedMoney } from '@flipwright/core/money';
import { sizeLine } from '@flipwright/core/properties';
import { ADJUSTMENT_LABELS, type Evidence, type QuickResale } from '@flipwright/core/valuation';
import type { ReactNode } from 'react';
import { Column, Disclosure, LedgerRow, space, Text } from '@/ui';
import { FlipMark } from './resales';

function EvidenceRow({ sale, isOwn, resale }: { sale: Evidence; isOwn: boolean; resale?: QuickResale }): ReactNode {
  const title = isOwn ? "This home's own sale" : sale.address || 'No address on record';
  const weight = `${formatPercent(sale.weightPct, 0)} weight`;
  const detail = [
    formatDate(sale.saleDate),
    `${sale.distanceMi.toFixed(2)} mi`,
    weight,
    ...(resale ? ['Flip'] : []),
  ].join(' · ');
  return (
    <Disclosure
      title={title}
      detail={detail}
      trailing={
        <Text align="right" style={{ flexShrink: 0 }}>
          {formatMoney(sale.adjustedPrice)}
        </Text>
      }
    >
      {resale && <FlipMark resale={resale} />}
      <Column gap="none">
        <LedgerRow
          label={`Sold ${formatDate(sale.saleDate)}`}
          note={sizeLine(sale)}
          value={formatMoney(sale.salePrice)}
        />
        {sale.adjustments.map(({ kind, dollars }) => (
          <LedgerRow key={kind} label={ADJUSTMENT_LABELS[kind]} value={formatSignedMoney(dollars)} />
        ))}
        <LedgerRow isTotal label="Adjusted to this home" value={formatMoney(sale.adjustedPrice)} />
      </Column>
    </Disclosure>
  );
}

interface EvidenceListProps {
  evidence: readonly Evidence[];
  subjectId?: string | null;
  resales?: ReadonlyMap<string, QuickResale>;
}

export function EvidenceList({ evidence, subjectId, resales }: EvidenceListProps): ReactNode {
  return (
    <Column gap="none">
      {evidence.map((sale) => {
        const resale = resales?.get(sale.propertyId);
        return (
          <EvidenceRow
            key={`${sale.propertyId} ${sale.saleDate} ${sale.salePrice}`}
            sale={sale}
            isOwn={sale.propertyId === subjectId}
            resale={resale?.soldOn === sale.saleDate ? resale : undefined}
          />
        );
      })}
      <Text variant="note" style={{ paddingTop: space.md }}>
        The {evidence.length} sales that weigh most in the as-is value, each adjusted to this home. Other sales make up
        the rest of the weight.
      </Text>
    </Column>
  );
}
