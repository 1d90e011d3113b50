import type { DealSummary } from '@flipwright/core/api/deals';
import { calendarDateOf, formatDate } from '@flipwright/core/calendar';
import { formatMoney, formatPercent, NO_FIGURE } from '@flipwright/core/money';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Figure,
  IconButton,
  makeStyles,
  Row,
  SampleBadge,
  space,
  Tappable,
  Text,
  toneOfAmount,
  TOUCH_SIZE,
} from '@/ui';
import { openSavedDeal, priceLine } from '../saved-deals';

export function SavedDealRow({ deal, onMenu }: { deal: DealSummary; onMenu(deal: DealSummary): void }): ReactNode {
  const styles = useStyles();
  const { id, label, profit, roiPct, arv, isSample, datedAsOf, updatedAt } = deal;
  const figures = [
    {
      label: (profit ?? 0) < 0 ? 'Loss' : 'Profit',
      value: profit === null ? NO_FIGURE : formatMoney(profit),
      tone: toneOfAmount(profit),
    },
    { label: 'ROI', value: profit === null ? NO_FIGURE : formatPercent(roiPct) },
    { label: 'ARV', value: arv === null ? NO_FIGURE : formatMoney(arv) },
  ];
  return (
    <View>
      <Tappable onPress={() => openSavedDeal(id)} style={styles.row}>
        <Text variant="strong" style={styles.name}>
          {label}
        </Text>
        <Row wrap style={{ rowGap: space.xs }}>
          <Text variant="note">{`${priceLine(deal)} · saved ${formatDate(calendarDateOf(new Date(updatedAt)))}`}</Text>
          {isSample && <SampleBadge />}
          {datedAsOf && <Badge label={`As of ${formatDate(datedAsOf)}`} mood="caution" />}
        </Row>
        <Row wrap gap="none" align="flex-start">
          {figures.map((figure) => (
            <View key={figure.label} style={styles.figure}>
              <Figure isSmall {...figure} />
            </View>
          ))}
        </Row>
      </Tappable>
      <View style={styles.menu}>
        <IconButton label={`More for ${label}`} icon={Ellipsis} tone="inkMuted" onPress={() => onMenu(deal)} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { gap: space.xs, paddingVertical: space.md, borderBottomWidth: 1, borderBottomColor: colors.rule },
  name: { marginRight: TOUCH_SIZE },
  // Thirds, but a long figure takes more and never breaks.
  figure: { minWidth: '32%', paddingRight: space.md },
  menu: { position: 'absolute', top: 0, right: 0 },
}));
