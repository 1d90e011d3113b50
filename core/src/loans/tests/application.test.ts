import { expect, test } from 'vitest';
import {
  answerErrors,
  APPLICATION_STATUSES,
  APPLICATION_STEPS,
  BLANK_ANSWERS,
  declineReasonSchema,
  moveObstacle,
  stillNeeded,
  type Condition,
  type LoanDocument,
} from '..';

const TODAY = '2027-03-10';

test('staff can make these moves and no others', () => {
  const allowed = APPLICATION_STATUSES.flatMap((from) =>
    APPLICATION_STATUSES.filter((to) => moveObstacle(from, to, { isExpired: false }) === null).map(
      (to) => `${from} ${to}`,
    ),
  );
  expect(allowed).toEqual([
    'in_review pre_approved',
    'in_review conditionally_approved',
    'in_review declined',
    'pre_approved in_review',
    'pre_approved conditionally_approved',
    'pre_approved funded',
    'pre_approved declined',
    'conditionally_approved in_review',
    'conditionally_approved funded',
    'conditionally_approved declined',
  ]);
});

test('every answer belongs to exactly one step', () => {
  expect(APPLICATION_STEPS.flatMap(({ fields }) => [...fields]).sort()).toEqual(Object.keys(BLANK_ANSWERS).sort());
});

test('a pre-approval asks for less than a full application', () => {
  const short = Object.keys(answerErrors('pre_approval', BLANK_ANSWERS, TODAY));
  const full = Object.keys(answerErrors('full', { ...BLANK_ANSWERS, borrowerType: 'llc' }, TODAY));
  expect(short).toEqual(expect.arrayContaining(['phone', 'cashAvailable', 'consent']));
  expect(full.filter((name) => !short.includes(name))).toEqual([
    'entityName',
    'entityState',
    'address',
    'closingDate',
    'exit',
    'holdMonths',
  ]);
});

test.for([
  [TODAY, undefined],
  ['2027-03-09', 'Choose today or a later date.'],
  ['2072-03-10', 'Choose a date within two years.'],
  ['2027-02-30', 'Enter a date as YYYY-MM-DD.'],
])('a closing date of %s', ([closingDate, message]) => {
  expect(answerErrors('full', { ...BLANK_ANSWERS, closingDate: closingDate! }, TODAY).closingDate).toBe(message);
});

test.for(['', 'No', 'Does not meet our Internal Standards', 'Failed to reach a qualifying score'])(
  '"%s" is no reason to decline',
  (reason) => {
    expect(declineReasonSchema.safeParse(reason).success).toBe(false);
  },
);

test('a condition is answered only by a document sent after it was set', () => {
  const condition: Condition = {
    id: 'newer',
    text: 'A newer statement',
    documentKind: 'bank_statement',
    state: 'open',
    createdAt: '2027-03-10T12:00:00.000Z',
  };
  const needsWithUploadAt = (uploadedAt: string) =>
    stillNeeded({
      kind: 'full',
      status: 'in_review',
      answers: BLANK_ANSWERS,
      conditions: [condition],
      documents: [{ kind: 'bank_statement', uploadedAt } as LoanDocument],
    }).map(({ text, isSent }) => [text, isSent]);
  expect(needsWithUploadAt('2027-03-09T12:00:00.000Z')).toEqual([
    ['A newer statement', false],
    ['Photo ID', false],
  ]);
  expect(needsWithUploadAt('2027-03-11T12:00:00.000Z')[0]).toEqual(['A newer statement', true]);
});
