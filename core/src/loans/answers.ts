import { z } from 'zod';
import { flipsCompletedSchema, phoneSchema, profileSchema } from '../accounts';
import { addDays, calendarDateSchema, type CalendarDate } from '../calendar';
import { holdMonthsSchema } from '../deals';
import { stateSchema } from '../geo';
import { costSchema, priceSchema } from '../money';
import { requiredText, textUpTo } from '../text';
import { creditBandSchema } from './product';

export const applicationKindSchema = z.enum(['full', 'pre_approval']);
export type ApplicationKind = z.infer<typeof applicationKindSchema>;
export const KIND_LABELS: Record<ApplicationKind, string> = { full: 'Loan application', pre_approval: 'Pre-approval' };

export const BORROWER_TYPE_LABELS = {
  individual: 'In my own name',
  llc: 'LLC',
  corporation: 'Corporation',
  partnership: 'Partnership',
  trust: 'Trust',
} as const;
export const EXIT_LABELS = {
  sell: 'Fix and sell',
  rent: 'Fix, rent and refinance',
  undecided: 'Not sure yet',
} as const;

const keysOf = <Key extends string>(labels: Record<Key, string>): Key[] => Object.keys(labels) as Key[];
const borrowerTypeSchema = z.enum(keysOf(BORROWER_TYPE_LABELS), 'Choose who will borrow.');
const exitSchema = z.enum(keysOf(EXIT_LABELS), 'Choose your plan.');

export const CONSENT_TEXT = 'This loan is for a business purpose, and neither I nor my family will live in the home.';
const MAX_DAYS_TO_CLOSING = 730;

const draftNumber = z.number().nullable();

/** A draft holds whatever has been typed so far. `answerErrors` has the rules for submitting it. */
export const answersSchema = z.object({
  name: textUpTo(100),
  phone: textUpTo(30),
  flipsCompleted: draftNumber,
  creditBand: creditBandSchema.nullable(),
  cashAvailable: draftNumber,
  borrowerType: borrowerTypeSchema.nullable(),
  entityName: textUpTo(120),
  entityState: stateSchema.nullable(),
  address: textUpTo(420),
  state: stateSchema.nullable(),
  purchasePrice: draftNumber,
  rehabTotal: draftNumber,
  arv: draftNumber,
  underContract: z.boolean(),
  closingDate: textUpTo(30).nullable(),
  exit: exitSchema.nullable(),
  holdMonths: draftNumber,
  /** Null means the product's maximum. */
  loanAmount: draftNumber,
  /** Null leaves the choice to the expert. */
  productId: textUpTo(64).nullable(),
  plan: textUpTo(2000),
  consent: z.boolean(),
});
export type Answers = z.infer<typeof answersSchema>;
export type AnswerName = keyof Answers;

export const BLANK_ANSWERS: Answers = {
  name: '',
  phone: '',
  flipsCompleted: null,
  creditBand: null,
  cashAvailable: null,
  borrowerType: null,
  entityName: '',
  entityState: null,
  address: '',
  state: null,
  purchasePrice: null,
  rehabTotal: null,
  arv: null,
  underContract: false,
  closingDate: null,
  exit: null,
  holdMonths: null,
  loanAmount: null,
  productId: null,
  plan: '',
  consent: false,
};

export const APPLICATION_STEPS = [
  { name: 'applicant', title: 'Applicant', fields: ['name', 'phone', 'flipsCompleted', 'creditBand', 'cashAvailable'] },
  { name: 'entity', title: 'Entity', fields: ['borrowerType', 'entityName', 'entityState'] },
  {
    name: 'property',
    title: 'Property',
    fields: ['address', 'state', 'purchasePrice', 'rehabTotal', 'arv', 'underContract', 'closingDate'],
  },
  { name: 'strategy', title: 'Strategy', fields: ['exit', 'holdMonths', 'loanAmount', 'productId', 'plan'] },
  { name: 'documents', title: 'Documents', fields: [] },
  { name: 'review', title: 'Review', fields: ['consent'] },
] as const satisfies readonly { name: string; title: string; fields: readonly AnswerName[] }[];
export type StepName = (typeof APPLICATION_STEPS)[number]['name'];

/** The index of the first step with something to put right, which for complete answers is the review. */
export function firstUnfinishedStep(errors: AnswerErrors): number {
  const index = APPLICATION_STEPS.findIndex(({ fields }) => fields.some((name: AnswerName) => errors[name]));
  return index < 0 ? APPLICATION_STEPS.length - 1 : index;
}

export function borrowsAsEntity({ borrowerType }: Pick<Answers, 'borrowerType'>): boolean {
  return borrowerType !== null && borrowerType !== 'individual';
}

function submissionRules(kind: ApplicationKind, answers: Answers, today: CalendarDate): z.ZodObject {
  const closingDate = z
    .string('Enter the closing date.')
    .pipe(calendarDateSchema)
    .refine((date) => date >= today, 'Choose today or a later date.')
    .refine((date) => date <= addDays(today, MAX_DAYS_TO_CLOSING), 'Choose a date within two years.');
  const shared = answersSchema.extend({
    name: profileSchema.shape.name,
    phone: phoneSchema,
    flipsCompleted: flipsCompletedSchema,
    creditBand: creditBandSchema,
    cashAvailable: costSchema,
    state: stateSchema,
    purchasePrice: priceSchema,
    rehabTotal: costSchema,
    arv: priceSchema,
    closingDate: closingDate.nullable(),
    holdMonths: holdMonthsSchema.nullable(),
    loanAmount: priceSchema.nullable(),
    consent: z.literal(true, 'Confirm this to submit.'),
  });
  if (kind === 'pre_approval') return shared;
  return shared.extend({
    borrowerType: borrowerTypeSchema,
    ...(borrowsAsEntity(answers) && {
      entityName: requiredText(120, "Enter the entity's legal name."),
      entityState: stateSchema,
    }),
    address: requiredText(420, "Enter the home's address."),
    closingDate,
    exit: exitSchema,
    holdMonths: holdMonthsSchema,
  });
}

export type AnswerErrors = Partial<Record<AnswerName, string>>;

/** What stands between these answers and submitting them: the first message for each field. */
export function answerErrors(kind: ApplicationKind, answers: Answers, today: CalendarDate): AnswerErrors {
  const errors: AnswerErrors = {};
  for (const { path, message } of submissionRules(kind, answers, today).safeParse(answers).error?.issues ?? [])
    errors[path[0] as AnswerName] ??= message;
  return errors;
}

/** `answerErrors` as a form takes it. */
export function submissionSchema(kind: ApplicationKind, today: CalendarDate): z.ZodType<Answers> {
  return z.custom<Answers>().superRefine((answers, context) => {
    for (const [name, message] of Object.entries(answerErrors(kind, answers, today)))
      context.addIssue({ code: 'custom', path: [name], message });
  });
}
