import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, makeStyles, space, Text } from '@/ui';

const ROOMY_FROM = 700;

/** What the product is for, over a ledger's double rule. A short screen keeps the room for the form. */
export function Masthead(): ReactNode {
  const styles = useStyles();
  if (useWindowDimensions().height < ROOMY_FROM) return <View style={styles.doubleRule} />;
  return (
    <Column gap="lg" style={styles.masthead}>
      <Text variant="figure" tone="accent" style={styles.promise}>Know the profit before you make the offer.</Text>
      <Text tone="inkMuted">Comps, after-repair value, leads and loans for people who fix and flip homes.</Text>
      <View style={styles.doubleRule} />
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  masthead: { paddingTop: space.lg },
  promise: { fontSize: 34, lineHeight: 40 },
  doubleRule: { height: 4, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.ink },
}));
