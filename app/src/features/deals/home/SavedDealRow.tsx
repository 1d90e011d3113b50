import type { DealSummary } from '@flipwright/core/api/deals';
import { calendarDateOf, formatDate } from '@flipwright/core/calendar';
import { formatMoney, formatPercent } from '@flipwright/core/money';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import {
  Badge,
  Column,
  Columns,
  Figure,
  IconButton,
  Row,
  Rule,
  SampleBadge,
  space,
  Tappable,
  Text,
  toneOfAmount,
} from '@/ui';
import { openSavedDeal, priceLine } from '../saved-deals';

export function SavedDealRow({ deal, onMenu }: { deal: DealSummary; onMenu(deal: DealSummary): void }): ReactNode {
  const { id, label, profit, roiPct, arv, isSample, datedAsOf } = deal;
  return (
    <Column gap="none">
      <Row gap="none" align="flex-start">
        <Tappable onPress={() => openSavedDeal(id)} style={{ flex: 1, gap: space.xs, paddingVertical: space.md }}>
          <Text variant="strong">{label}</Text>
          <Row wrap gap="xs">
            <Text variant="note" style={{ marginRight: space.xs }}>
              {`${priceLine(deal)} · saved ${formatDate(calendarDateOf(new Date(deal.updatedAt)))}`}
            </Text>
            {isSample && <SampleBadge />}
            {datedAsOf && <Badge label={`As of ${formatDate(datedAsOf)}`} mood="caution" />}
          </Row>
          <Columns minWidth={68} gap="sm">
            <Figure
              isSmall
              label={(profit ?? 0) < 0 ? 'Loss' : 'Profit'}
              value={profit === null ? '—' : formatMoney(profit)}
              tone={toneOfAmount(profit)}
            />
            <Figure isSmall label="ROI" value={profit === null ? '—' : formatPercent(roiPct)} />
            <Figure isSmall label="ARV" value={arv === null ? '—' : formatMoney(arv)} />
          </Columns>
        </Tappable>
        <IconButton label={`More for ${label}`} icon={Ellipsis} tone="inkMuted" onPress={() => onMenu(deal)} />
      </Row>
      <Rule />
    </Column>
  );
}
