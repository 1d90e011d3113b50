import { calculateFlip, costLines, DEFAULT_ASSUMPTIONS, NO_FINANCING, type Flip } from '@flipwright/core/deals';
import { formatMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, LedgerRow, makeStyles, Section, space, Text, useIsWide, useTextScale } from '@/ui';

const ROOMY_FROM = 700;
const EXAMPLE: Flip = {
  arv: 385_000,
  purchasePrice: 238_000,
  rehabTotal: 46_000,
  holdMonths: 5,
  financing: NO_FINANCING,
  assumptions: DEFAULT_ASSUMPTIONS,
};

function ExampleLedger(): ReactNode {
  const result = calculateFlip(EXAMPLE);
  return (
    <Section title="An example" gap="none">
      <LedgerRow label="After-repair value" value={formatMoney(result.arv)} />
      {costLines(EXAMPLE, result).map(({ label, amount }) => (
        <LedgerRow key={label} label={label} value={formatMoney(-amount)} />
      ))}
      <LedgerRow isTotal label="Profit" tone="gain" value={formatMoney(result.profit)} />
    </Section>
  );
}

/** What the product is for. A short screen keeps its room for the form. */
export function Masthead(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const textScale = useTextScale();
  if (useWindowDimensions().height / textScale < ROOMY_FROM && !isWide) return null;
  return (
    <Column gap="lg">
      <Text variant="display" tone="accent" style={styles.promise}>
        Know the profit before you offer.
      </Text>
      <Text tone="inkMuted">Comps, after-repair value, leads and loans for people who fix and flip homes.</Text>
      {isWide ? <ExampleLedger /> : <View style={styles.doubleRule} />}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  promise: { maxWidth: 320 },
  doubleRule: { height: 4, marginTop: space.xs, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.ink },
}));
