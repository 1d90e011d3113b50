import * as productApi from '@flipwright/core/api/loan-products';
import * as staffApi from '@flipwright/core/api/loan-staff';
import * as api from '@flipwright/core/api/loans';
import { COMMON_DECLINE_REASONS } from '@flipwright/core/loans';
import { accessCase, type Cast } from '../../testing/access-case';
import {
  INVENTED_LENDER,
  INVENTED_PRODUCT,
  INVENTED_TERMS,
  preApprove,
  startDraft,
  submitInvented,
  TINY_PDF,
} from '../../testing/loans';
import { saveInventedDeal } from '../../testing/worksheets';

const draft = async ({ owner }: Cast) => ({ id: (await startDraft(owner)).id });
const submitted = async ({ owner }: Cast) => ({
  id: (await submitInvented(owner, { dealId: (await saveInventedDeal(owner)).id })).id,
});
const submittedWith =
  <const More>(more: More) =>
  async (cast: Cast) => ({ ...(await submitted(cast)), ...more });

const withDocument = (make: typeof draft) => async (cast: Cast) => {
  const ref = { ...(await make(cast)), documentId: 'contract' };
  await cast.owner.call(api.uploadDocument, { ...ref, kind: 'purchase_contract' }, TINY_PDF);
  return ref;
};

const scenario = { flipsCompleted: 0, creditBand: 'b', purchasePrice: 200_000, rehabTotal: 0, arv: 320_000 } as const;
const decline = { status: 'declined' as const, reasons: [COMMON_DECLINE_REASONS[0]] };

export const accessCases = [
  accessCase(productApi.listProducts, () => ({})),
  accessCase(productApi.checkEligibility, () => scenario),
  accessCase(productApi.listAllProducts, () => ({})),
  accessCase(productApi.saveProduct, () => ({ id: 'bridge', product: INVENTED_PRODUCT })),
  accessCase(productApi.getLender, () => ({})),
  accessCase(productApi.saveLender, () => INVENTED_LENDER),

  accessCase(api.listApplications, () => ({})),
  accessCase(api.startApplication, draft),
  accessCase(api.getApplication, submitted),
  accessCase(api.saveDraft, async (cast) => ({ ...(await draft(cast)), answers: { plan: 'New roof' } })),
  accessCase(api.deleteDraft, draft),
  accessCase(api.submitApplication, draft),
  accessCase(api.withdrawApplication, submitted),
  accessCase(api.listMessages, submitted),
  accessCase(api.sendMessage, submittedWith({ body: 'When can we close?' })),
  accessCase(api.markMessagesRead, submittedWith({ through: 0 })),
  accessCase(api.uploadDocument, submittedWith({ documentId: 'id', kind: 'photo_id' }), { upload: () => TINY_PDF }),
  accessCase(api.getDocument, withDocument(submitted)),
  accessCase(api.deleteDocument, withDocument(draft)),
  accessCase(api.getLetter, async (cast) => ({ id: (await preApprove(cast.admin, (await submitted(cast)).id)).id })),
  accessCase(api.getDeclineNotice, async (cast) => {
    const { id } = await submitted(cast);
    await cast.admin.call(productApi.saveLender, INVENTED_LENDER);
    await cast.admin.call(staffApi.changeStatus, { id, ...decline });
    return { id };
  }),
  accessCase(api.getValuationCopy, submitted),

  accessCase(staffApi.getQueue, () => ({})),
  accessCase(staffApi.getLoanFile, submitted),
  accessCase(staffApi.changeStatus, async (cast) => {
    await cast.admin.call(productApi.saveLender, INVENTED_LENDER);
    return { ...(await submitted(cast)), ...decline };
  }),
  accessCase(staffApi.issueTerms, submittedWith({ termsId: 'first', ...INVENTED_TERMS })),
  accessCase(staffApi.saveCondition, submittedWith({ conditionId: 'title', text: 'Clear title' })),
  accessCase(staffApi.deleteCondition, submittedWith({ conditionId: 'title' })),
  accessCase(staffApi.addNote, submittedWith({ noteId: 'call', body: 'Called the title company' })),
  accessCase(staffApi.listAssignees, () => ({})),
  accessCase(staffApi.assignApplications, async (cast) => ({
    ids: [(await submitted(cast)).id],
    expertId: cast.admin.user.id,
  })),
  accessCase(staffApi.previewPurge, () => ({})),
  accessCase(staffApi.purgeApplications, () => ({})),
];
