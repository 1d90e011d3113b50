import type { StressTest } from '@flipwright/core/deals';
import { formatCount, formatSignedMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, makeStyles, Row, Text, toneOfAmount, useTextScale } from '@/ui';

export function ProfitByMonth({
  byMonth,
  plannedMonth,
}: {
  byMonth: StressTest['byMonth'];
  plannedMonth: number;
}): ReactNode {
  const styles = useStyles();
  const figure = { minWidth: 80 * useTextScale(), flexShrink: 0 };
  const profits = byMonth.map(({ profit }) => profit);
  const lowest = Math.min(0, ...profits);
  const span = Math.max(1, Math.max(0, ...profits) - lowest);
  const share = (dollars: number): `${number}%` => `${(dollars * 100) / span}%`;
  return (
    <Column role="list" aria-label="Profit by months held" gap="xs">
      {byMonth.map(({ month, profit }) => {
        const isPlanned = month === plannedMonth;
        const bar = { marginLeft: share(Math.min(0, profit) - lowest), width: share(Math.abs(profit)) };
        return (
          <Row key={month} role="listitem">
            <Text variant="label" tone={isPlanned ? 'ink' : 'inkMuted'} style={[figure, isPlanned && styles.planned]}>
              {formatCount(month, 'month')}
            </Text>
            <Column grow>
              <View style={[styles.bar, profit < 0 && styles.loss, !isPlanned && styles.faint, bar]} />
            </Column>
            <Text
              variant="label"
              align="right"
              tone={toneOfAmount(profit)}
              style={[figure, isPlanned && styles.planned]}
            >
              {formatSignedMoney(profit)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  planned: { fontWeight: '700' },
  bar: { height: 12, backgroundColor: colors.gain },
  loss: { backgroundColor: colors.loss },
  faint: { opacity: 0.45 },
}));
