import { compArvOf, type Worksheet } from '@flipwright/core/deals';
import { useMemo } from 'react';

/** Sorts the comps only when they change, so a keystroke costs the same with any number of them. */
export function useCompArv({ subject, compSet, typedComps, excludedCompIds }: Worksheet): number | null {
  return useMemo(
    () => compArvOf({ subject, compSet, typedComps, excludedCompIds }),
    [subject, compSet, typedComps, excludedCompIds],
  );
}
