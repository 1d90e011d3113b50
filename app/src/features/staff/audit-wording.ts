import type { AuditEntry } from '@flipwright/core/api/staff';
import { DOCUMENT_KIND_LABELS, MIN_CREDIT_LABELS, STATUS_LABELS } from '@flipwright/core/loans';
import { formatMoney } from '@flipwright/core/money';
import { ROLE_LABELS } from './roles';

const ACTION_LABELS: Record<string, string> = {
  'account.second_factor_policy': 'Two-step rule changed',
  'account.second_factor_reset': 'Two-step sign-in reset',
  'application.status': 'Status changed',
  'application.terms': 'Terms issued',
  'community.removed': 'Community entry removed',
  'community.suspended': 'Member suspended',
  'community.suspension_lifted': 'Suspension lifted',
  'lender.changed': 'Lender details changed',
  'staff.invitation_revoked': 'Invitation revoked',
  'staff.role_changed': 'Role changed',
};

const DETAIL_LABELS: Record<string, string> = {
  ratePct: 'Rate %',
  maxLtcPct: 'Loan to cost %',
  minCreditBand: 'Credit',
  maxArvPct: 'Loan to ARV %',
};

const VALUE_LABELS = new Map(
  Object.entries({
    true: 'yes',
    false: 'no',
    ...STATUS_LABELS,
    ...ROLE_LABELS,
    ...DOCUMENT_KIND_LABELS,
    ...MIN_CREDIT_LABELS,
  }),
);
const MONEY_DETAILS = /^(loanAmount|fees|fixedFees|minLoan|maxLoan)$/;
const UUID = /^[\da-f-]{36}$/;

/** "termMonths" and "dataset.imported" read "Term months" and "Dataset imported". */
function asWords(name: string): string {
  const words = name.replace(/[._]|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function actionLabel(action: string): string {
  return ACTION_LABELS[action] ?? asWords(action);
}

export function describeDetails({ details: { from, to, ...rest } }: AuditEntry, names: Record<string, string>): string {
  function shown(name: string, value: AuditEntry['details'][string] | undefined): string {
    const text = String(value ?? (name === 'from' || name === 'to' ? 'Nobody' : 'none'));
    if (name === 'name') return text;
    if (MONEY_DETAILS.test(name)) return text.replace(/\d+/g, (digits) => formatMoney(Number(digits)));
    if (UUID.test(text)) return names[text] ?? 'a deleted account';
    return text.replace(/\w+/g, (word) => VALUE_LABELS.get(word) ?? word);
  }
  const facts = Object.entries(rest)
    .filter(([name]) => !name.endsWith('Id'))
    .map(([name, value]) => `${DETAIL_LABELS[name] ?? asWords(name)}: ${shown(name, value)}`);
  return [...(to === undefined ? [] : [`${shown('from', from)} → ${shown('to', to)}`]), ...facts].join(' · ');
}
