import { formatDate } from '@flipwright/core/calendar';
import { analyzeWorksheet, cashNeeded, usesSampleData } from '@flipwright/core/deals';
import { formatMoney, formatPercent } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import {
  Badge,
  Column,
  Figure,
  makeStyles,
  Row,
  SampleBadge,
  space,
  Text,
  toneOfAmount,
  useIsCramped,
  useIsWide,
} from '@/ui';
import { useWorksheet } from './store';

const NO_FIGURE = '—';

export function ResultBar(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const worksheet = useWorksheet();
  const { arv, flip, result } = analyzeWorksheet(worksheet);
  const { isDated, asOf } = worksheet.compSet;
  const cash = flip && result && flip.financing.loanAmount > 0 ? cashNeeded(flip, result) : null;
  const note =
    arv === null
      ? 'Select at least one comp.'
      : !result
        ? 'Enter a purchase price.'
        : cash
          ? `${formatPercent(cash.returnPct)} on all ${formatMoney(cash.total)} of cash needed`
          : `Total costs ${formatMoney(result.totalCosts)}`;

  return (
    <Column gap="xs" style={styles.bar}>
      <Row
        justify={isWide ? 'flex-start' : 'space-between'}
        align="flex-start"
        wrap
        style={{ columnGap: isWide ? 64 : space.sm, rowGap: 0 }}
      >
        <Figure
          testID="profit"
          label={result && result.profit < 0 ? 'Loss' : 'Profit'}
          value={result ? formatMoney(result.profit) : NO_FIGURE}
          tone={toneOfAmount(result?.profit ?? null)}
        />
        <Figure testID="roi" label="ROI" value={result ? formatPercent(result.roiPct) : NO_FIGURE} />
        <Figure
          testID="arv"
          label={worksheet.arvOverride === null ? 'ARV' : 'Your ARV'}
          align={isWide || isCramped ? 'left' : 'right'}
          value={arv === null ? NO_FIGURE : formatMoney(arv)}
        />
      </Row>
      <Row justify={isWide ? 'flex-start' : 'space-between'} wrap style={{ rowGap: space.xs }}>
        <Text variant="note" tone={arv === null ? 'caution' : undefined}>
          {note}
        </Text>
        {usesSampleData(worksheet) && <SampleBadge />}
        {isDated && <Badge label={`As of ${formatDate(asOf)}`} mood="caution" />}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { paddingBottom: space.sm, borderBottomWidth: 2, borderBottomColor: colors.ink },
}));
