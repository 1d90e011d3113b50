import type { DealSummary } from '@flipwright/core/api/deals';
import { scoreComp, type Comp } from '@flipwright/core/comps';
import { analyzeWorksheet, dealLabel, usesSampleData, type Worksheet } from '@flipwright/core/deals';
import { hasPoint, milesBetween } from '@flipwright/core/geo';
import { isSampleId } from '@flipwright/core/properties';
import { invalidField } from '../infra/errors';

/** Far above any sale on record, and low enough that an ARV made from it is still an exact integer. */
const MAX_COMP_PRICE = 10_000_000_000;

/** Works out again all that follows from a comp's facts, whatever the caller said of it. */
function verifiedComp({ subject, compSet }: Worksheet, comp: Comp, isTyped: boolean): Comp {
  if (comp.salePrice > MAX_COMP_PRICE) throw invalidField('worksheet', "A comp's sale price is too large to be real.");
  const distanceMi = !isTyped && hasPoint(subject) && hasPoint(comp) ? milesBetween(subject, comp) : comp.distanceMi;
  const score = scoreComp(subject, { ...comp, distanceMi }, compSet.asOf);
  return { ...comp, distanceMi, pricePerSqft: comp.salePrice / comp.sqft, score, isTyped };
}

export function verifiedWorksheet(worksheet: Worksheet): Worksheet {
  const { subject, compSet, typedComps } = worksheet;
  const comps = compSet.comps.map((comp) => verifiedComp(worksheet, comp, false));
  // A caller cannot take the mark off invented records.
  const isSampleHome = subject.isSample || isSampleId(subject.propertyId ?? '');
  const isSample = compSet.isSample || comps.some((comp) => isSampleId(comp.propertyId));
  return {
    ...worksheet,
    subject: { ...subject, isSample: isSampleHome },
    compSet: { ...compSet, isSample, comps },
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
