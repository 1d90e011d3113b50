import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/loan-staff';
import {
  canIssueTerms,
  declineReasonsSchema,
  isApproved,
  MAX_TERMS_VERSIONS,
  moveObstacle,
  STATUS_LABELS,
  termsValidThrough,
  type Decline,
} from '@flipwright/core/loans';
import { audit } from '../../infra/audit';
import type { Transaction } from '../../infra/database/database';
import { AppError, invalidField } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { asStaff } from '../access';
import { readLender } from '../lender';
import { NOTICES, statusNotice, tell } from '../mail';
import { findProduct } from '../products/catalog';
import { readLoanFile, readTerms } from '../read';
import { addEvent, recordMove, updateApplication } from '../record';
import { applicationTerms } from '../schema';

async function declineFor({ clock }: UserContext, tx: Transaction, reasons: string[]): Promise<Decline> {
  const [problem] = declineReasonsSchema.safeParse(reasons).error?.issues ?? [];
  if (problem) throw invalidField('reasons', problem.message);
  const lender = await readLender(tx);
  if (!lender)
    throw new AppError('conflict', "A decline notice needs the lender's details. An admin must enter them first.");
  return { reasons: [...new Set(reasons)], lender, declinedAt: clock.now() };
}

export function changeStatus(
  context: UserContext,
  { id, status, from, reasons }: ParsedInputOf<typeof api.changeStatus>,
): Promise<api.LoanFile> {
  return context.db.transaction(async (tx) => {
    const row = await asStaff(tx, context.user, id);
    if (from && from !== row.status)
      throw new AppError('conflict', `This application has since become “${STATUS_LABELS[row.status]}”.`);
    const obstacle = moveObstacle(row.status, status, (await readTerms(context, tx, id))[0]);
    if (obstacle) throw new AppError('conflict', obstacle);
    const decline = status === 'declined' ? await declineFor(context, tx, reasons) : null;
    const moved = await recordMove(context, tx, row, { status, decline, actorId: context.user.id });
    await tell(context, tx, moved, 'borrower', statusNotice(moved));
    return readLoanFile(context, tx, moved);
  });
}

export function issueTerms(
  context: UserContext,
  { id, termsId, productId, note, ...figures }: ParsedInputOf<typeof api.issueTerms>,
): Promise<api.LoanFile> {
  const { user, clock } = context;
  return context.db.transaction(async (tx) => {
    const row = await asStaff(tx, user, id);
    const earlier = await readTerms(context, tx, id);
    if (earlier.some((terms) => terms.id === termsId)) return readLoanFile(context, tx, row);
    if (!canIssueTerms(row.status))
      throw new AppError('conflict', 'Terms can be issued only while an application is in review or approved.');
    if (earlier.length >= MAX_TERMS_VERSIONS)
      throw new AppError('too_large', `An application can have ${MAX_TERMS_VERSIONS} versions of its terms.`);
    const product = productId === null ? row.pricing?.product : await findProduct(tx, productId);
    if (productId !== null && !product) throw invalidField('productId', 'Choose one of the loan products.');
    const [version, isSampleProduct] = [earlier.length + 1, product?.isSample ?? false];
    const priced = await updateApplication(context, tx, row, { loanAmount: figures.loanAmount, isSampleProduct });
    await tx.insert(applicationTerms).values({
      ...figures,
      applicationId: id,
      id: termsId,
      version,
      note,
      productId: product?.id ?? null,
      productName: product?.name ?? null,
      isSample: row.isSampleHome || isSampleProduct,
      issuedAt: clock.now(),
      validThrough: termsValidThrough(clock.today()),
    });
    await addEvent(context, tx, priced, 'terms', user.id);
    const details = { version, ...figures };
    await audit(context, tx, { actorId: user.id, action: 'application.terms', subjectId: id, details });
    // In review, the approval that follows is the news.
    if (isApproved(row.status)) await tell(context, tx, priced, 'borrower', NOTICES.newTerms);
    return readLoanFile(context, tx, priced);
  });
}
