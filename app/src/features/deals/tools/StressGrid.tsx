import { changeLabel, GRID_REHAB_OVERRUNS, type StressTest } from '@flipwright/core/deals';
import { formatMoneyShort, formatSignedMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, makeStyles, Row, space, Text, toneOfAmount, WideTable } from '@/ui';

export function StressGrid({ grid }: { grid: StressTest['grid'] }): ReactNode {
  const styles = useStyles();
  return (
    <WideTable width={288}>
      <Column role="table" aria-label="Profit by sale price and rehab overrun" style={styles.table}>
        <Row role="row" align="flex-end" style={styles.table}>
          <Text role="columnheader" variant="note" style={styles.price}>
            Sells for
          </Text>
          {GRID_REHAB_OVERRUNS.map((percent) => (
            <Text key={percent} role="columnheader" variant="note" align="center" style={styles.column}>
              {`Rehab\n${percent === 0 ? 'on plan' : changeLabel(percent)}`}
            </Text>
          ))}
        </Row>
        {grid.map(({ arv, arvChangePct, profits }) => (
          <Row key={arvChangePct} role="row" align="stretch" style={styles.table}>
            <View role="rowheader" style={styles.price}>
              <Text variant="label">{formatMoneyShort(arv)}</Text>
              <Text variant="note">{arvChangePct === 0 ? 'ARV' : changeLabel(arvChangePct)}</Text>
            </View>
            {profits.map((profit, index) => (
              <View
                key={index}
                role="cell"
                aria-label={formatSignedMoney(profit)}
                style={[
                  styles.column,
                  styles.cell,
                  profit < 0 && styles.loss,
                  arvChangePct === 0 && index === 0 && styles.planned,
                ]}
              >
                <Text
                  variant="label"
                  align="center"
                  tone={toneOfAmount(profit)}
                >{`${profit > 0 ? '+' : ''}${formatMoneyShort(profit)}`}</Text>
              </View>
            ))}
          </Row>
        ))}
      </Column>
    </WideTable>
  );
}

const useStyles = makeStyles((colors) => ({
  table: { gap: 2 },
  price: { flex: 0.9 },
  column: { flex: 1 },
  cell: { justifyContent: 'center', paddingVertical: space.sm, backgroundColor: colors.gainWash },
  loss: { backgroundColor: colors.lossWash },
  planned: { outlineWidth: 1.5, outlineStyle: 'solid', outlineColor: colors.ink },
}));
