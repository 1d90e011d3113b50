import type { Flip, FlipResult, Worksheet } from '@flipwright/core/deals';
import { formatSignedMoney } from '@flipwright/core/money';

export interface ReportedDeal {
  worksheet: Worksheet;
  flip: Flip;
  result: FlipResult;
  arvComputed: number | null;
}

export function profitCell(profit: number): { text: string; color: 'gain' | 'loss' } {
  return { text: formatSignedMoney(profit), color: profit < 0 ? 'loss' : 'gain' };
}
