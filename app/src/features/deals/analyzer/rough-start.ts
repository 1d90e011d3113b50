import { analyzeWorksheet, roughRehab, seventyPercentOffer, type Worksheet } from '@flipwright/core/deals';

/** A price by the 70% rule, and a rough rehab unless one is entered. Null when the rule leaves no price. */
export function roughStart(worksheet: Worksheet): Partial<Worksheet> | null {
  const { rehab: entered, subject } = worksheet;
  const rehab = entered.mode === 'total' && entered.total === 0 ? { ...entered, total: roughRehab(subject) } : entered;
  const { arv, rehabTotal } = analyzeWorksheet({ ...worksheet, rehab });
  const purchasePrice = arv && seventyPercentOffer({ arv, rehabTotal });
  return purchasePrice ? { purchasePrice, rehab } : null;
}
