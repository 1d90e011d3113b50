import { arvFromComps, medianPricePerSqft } from '@flipwright/core/comps';
import { formatCount, formatMoney, formatNumber, formatPercent } from '@flipwright/core/money';
import { groupBy } from '@flipwright/core/properties';
import type { ReactNode } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { Column, Row, Text, useTheme } from '@/ui';
import { useWorksheet } from '../store';
import type { ListedComp } from './use-comps';

const HEIGHT = 28;
/** Comps at nearly one price share a darker dot, so any number of them is cheap to draw. */
const STEPS = 46;
const WORRYING_GAP_PCT = 10;

/** The median takes in every street within the filters, and the nearest may sell for much less. */
function BestAlone({ included, sqft, arv }: { included: ListedComp[]; sqft: number; arv: number }): ReactNode {
  const best = included.filter((comp) => comp.isBest);
  const bestArv = arvFromComps(best, sqft);
  if (bestArv === null || best.length === included.length) return null;
  const gapPct = (100 * (bestArv - arv)) / arv;
  const gap =
    Math.abs(gapPct) < 1 ? 'about the same' : `${formatPercent(Math.abs(gapPct), 0)} ${gapPct < 0 ? 'less' : 'more'}`;
  return (
    <Text variant="note" tone={gapPct <= -WORRYING_GAP_PCT ? 'caution' : undefined}>
      {`The ${best.length} best alone give ${formatMoney(bestArv)}, ${gap}.`}
    </Text>
  );
}

/** The comps' prices per square foot on one line, and the ARV that their median gives. */
export function PriceStrip({ comps }: { comps: ListedComp[] }): ReactNode {
  const { colors } = useTheme();
  const { sqft } = useWorksheet().subject;
  const included = comps.filter((comp) => comp.included);
  const [median, arv] = [medianPricePerSqft(included), arvFromComps(included, sqft)];
  if (median === null || arv === null) return null;
  const prices = Float64Array.from(included, (comp) => comp.pricePerSqft).sort();
  const [low = 0, high = 0] = [prices[0], prices.at(-1)];
  const place = (price: number): string =>
    `${high === low ? 50 : 4 + (92 / STEPS) * Math.round((STEPS * (price - low)) / (high - low))}%`;
  const dots = groupBy(included, (comp) => place(comp.pricePerSqft));
  const middle = HEIGHT / 2;

  return (
    <Column gap="xs">
      <Text variant="label">{`Median of ${formatCount(included.length, 'comp')}: $${median.toFixed(2)} × ${formatNumber(sqft)} sqft ≈ ${formatMoney(arv)}`}</Text>
      <Row aria-hidden>
        <Text variant="note">{formatMoney(low)}</Text>
        <Column grow>
          <Svg width="100%" height={HEIGHT}>
            <Line x1="0" x2="100%" y1={middle} y2={middle} stroke={colors.rule} />
            {[...dots].map(([x, { length }]) => (
              <Circle key={x} cx={x} cy={middle} r={3.5} fill={colors.outline} fillOpacity={1 - 0.55 ** length} />
            ))}
            {included
              .filter((comp) => comp.isBest)
              .map(({ propertyId, pricePerSqft }) => (
                <Circle key={propertyId} cx={place(pricePerSqft)} cy={middle} r={5} fill={colors.accent} />
              ))}
            <Line x1={place(median)} x2={place(median)} y1={0} y2={HEIGHT} stroke={colors.ink} strokeWidth={2} />
          </Svg>
        </Column>
        <Text variant="note">{formatMoney(high)}/sqft</Text>
      </Row>
      <BestAlone included={included} sqft={sqft} arv={arv} />
    </Column>
  );
}
