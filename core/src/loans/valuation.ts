import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { arvFromComps, compSchema, rankComps } from '../comps';
import { allComps, analyzeWorksheet, type Worksheet } from '../deals';
import { subjectSchema } from '../properties';
import { opinionSchema, type Opinion } from '../valuation';

export const VALUATION_RIGHT =
  'You have the right to a copy of every valuation of the home that is used for this application, at no cost, even if the loan does not close.';

/** Of each group: included and excluded. */
export const MAX_LISTED_COMPS = 100;

/** The value evidence of the deal, frozen when the application is submitted. */
export const loanValuationSchema = z.object({
  subject: subjectSchema,
  asOf: calendarDateSchema,
  isDated: z.boolean(),
  isSample: z.boolean(),
  /** From the comps that the borrower kept, typed ones included. */
  arvComputed: z.int().nullable(),
  /** From every recorded comp that the borrower's filters found: none excluded, none typed. */
  arvUnedited: z.int().nullable(),
  includedCount: z.int(),
  excludedCount: z.int(),
  typedCount: z.int(),
  /** Best first, up to MAX_LISTED_COMPS included and as many excluded. */
  comps: z.array(compSchema.extend({ included: z.boolean(), isBest: z.boolean() })),
  /** The independent estimate, from shared data alone: nothing that the borrower chose or imported affects it. */
  opinion: opinionSchema.nullable(),
});
export type LoanValuation = z.infer<typeof loanValuationSchema>;

export function restsOnSample({ subject, compSet }: Worksheet): boolean {
  return subject.isSample || compSet.isSample;
}

export function summarizeValuation(worksheet: Worksheet, opinion: Opinion | null): LoanValuation {
  const { subject, compSet, typedComps } = worksheet;
  const ranked = rankComps(allComps(worksheet), worksheet.excludedCompIds);
  const included = ranked.filter((comp) => comp.included);
  const excluded = ranked.filter((comp) => !comp.included);
  return {
    subject,
    asOf: compSet.asOf,
    isDated: compSet.isDated,
    isSample: restsOnSample(worksheet),
    arvComputed: analyzeWorksheet(worksheet).arvComputed,
    arvUnedited: arvFromComps(compSet.comps, subject.sqft),
    includedCount: included.length,
    excludedCount: excluded.length,
    typedCount: typedComps.length,
    comps: [...included.slice(0, MAX_LISTED_COMPS), ...excluded.slice(0, MAX_LISTED_COMPS)],
    opinion,
  };
}
