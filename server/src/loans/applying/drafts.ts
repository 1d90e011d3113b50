import { randomInt } from 'node:crypto';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/loans';
import { calendarDateSchema } from '@flipwright/core/calendar';
import { usesSampleData } from '@flipwright/core/deals';
import { BLANK_ANSWERS, figuresOfDeal, homeOfDeal, type Answers, type Application } from '@flipwright/core/loans';
import { priceSchema } from '@flipwright/core/money';
import { and, eq } from 'drizzle-orm';
import { readDeal } from '../../deals/read';
import { AppError } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { asOwner, findApplication, ownDraft } from '../access';
import { eraseApplications } from '../erase';
import { readApplication } from '../read';
import { updateApplication } from '../record';
import { applications, NO_CLOSING_DATE, type ApplicationRow } from '../schema';

const MAX_DRAFTS = 25;

// No letters that look like digits, and no vowels to spell words with.
const REFERENCE_LETTERS = '23456789BCDFGHJKMNPQRTVWXY';
const newReference = (): string =>
  Array.from({ length: 8 }, () => REFERENCE_LETTERS[randomInt(REFERENCE_LETTERS.length)]).join('');

type AnswerColumns = Pick<ApplicationRow, 'answers' | 'borrowerName' | 'address' | 'loanAmount' | 'closingDate'>;

export function answerColumns(answers: Answers): AnswerColumns {
  return {
    answers,
    borrowerName: answers.name.trim(),
    address: answers.address.trim(),
    loanAmount: priceSchema.safeParse(answers.loanAmount).data ?? null,
    closingDate: calendarDateSchema.safeParse(answers.closingDate).data ?? NO_CLOSING_DATE,
  };
}

export function startApplication(
  context: UserContext,
  { id, kind, dealId, answers: given }: ParsedInputOf<typeof api.startApplication>,
): Promise<Application> {
  const { user, clock } = context;
  return context.db.transaction(async (tx) => {
    if (await findApplication(tx, id)) return readApplication(context, tx, await asOwner(tx, user, id), 'borrower');
    const isOwnDraft = and(eq(applications.userId, user.id), eq(applications.status, 'draft'));
    if ((await tx.$count(applications, isOwnDraft)) >= MAX_DRAFTS)
      throw new AppError('too_large', `You can keep ${MAX_DRAFTS} drafts. Submit or delete one to start another.`);
    const worksheet = dealId === null ? null : (await readDeal(tx, user.id, dealId)).worksheet;
    const answers = {
      ...BLANK_ANSWERS,
      name: user.name,
      phone: user.phone ?? '',
      flipsCompleted: user.flipsCompleted,
      ...(worksheet && figuresOfDeal(worksheet)),
      ...given,
      ...(worksheet && homeOfDeal(worksheet)),
    };
    await tx.insert(applications).values({
      ...answerColumns(answers),
      id,
      reference: newReference(),
      userId: user.id,
      dealId,
      kind,
      status: 'draft',
      buyClosingPct: worksheet?.assumptions.buyClosingPct,
      isSampleHome: worksheet !== null && usesSampleData(worksheet),
      createdAt: clock.now(),
      updatedAt: clock.now(),
    });
    return readApplication(context, tx, await asOwner(tx, user, id), 'borrower');
  });
}

export function saveDraft(
  context: UserContext,
  { id, answers }: ParsedInputOf<typeof api.saveDraft>,
): Promise<Application> {
  return context.db.transaction(async (tx) => {
    const draft = await ownDraft(tx, context.user, id);
    const saved = await updateApplication(context, tx, draft, answerColumns({ ...draft.answers, ...answers }));
    return readApplication(context, tx, saved, 'borrower');
  });
}

export function deleteDraft(context: UserContext, { id }: ParsedInputOf<typeof api.deleteDraft>): Promise<void> {
  return context.db.transaction(async (tx) => {
    await ownDraft(tx, context.user, id);
    await eraseApplications(context, tx, [id]);
  });
}
