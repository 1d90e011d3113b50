import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { compSchema, rankComps, type Comp } from '../comps';
import { allComps, analyzeWorksheet, factsLine, usesSampleData, type Worksheet } from '../deals';
import { formatNumber } from '../money';
import { groupBy, subjectSchema } from '../properties';
import { opinionSchema, type Opinion } from '../valuation';

export const VALUATION_RIGHT =
  'You have the right to a copy of every valuation of the home that is used for this application, at no cost, even if the loan does not close.';

/** Of each group: included and excluded. */
const MAX_LISTED_COMPS = 100;

/** The value evidence of the deal, frozen when the application is submitted. */
export const loanValuationSchema = z.object({
  subject: subjectSchema,
  asOf: calendarDateSchema,
  isDated: z.boolean(),
  isSample: z.boolean(),
  /** From the comps that the borrower kept, typed ones included. */
  arvComputed: z.int().nullable(),
  /** The home as the shared records have it. Null when they do not. */
  recordedHome: subjectSchema.nullable(),
  /** From the shared records and the default filters, so no choice or file of the borrower's affects it. */
  arvOnRecord: z.int().nullable(),
  includedCount: z.int(),
  excludedCount: z.int(),
  typedCount: z.int(),
  /** Included comps that were not typed in, yet are in no shared record. */
  unrecordedCount: z.int(),
  /** Best first, up to MAX_LISTED_COMPS included and as many excluded. */
  comps: z.array(compSchema.extend({ included: z.boolean(), isBest: z.boolean(), isOnRecord: z.boolean() })),
  /** The independent estimate, from shared data alone: nothing that the borrower chose or imported affects it. */
  opinion: opinionSchema.nullable(),
});
export type LoanValuation = z.infer<typeof loanValuationSchema>;

/** What the server itself finds in the shared records. A worksheet holds only what the borrower's device sent. */
export interface RecordEvidence extends Pick<LoanValuation, 'recordedHome' | 'arvOnRecord'> {
  /** Found with the borrower's filters and date. */
  comps: Comp[];
}

type CheckedComp = LoanValuation['comps'][number];

const saleKey = ({ saleDate, salePrice, sqft }: Comp): string => `${saleDate} ${salePrice} ${sqft}`;

/** Best first. A recorded sale vouches for one comp only, which is then shown as it is on record. */
function checkComps(worksheet: Worksheet, recorded: readonly Comp[]): CheckedComp[] {
  const unclaimed = groupBy(recorded, saleKey);
  return rankComps(allComps(worksheet), worksheet.excludedCompIds).map((comp) => {
    const record = comp.isTyped ? undefined : unclaimed.get(saleKey(comp))?.shift();
    return { ...comp, ...record, propertyId: comp.propertyId, isOnRecord: record !== undefined };
  });
}

export function summarizeValuation(worksheet: Worksheet, evidence: RecordEvidence, opinion: Opinion): LoanValuation {
  const { subject, compSet, typedComps } = worksheet;
  const checked = checkComps(worksheet, evidence.comps);
  const included = checked.filter((comp) => comp.included);
  const excluded = checked.filter((comp) => !comp.included);
  return {
    subject,
    asOf: compSet.asOf,
    isDated: compSet.isDated,
    isSample: usesSampleData(worksheet),
    arvComputed: analyzeWorksheet(worksheet).arvComputed,
    recordedHome: evidence.recordedHome,
    arvOnRecord: evidence.arvOnRecord,
    includedCount: included.length,
    excludedCount: excluded.length,
    typedCount: typedComps.length,
    unrecordedCount: included.filter((comp) => !comp.isTyped && !comp.isOnRecord).length,
    comps: [...included.slice(0, MAX_LISTED_COMPS), ...excluded.slice(0, MAX_LISTED_COMPS)],
    opinion,
  };
}

/** Where the deal departs from the shared records. */
export function recordCautions({ subject, recordedHome, unrecordedCount }: LoanValuation): string[] {
  const differs =
    recordedHome &&
    (['homeType', 'beds', 'baths', 'sqft'] as const).some((fact) => subject[fact] !== recordedHome[fact]);
  return [
    !recordedHome && 'The shared records do not give this home’s facts. They are the borrower’s own.',
    differs && `The deal’s facts differ from the record: ${factsLine(recordedHome)}.`,
    unrecordedCount > 0 &&
      `The shared records do not confirm ${formatNumber(unrecordedCount)} of the comps used, which may come from the borrower’s own files.`,
  ].filter((caution) => typeof caution === 'string');
}
