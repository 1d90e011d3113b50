import { actualsSchema, NO_ACTUALS, outcomeRows, type Actuals, type Flip } from '@flipwright/core/deals';
import type { ReactNode } from 'react';
import { Column, makeStyles, Row, space, Text, WideTable } from '@/ui';

export function Outcome({ flip, actuals }: { flip: Flip; actuals: Actuals }): ReactNode {
  const styles = useStyles();
  const rows = outcomeRows(flip, actualsSchema.safeParse(actuals).data ?? NO_ACTUALS);
  return (
    <WideTable width={288}>
      <Column role="table" aria-label="Forecast and actual figures" gap="none">
        <Row role="row" gap="xs" style={styles.row}>
          {['Figure', 'Forecast', 'Actual', 'Difference'].map((title, index) => (
            <Text
              key={title}
              role="columnheader"
              variant="note"
              align={index === 0 ? 'left' : 'right'}
              style={index === 0 ? styles.label : styles.cell}
            >
              {title}
            </Text>
          ))}
        </Row>
        {rows.map(({ label, forecast, actual, difference }) => (
          <Row key={label} role="row" gap="xs" style={styles.row}>
            <Text role="rowheader" variant="label" style={styles.label}>
              {label}
            </Text>
            {[forecast, actual, difference].map((text, index) => (
              <Text
                key={index}
                role="cell"
                variant="label"
                align="right"
                tone={index === 1 ? 'ink' : 'inkMuted'}
                style={styles.cell}
              >
                {text}
              </Text>
            ))}
          </Row>
        ))}
      </Column>
    </WideTable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: colors.rule },
  label: { flex: 0.9 },
  cell: { flex: 1 },
}));
