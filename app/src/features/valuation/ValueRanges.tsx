import { formatMoney } from '@flipwright/core/money';
import { rangeLabel, type HomeValues, type ValueRange } from '@flipwright/core/valuation';
import { memo, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Column, makeStyles, Row, Text } from '@/ui';

const TRACK_HEIGHT = 14;
const MARGIN_SHARE = 0.04;

type Scale = (dollars: number) => number;
const percent = (share: number): DimensionValue => `${100 * share}%`;

function scaleOver(amounts: number[]): Scale {
  const [least, most] = [Math.min(...amounts), Math.max(...amounts)];
  return (dollars) => MARGIN_SHARE + ((1 - 2 * MARGIN_SHARE) * (dollars - least)) / (most - least || 1);
}

interface ValueRowProps {
  label: string;
  value: number;
  range?: ValueRange;
  scale: Scale;
  isMain?: boolean;
  testID: string;
}

function ValueRow({ label, value, range, scale, isMain, testID }: ValueRowProps): ReactNode {
  const styles = useStyles();
  const span = range && { left: percent(scale(range.low)), right: percent(1 - scale(range.high)) };
  return (
    <Column gap="xs">
      <Row justify="space-between" wrap>
        <Column gap="none">
          <Text variant={isMain ? 'strong' : 'body'}>{label}</Text>
          {range && <Text variant="note">{rangeLabel(range)}</Text>}
        </Column>
        <Text variant={isMain ? 'figure' : 'body'} align="right" testID={testID}>
          {formatMoney(value)}
        </Text>
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={styles.axis} />
        {span && <View style={[styles.span, isMain && styles.mainSpan, span]} />}
        <View style={[styles.mark, isMain && styles.mainMark, { left: percent(scale(value)) }]} />
      </View>
    </Column>
  );
}

/** The two values with their ranges, and the comp ARV, on one scale. */
export const ValueRanges = memo(function ValueRanges({
  asIs,
  renovated,
  compArv,
}: HomeValues & { compArv?: number | null }): ReactNode {
  const scale = scaleOver([asIs.low, asIs.high, renovated.low, renovated.high, compArv ?? asIs.value]);
  return (
    <Column>
      <ValueRow
        isMain
        label="Renovated"
        value={renovated.value}
        range={renovated}
        scale={scale}
        testID="renovated-value"
      />
      <ValueRow label="As-is" value={asIs.value} range={asIs} scale={scale} testID="as-is-value" />
      {compArv ? <ValueRow label="Comp ARV" value={compArv} scale={scale} testID="compared-arv" /> : null}
    </Column>
  );
});

const useStyles = makeStyles((colors) => ({
  track: { height: TRACK_HEIGHT, justifyContent: 'center' },
  axis: { height: 1, backgroundColor: colors.rule },
  span: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.wash,
  },
  mainSpan: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  mark: { position: 'absolute', top: 0, bottom: 0, width: 3, marginLeft: -1.5, backgroundColor: colors.ink },
  mainMark: { backgroundColor: colors.accent },
}));
