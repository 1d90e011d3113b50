import type { Deal, DealSummary } from '@flipwright/core/api/deals';
import { formatDate } from '@flipwright/core/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, makeStyles, radius, Row, Section, space, Tappable, Text, toneOfAmount, useIsWide } from '@/ui';
import { openSavedDeal } from '../saved-deals';
import { compareWorksheets } from './measures';

/** On a phone the label sits above the figures, so that each deal keeps a readable column. */
function TableRow({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={[styles.row, isWide && styles.wideRow]}>
      {(label || isWide) && (
        <Text variant={isWide ? 'body' : 'note'} style={isWide && styles.wideLabel}>
          {label}
        </Text>
      )}
      <Row gap="none" align="stretch" grow={isWide}>
        {children}
      </Row>
    </View>
  );
}

const withoutCity = (label: string): string => label.replace(/, [^,]* [A-Z]{2}$/, '');

export function CompareHeader({ deals }: { deals: DealSummary[] }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <TableRow>
      {deals.map(({ id, label, isSample, datedAsOf }) => (
        <Tappable key={id} role="link" onPress={() => openSavedDeal(id)} style={[styles.cell, styles.headerCell]}>
          <Text variant={isWide ? 'label' : 'note'} tone="accent" align="right" numberOfLines={4}>
            {isWide ? label : withoutCity(label)}
          </Text>
          {isSample && (
            <Text variant="note" tone="caution" align="right">
              Sample data
            </Text>
          )}
          {datedAsOf && (
            <Text variant="note" tone="caution" align="right">
              as of {formatDate(datedAsOf)}
            </Text>
          )}
        </Tappable>
      ))}
    </TableRow>
  );
}

export function CompareTable({ deals }: { deals: Deal[] }): ReactNode {
  const styles = useStyles();
  const isNarrow = !useIsWide() && deals.length > 2;
  const worksheets = deals.map((deal) => deal.worksheet);
  return compareWorksheets(worksheets, isNarrow).map(({ title, measures }) => (
    <Section key={title} title={title} gap="none">
      {measures.map(({ label, cells, isProfit }) => (
        <TableRow key={label} label={label}>
          {cells.map(({ text, value, isBest }, index) => (
            <Column
              key={index}
              accessible
              role="group"
              aria-label={`${label}, ${deals[index]?.label}: ${text}${isBest ? ', best' : ''}`}
              style={[styles.cell, isBest && styles.best]}
            >
              <Text
                variant={isNarrow ? 'label' : 'body'}
                align="right"
                tone={isProfit ? toneOfAmount(value) : 'ink'}
                style={isBest && styles.bold}
              >
                {text}
              </Text>
            </Column>
          ))}
        </TableRow>
      ))}
    </Section>
  ));
}

const useStyles = makeStyles((colors) => ({
  row: { paddingVertical: space.xs, borderBottomWidth: 1, borderBottomColor: colors.rule },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  wideLabel: { width: 230 },
  cell: { flex: 1, minWidth: 0, padding: space.xs, borderRadius: radius.control },
  headerCell: { justifyContent: 'flex-end' },
  best: { backgroundColor: colors.accentWash },
  bold: { fontWeight: '700' },
}));
