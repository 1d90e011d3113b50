import { arvFromComps, rankComps, type RankedComp } from '@flipwright/core/comps';
import { allComps, arvsIfToggled, profitChange } from '@flipwright/core/deals';
import type { QuickResale } from '@flipwright/core/valuation';
import { useMemo } from 'react';
import { useResales } from '@/features/valuation/resales';
import { useWorksheet } from '../store';

export interface ListedComp extends RankedComp {
  /** What including or excluding this comp alone would do to the profit. Null when the comps do not set the ARV. */
  profitIfToggled: number | null;
  resale: QuickResale | undefined;
}

/** From best to worst. It reads neither the price, the rehab nor the loan, so typing those redraws no comp. */
export function useComps(): ListedComp[] {
  const { compSet, typedComps, excludedCompIds, subject, arvOverride, assumptions } = useWorksheet();
  const isOverridden = arvOverride !== null;
  const resales = useResales(subject, compSet.comps);
  return useMemo(() => {
    const comps = rankComps(allComps({ compSet, typedComps }), excludedCompIds);
    const arv = isOverridden
      ? null
      : arvFromComps(
          comps.filter((comp) => comp.included),
          subject.sqft,
        );
    const toggled = arvsIfToggled(comps, excludedCompIds, subject.sqft);
    return comps.map((comp) => {
      const otherArv = toggled.get(comp.propertyId) ?? null;
      return {
        ...comp,
        resale: resales.get(comp.propertyId),
        profitIfToggled: arv === null || otherArv === null ? null : profitChange(arv, otherArv, assumptions.sellingPct),
      };
    });
  }, [compSet, typedComps, excludedCompIds, subject.sqft, isOverridden, assumptions.sellingPct, resales]);
}

export function compName({ address }: RankedComp): string {
  return address || 'Address not given';
}
