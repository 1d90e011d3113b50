import type { DealSummary } from '@flipwright/core/api/deals';
import { scoreComp, type Comp } from '@flipwright/core/comps';
import { analyzeWorksheet, dealLabel, usesSampleData, type Worksheet } from '@flipwright/core/deals';
import { milesBetween } from '@flipwright/core/geo';

/** Works out again all that follows from a comp's facts, whatever the caller said of it. */
function verifiedComp({ subject, compSet }: Worksheet, comp: Comp, isTyped: boolean): Comp {
  const { lat, lng } = subject;
  const distanceMi =
    isTyped || lat === null || lng === null || comp.lat === null || comp.lng === null
      ? comp.distanceMi
      : milesBetween({ lat, lng }, { lat: comp.lat, lng: comp.lng });
  const score = scoreComp(subject, { ...comp, distanceMi }, compSet.asOf);
  return { ...comp, distanceMi, pricePerSqft: comp.salePrice / comp.sqft, score, isTyped };
}

export function verifiedWorksheet(worksheet: Worksheet): Worksheet {
  const { compSet, typedComps } = worksheet;
  return {
    ...worksheet,
    compSet: { ...compSet, comps: compSet.comps.map((comp) => verifiedComp(worksheet, comp, false)) },
    typedComps: typedComps.map((comp) => verifiedComp(worksheet, comp, true)),
  };
}

export function totalsOf(worksheet: Worksheet): Omit<DealSummary, 'id' | 'version' | 'status' | 'updatedAt'> {
  const { subject, compSet, purchasePrice } = worksheet;
  const { arvComputed, arv, rehabTotal, result } = analyzeWorksheet(worksheet);
  return {
    propertyId: subject.propertyId,
    label: dealLabel(worksheet),
    isSample: usesSampleData(worksheet),
    datedAsOf: compSet.isDated ? compSet.asOf : null,
    purchasePrice,
    rehabTotal,
    arvComputed,
    arv,
    profit: result?.profit ?? null,
    roiPct: result?.roiPct ?? null,
  };
}
