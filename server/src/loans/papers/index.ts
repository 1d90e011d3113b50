import { renderDeclineNotice } from './decline-notice';
import { renderLetter } from './letter';
import { renderValuationCopy } from './valuation-copy';

export const LOAN_PAPERS = {
  letter: { name: 'approval-letter', render: renderLetter },
  declineNotice: { name: 'decline-notice', render: renderDeclineNotice },
  valuationCopy: { name: 'valuation-copy', render: renderValuationCopy },
};
