import { formatDate } from '@flipwright/core/calendar';
import { arvInUse, cashNeeded, usesSampleData, type Analysis } from '@flipwright/core/deals';
import { formatMoney, formatPercent, NO_FIGURE } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { useCompArv } from '@/features/valuation/use-comp-arv';
import { useRangeBelowArv } from '@/features/valuation/use-opinion';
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
  type Tone,
} from '@/ui';
import { useWorksheet } from './store';
import { useAnalysis } from './use-analysis';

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

function noteOn({ arv, flip, result }: Analysis): { text: string; tone?: Tone } {
  if (arv === null) return { text: 'Select at least one comp.', tone: 'caution' };
  if (!flip || !result) return { text: 'Enter a purchase price.' };
  if (result.rehab === 0) return { text: 'No rehab is counted.', tone: 'caution' };
  if (flip.financing.loanAmount === 0) return { text: `Total costs ${formatMoney(result.totalCosts)}` };
  if (result.financing.interest === 0) return { text: 'No loan interest is counted.', tone: 'caution' };
  const cash = cashNeeded(flip, result);
  return { text: `${formatPercent(cash.returnPct)} on all ${formatMoney(cash.total)} of cash needed` };
}

function Note(): ReactNode {
  const { text, tone } = noteOn(useAnalysis(useWorksheet()));
  return (
    <Text variant="note" tone={tone}>
      {text}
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
  const arv = arvInUse(worksheet, compArv);
  const isHigh = useRangeBelowArv(worksheet) !== null;
  const { isDated, asOf } = worksheet.compSet;

  return (
    <Column gap="xs" style={styles.bar}>
      <Row
        justify={isWide || isCramped ? 'flex-start' : 'space-between'}
        align="flex-start"
        wrap
        style={{ columnGap: isWide ? 64 : isCramped ? space.xl : space.sm, rowGap: 0 }}
      >
        <Returns />
        <Figure
          testID="arv"
          label={isHigh ? 'ARV looks high' : worksheet.arvOverride === null ? 'ARV' : 'Your ARV'}
          tone={isHigh ? 'caution' : undefined}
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
