import { formatDate } from '@flipwright/core/calendar';
import type { SharedDeal } from '@flipwright/core/community';
import { formatCount, formatMoney, formatNumber, formatPercent, formatSignedMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Column, Disclosure, LedgerRow, Row, SampleBadge, Text, toneOfAmount } from '@/ui';
import { factsOf, placeOf } from './wording';

function arvBasis({ compCount, compPricePerSqft: range, isOwnArv, isExact, datedAsOf }: SharedDeal): string {
  const dated = datedAsOf ? `, as of ${isExact ? formatDate(datedAsOf) : datedAsOf}` : '';
  if (compCount === null) return `${isOwnArv ? 'The author’s own figure' : 'From comps'}${dated}`;
  const comps = range
    ? `${formatCount(compCount, 'comp')} at ${formatMoney(range.low)}–${formatMoney(range.high)} per sqft`
    : 'no comps';
  return `${isOwnArv ? 'The author’s own figure, beside' : 'From'} ${comps}${dated}`;
}

export function SharedDealView({ deal }: { deal: SharedDeal }): ReactNode {
  return (
    <Column gap="none">
      <Row wrap>
        <Text variant="strong">{placeOf(deal) || 'A home'}</Text>
        {deal.isSample && <SampleBadge />}
      </Row>
      <Text variant="note">{factsOf(deal)}</Text>
      <LedgerRow label="After-repair value" note={arvBasis(deal)} value={formatMoney(deal.arv)} />
      <LedgerRow label="Purchase" value={formatMoney(-deal.purchase)} />
      <LedgerRow label="Rehab" value={formatMoney(-deal.rehab)} />
      <LedgerRow
        label="Closing, holding and selling"
        note={`Held for ${formatCount(deal.holdMonths, 'month')}`}
        value={formatMoney(-deal.otherCosts)}
      />
      <LedgerRow
        isTotal
        label="Profit, all cash"
        note={`ROI ${formatPercent(deal.roiPct, deal.isExact ? 1 : 0)}${deal.isExact ? '' : ', from rounded amounts'}`}
        value={formatSignedMoney(deal.profit)}
        tone={toneOfAmount(deal.profit)}
      />
      {deal.comps.length > 0 && (
        <Disclosure title={`The best ${formatCount(deal.comps.length, 'comp')}`} startsOpen>
          <Column gap="none">
            {deal.comps.map(({ address, salePrice, saleDate, sqft, distanceMi }, index) => (
              <LedgerRow
                key={index}
                label={address || 'No address'}
                note={`${formatDate(saleDate)} · ${formatNumber(sqft)} sqft · ${distanceMi.toFixed(2)} mi`}
                value={formatMoney(salePrice)}
              />
            ))}
          </Column>
        </Disclosure>
      )}
    </Column>
  );
}
