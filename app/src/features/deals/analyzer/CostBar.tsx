import type { FlipResult } from '@flipwright/core/deals';
import { formatMoneyShort } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row, Text, useTheme } from '@/ui';

/** The ARV, cut into the costs and the profit that is left. A loss runs on past the ARV. */
export function CostBar({ result: { arv, purchase, rehab, totalCosts, profit } }: { result: FlipResult }): ReactNode {
  const { colors } = useTheme();
  const costs = [
    { label: 'Purchase', amount: purchase, color: colors.accent },
    { label: 'Rehab', amount: rehab, color: colors.outline },
    { label: 'Other costs', amount: totalCosts - purchase - rehab, color: colors.rule },
  ];
  const outcome = {
    label: profit < 0 ? 'Loss' : 'Profit',
    amount: Math.abs(profit),
    color: profit < 0 ? colors.loss : colors.gain,
  };
  const parts = [...costs, outcome].filter(({ amount }) => amount > 0);
  const whole = Math.max(arv, totalCosts);

  return (
    <Column gap="xs" aria-hidden>
      <View style={{ width: `${(100 * arv) / whole}%`, borderRightWidth: 1, borderColor: colors.ink, paddingRight: 4 }}>
        <Text variant="note" align="right" numberOfLines={1}>
          ARV {formatMoneyShort(arv)}
        </Text>
      </View>
      <Row gap="none" align="stretch" style={{ height: 22 }}>
        {parts.map(({ label, amount, color }) => (
          <View
            key={label}
            style={[
              { width: `${(100 * amount) / whole}%`, backgroundColor: color },
              label === 'Loss' && { position: 'absolute', right: 0, top: 0, bottom: 0 },
            ]}
          />
        ))}
      </Row>
      <Row wrap style={{ columnGap: 12, rowGap: 0 }}>
        {parts.map(({ label, color }) => (
          <Row key={label} gap="xs">
            <View style={{ width: 10, height: 10, backgroundColor: color }} />
            <Text variant="note">{label}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}
