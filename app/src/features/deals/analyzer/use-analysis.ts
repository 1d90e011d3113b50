import { analyzeWorksheet, type Analysis, type Worksheet } from '@flipwright/core/deals';
import { useCompArv } from '@/features/valuation/use-comp-arv';

export function useAnalysis(worksheet: Worksheet): Analysis {
  return analyzeWorksheet(worksheet, useCompArv(worksheet));
}
