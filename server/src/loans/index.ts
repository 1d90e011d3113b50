import * as productApi from '@flipwright/core/api/loan-products';
import * as staffApi from '@flipwright/core/api/loan-staff';
import * as api from '@flipwright/core/api/loans';
import { quoteProducts } from '@flipwright/core/loans';
import type { Feature } from '../infra/feature';
import { route } from '../infra/http/route';
import { asParticipant, asStaff } from './access';
import { readWorkloads } from './review/assign';
import { assignApplications } from './review/assign-by-hand';
import { remindOfDecisionsJob } from './review/reminders';
import { assignWaitingJob, followStaffChange } from './review/share-out';
import { addNote, deleteCondition, saveCondition } from './review/checklist';
import { changeStatus, issueTerms } from './review/decide';
import { fillLoanDemo } from './demo';
import { deleteDocument, getDocument, uploadDocument } from './documents';
import { deleteDraft, saveDraft, startApplication } from './applying/drafts';
import { estimateApplicationJob } from './applying/estimate-job';
import { exportApplications } from './export';
import { readLender, saveLender } from './lender';
import { markMessagesRead, readMessages, sendMessage } from './messages';
import { getDeclineNotice, getLetter, getValuationCopy } from './papers/download';
import { readActiveProducts, readAllProducts, saveProduct } from './products/catalog';
import { readQueue } from './review/queue';
import { listOwnApplications, readApplication, readLoanFile } from './read';
import { closeApplications, previewPurge, purgeApplications } from './retention';
import { addSampleProducts } from './products/samples';
import { submitApplication } from './applying/submit';
import { withdrawApplication } from './applying/withdraw';

const productRoutes = [
  route(productApi.listProducts, async ({ db }) => ({ products: await readActiveProducts(db.read) })),
  route(productApi.checkEligibility, async ({ db }, scenario) => {
    const quotes = quoteProducts(await readAllProducts(db.read), scenario);
    return { results: quotes.map(({ product, eligibility }) => ({ ...eligibility, product })) };
  }),
  route(productApi.listAllProducts, async ({ db }) => ({ products: await readAllProducts(db.read) })),
  route(productApi.saveProduct, saveProduct),
  route(productApi.getLender, async ({ db }) => ({ lender: await readLender(db.read) })),
  route(productApi.saveLender, saveLender),
];

const applicationRoutes = [
  route(api.listApplications, async ({ db, user }) => ({ applications: await listOwnApplications(db.read, user.id) })),
  route(api.startApplication, startApplication),
  route(api.getApplication, async (context, { id }) => {
    const { row, side } = await asParticipant(context.db.read, context.user, id);
    return readApplication(context, context.db.read, row, side);
  }),
  route(api.saveDraft, saveDraft),
  route(api.deleteDraft, deleteDraft),
  route(api.submitApplication, submitApplication),
  route(api.withdrawApplication, withdrawApplication),
  route(api.listMessages, async ({ db, user }, { id, after }) => {
    const { row } = await asParticipant(db.read, user, id);
    return { messages: await readMessages(db.read, row, after) };
  }),
  route(api.sendMessage, sendMessage),
  route(api.markMessagesRead, markMessagesRead),
  route(api.uploadDocument, uploadDocument),
  route(api.getDocument, getDocument),
  route(api.deleteDocument, deleteDocument),
  route(api.getLetter, getLetter),
  route(api.getDeclineNotice, getDeclineNotice),
  route(api.getValuationCopy, getValuationCopy),
];

const staffRoutes = [
  route(staffApi.getQueue, readQueue),
  route(staffApi.getLoanFile, async (context, { id }) =>
    readLoanFile(context, context.db.read, await asStaff(context.db.read, context.user, id)),
  ),
  route(staffApi.changeStatus, changeStatus),
  route(staffApi.issueTerms, issueTerms),
  route(staffApi.saveCondition, saveCondition),
  route(staffApi.deleteCondition, deleteCondition),
  route(staffApi.addNote, addNote),
  route(staffApi.listAssignees, async ({ db }) => ({
    assignees: (await readWorkloads(db.read)).map(({ turn, ...assignee }) => assignee),
  })),
  route(staffApi.assignApplications, assignApplications),
  route(staffApi.previewPurge, previewPurge),
  route(staffApi.purgeApplications, purgeApplications),
];

export const loansFeature: Feature = {
  routes: [...productRoutes, ...applicationRoutes, ...staffRoutes],
  jobs: [estimateApplicationJob, assignWaitingJob, remindOfDecisionsJob],
  on: { staffChanged: followStaffChange, accountDeleting: closeApplications },
  prepare: addSampleProducts,
  exportData: exportApplications,
  fillDemo: fillLoanDemo,
};
