import { formatDate } from '@flipwright/core/calendar';
import { formatMoney, formatSignedMoney } from '@flipwright/core/money';
import { sizeLine } from '@flipwright/core/properties';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { FlipMark } from '@/features/valuation/resales';
import { Badge, Checkbox, makeStyles, Row, space, Tappable, Text } from '@/ui';
import { useAnalyzer } from '../store';
import { CompDetail } from './CompDetail';
import { compName, type ListedComp } from './use-comps';

function Line({ left, right, children }: { left: string; right?: string; children?: ReactNode }): ReactNode {
  return (
    <Row wrap style={{ rowGap: 0, columnGap: 6 }}>
      <Text variant="note">{left}</Text>
      {children}
      {right && (
        <Text variant="note" style={{ marginLeft: 'auto' }}>
          {right}
        </Text>
      )}
    </Row>
  );
}

function toggleEffect({ included, profitIfToggled }: ListedComp): string | undefined {
  return profitIfToggled === null
    ? undefined
    : `${formatSignedMoney(profitIfToggled)} if ${included ? 'excluded' : 'included'}`;
}

export const CompRow = memo(function CompRow({
  comp,
  isSelected,
}: {
  comp: ListedComp;
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  const { worksheet, change, update } = useAnalyzer();
  const { propertyId, included } = comp;
  const setIncluded = (include: boolean): void => {
    const others = worksheet.excludedCompIds.filter((id) => id !== propertyId);
    change({ excludedCompIds: include ? others : [...others, propertyId] });
  };
  const tone = included ? 'ink' : 'inkMuted';

  return (
    <View testID="comp" style={[styles.row, isSelected && styles.selected]}>
      <Row gap="none" align="flex-start">
        <Checkbox label={`Include ${compName(comp)}`} hidesLabel value={included} onChange={setIncluded} />
        <Tappable
          aria-expanded={isSelected}
          onPress={() => update({ selectedCompId: isSelected ? null : propertyId })}
          style={styles.body}
        >
          <Row justify="space-between" align="flex-start" wrap style={{ rowGap: 0 }}>
            <Text tone={tone} style={[styles.name, !included && styles.struck]}>
              {compName(comp)}
            </Text>
            <Text variant="strong" tone={tone} style={styles.price}>
              {formatMoney(comp.salePrice)}
            </Text>
          </Row>
          <Line left={sizeLine(comp)} right={`${formatMoney(comp.pricePerSqft)}/sqft`}>
            {comp.isBest && <Badge label="Best" mood="accent" />}
            {comp.isTyped && <Badge label="Typed" />}
          </Line>
          <Line left={`${comp.distanceMi.toFixed(2)} mi · ${formatDate(comp.saleDate)}`} right={toggleEffect(comp)} />
          {comp.resale && <FlipMark resale={comp.resale} />}
        </Tappable>
      </Row>
      {isSelected && <CompDetail comp={comp} />}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  selected: { backgroundColor: colors.accentWash },
  body: { flex: 1, paddingVertical: 11, paddingRight: space.xs },
  name: { flexGrow: 1, flexBasis: 100 },
  price: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
}));
