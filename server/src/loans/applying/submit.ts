import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/loans';
import { DAY_MS } from '@flipwright/core/calendar';
import { usesSampleData, type Worksheet } from '@flipwright/core/deals';
import {
  answerErrors,
  borrowsAsEntity,
  checkProduct,
  CONSENT_TEXT,
  homeOfDeal,
  scenarioSchema,
  summarizeValuation,
  type Answers,
  type Application,
  type LoanValuation,
} from '@flipwright/core/loans';
import { findDeal, readDealSummary } from '../../deals/read';
import type { Transaction } from '../../infra/database/database';
import { AppError, invalidField } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { spend, type RateLimit } from '../../infra/throttle';
import { asOwner } from '../access';
import { assignNew } from '../review/assign';
import { answerColumns } from './drafts';
import { requestEstimate } from './estimate-job';
import { gatherEvidence } from './evidence';
import { receiptNotice, tell } from '../mail';
import { findProduct } from '../products/catalog';
import { readApplication } from '../read';
import { recordMove } from '../record';
import { applicationSnapshots, type ApplicationRow } from '../schema';
import { indexWords, searchTextOf } from '../review/search';

const SUBMIT_LIMIT: RateLimit = { name: 'submit-application', max: 50, windowMs: DAY_MS };

function finalAnswers({ clock }: UserContext, { kind }: ApplicationRow, answers: Answers): Answers {
  const errors = Object.entries(answerErrors(kind, answers, clock.today()));
  if (errors.length > 0) {
    const fields = Object.fromEntries(errors.map(([name, message]) => [`answers.${name}`, message]));
    throw new AppError('invalid_input', 'Some answers are missing or need a change.', { fields });
  }
  return borrowsAsEntity(answers) ? answers : { ...answers, entityName: '', entityState: null };
}

/** A product that the answers do not qualify for may still be chosen: finding a fit is the expert's work. */
async function priceChoice(tx: Transaction, answers: Answers, buyClosingPct: number): Promise<Application['pricing']> {
  if (answers.productId === null) return null;
  const product = await findProduct(tx, answers.productId);
  if (!product?.active) throw invalidField('answers.productId', 'That loan is no longer offered. Choose another.');
  const scenario = scenarioSchema.parse({ ...answers, buyClosingPct });
  return { product, eligibility: checkProduct(product, scenario) };
}

interface CheckedDeal {
  id: string;
  version: number;
  worksheet: Worksheet;
  valuation: LoanValuation;
}

/** Done before the transaction, as it searches the records twice. */
async function checkDeal(context: UserContext, { status, dealId }: ApplicationRow): Promise<CheckedDeal | undefined> {
  const deal = status === 'draft' && dealId !== null && (await findDeal(context.db.read, context.user.id, dealId));
  if (!deal) return undefined;
  const evidence = await gatherEvidence(context, deal.worksheet);
  return { ...deal, valuation: summarizeValuation(deal.worksheet, evidence, { estimate: null, reason: 'fitting' }) };
}

async function submitDraft(
  context: UserContext,
  tx: Transaction,
  draft: ApplicationRow,
  given: Partial<Answers>,
  checked: CheckedDeal | undefined,
): Promise<ApplicationRow> {
  const { user, clock } = context;
  if (checked && (await readDealSummary(tx, user.id, checked.id)).version !== checked.version)
    throw new AppError('conflict', 'The deal has just changed. Check the application and submit it again.');
  const deal = checked?.worksheet;
  const answers = finalAnswers(context, draft, { ...draft.answers, ...given, ...(deal && homeOfDeal(deal)) });
  const { buyClosingPct } = deal?.assumptions ?? draft;
  const pricing = await priceChoice(tx, answers, buyClosingPct);
  await spend(context, tx, SUBMIT_LIMIT, user.id);
  const submitted = await recordMove(context, tx, draft, {
    ...answerColumns(answers),
    searchText: searchTextOf({ reference: draft.reference, answers }),
    status: 'submitted',
    actorId: user.id,
    loanAmount: answers.loanAmount ?? pricing?.eligibility.maxLoan ?? null,
    isSampleHome: deal ? usesSampleData(deal) : draft.isSampleHome,
    isSampleProduct: pricing?.product.isSample ?? false,
    buyClosingPct,
    pricing,
    consent: { text: CONSENT_TEXT, at: clock.now() },
    submittedAt: clock.now(),
  });
  if (checked) {
    const { worksheet, valuation } = checked;
    await tx.insert(applicationSnapshots).values({ applicationId: draft.id, worksheet, valuation });
    await requestEstimate(context, tx, draft.id);
  }
  await indexWords(tx, submitted);
  const assigned = await assignNew(context, tx, submitted);
  await tell(context, tx, assigned, 'borrower', receiptNotice(assigned));
  return assigned;
}

export async function submitApplication(
  context: UserContext,
  { id, answers }: ParsedInputOf<typeof api.submitApplication>,
): Promise<Application> {
  const checked = await checkDeal(context, await asOwner(context.db.read, context.user, id));
  return context.db.transaction(async (tx) => {
    const row = await asOwner(tx, context.user, id);
    const submitted = row.status === 'draft' ? await submitDraft(context, tx, row, answers, checked) : row;
    return readApplication(context, tx, submitted, 'borrower');
  });
}
