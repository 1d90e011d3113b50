import { formatDate } from '@flipwright/core/calendar';
import { cashNeeded, usesSampleData, type Analysis } from '@flipwright/core/deals';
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
import { useAnalysis, useCompArv } from '../use-analysis';
import { useWorksheet } from './store';

const NO_FIGURE = '—';

function Returns(): ReactNode {
  const { result } = useAnalysis(useWorksheet());
  return (
    <>
      <Figure
        testID="profit"
        label={result && result.profit < 0 ? 'Loss' : 'Profit'}
        value={result ? formatMoney(result.profit) : NO_FIGURE}
        tone={toneOfAmount(result?.profit ?? null)}
      />
      <Figure testID="roi" label="ROI" value={result ? formatPercent(result.roiPct) : NO_FIGURE} />
    </>
  );
}

function noteOn({ arv, flip, result }: Analysis): string {
  if (arv === null) return 'Select at least one comp.';
  if (!flip || !result) return 'Enter a purchase price.';
  if (flip.financing.loanAmount === 0) return `Total costs ${formatMoney(result.totalCosts)}`;
  const cash = cashNeeded(flip, result);
  return `${formatPercent(cash.returnPct)} on all ${formatMoney(cash.total)} of cash needed`;
}

function Note(): ReactNode {
  const analysis = useAnalysis(useWorksheet());
  return (
    <Text variant="note" tone={analysis.arv === null ? 'caution' : undefined}>
      {noteOn(analysis)}
    </Text>
  );
}

/** Only `Returns` and `Note` read the price, so a keystroke redraws nothing else of the bar. */
export function ResultBar(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const worksheet = useWorksheet();
  const compArv = useCompArv(worksheet);
  const arv = worksheet.arvOverride ?? compArv;
  const { isDated, asOf } = worksheet.compSet;

  return (
    <Column gap="xs" style={styles.bar}>
      <Row
        justify={isWide ? 'flex-start' : 'space-between'}
        align="flex-start"
        wrap
        style={{ columnGap: isWide ? 64 : space.sm, rowGap: 0 }}
      >
        <Returns />
        <Figure
          testID="arv"
          label={worksheet.arvOverride === null ? 'ARV' : 'Your ARV'}
          align={isWide || isCramped ? 'left' : 'right'}
          value={arv === null ? NO_FIGURE : formatMoney(arv)}
        />
      </Row>
      <Row justify={isWide ? 'flex-start' : 'space-between'} wrap style={{ rowGap: space.xs }}>
        <Note />
        {usesSampleData(worksheet) && <SampleBadge />}
        {isDated && <Badge label={`As of ${formatDate(asOf)}`} mood="caution" />}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { paddingBottom: space.sm, borderBottomWidth: 2, borderBottomColor: colors.ink },
}));
