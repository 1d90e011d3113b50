import type { ArvSpread } from '@flipwright/core/community';
import { formatCount, formatMoney, formatMoneyShort } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Column, Columns, Figure, makeStyles, Row, Section, Text } from '@/ui';

const DOT = 14;

export function ArvSpreadView({ spread, authorArv }: { spread: ArvSpread; authorArv: number }): ReactNode {
  const styles = useStyles();
  const { answers, low, median, high } = spread;
  const [from, to] = [Math.min(low, authorArv), Math.max(high, authorArv)];
  const at = (value: number): { left: DimensionValue } => ({
    left: `${to === from ? 50 : ((value - from) * 100) / (to - from)}%`,
  });
  return (
    <Section title="What others would say">
      <Columns>
        <Figure label="│ The author’s ARV" value={formatMoney(authorArv)} />
        <Figure
          label={`● ${answers.length > 1 ? 'Median of ' : ''}${formatCount(answers.length, 'answer')}`}
          value={formatMoney(median)}
          tone="accent"
          testID="arv-median"
        />
      </Columns>
      <Column gap="none" role="img" aria-label={`Answers run from ${formatMoney(low)} to ${formatMoney(high)}`}>
        <View style={styles.strip}>
          <View style={styles.axis} />
          {answers.map((answer, index) => (
            <View key={index} style={[styles.dot, at(answer)]} />
          ))}
          <View style={[styles.mark, at(authorArv)]} />
        </View>
        <Row justify="space-between">
          <Text variant="note">{formatMoneyShort(from)}</Text>
          <Text variant="note">{formatMoneyShort(to)}</Text>
        </Row>
      </Column>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { height: 32, justifyContent: 'center', marginHorizontal: DOT / 2 },
  axis: { height: 1, backgroundColor: colors.outline },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: DOT / 2,
    opacity: 0.75,
    backgroundColor: colors.accent,
  },
  mark: { position: 'absolute', width: 2, height: 28, marginLeft: -1, backgroundColor: colors.ink },
}));
