import { formatMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { useRangeBelowArv } from '@/features/valuation/use-opinion';
import { Notice } from '@/ui';
import type { WorksheetProps } from './worksheet-props';

/** For wherever a price is chosen: the second opinion itself is a long way down the page. */
export function HighArvNotice({ worksheet, onChange }: WorksheetProps): ReactNode {
  const renovated = useRangeBelowArv(worksheet);
  if (!renovated) return null;
  const value = formatMoney(renovated.value);
  return (
    <Notice
      mood="caution"
      message={`This ARV looks high. The second opinion values the renovated home at ${value}, and its range ends at ${formatMoney(renovated.high)}.`}
      actions={[{ label: `Use ${value} as ARV`, onPress: () => onChange({ arvOverride: renovated.value }) }]}
    />
  );
}
