import { getQueue } from '@flipwright/core/api/loan-staff';
import { listApplications } from '@flipwright/core/api/loans';
import { expect, test } from 'vitest';
import { saveInventedDeal } from '../../testing/worksheets';
import { fillLoanDemo } from '../demo';
import { addSampleProducts } from '../products/samples';
import { startLender } from './lending';

test('the demo has applications at several stages', async () => {
  const { server, owner, otherMember, expert, admin } = await startLender();
  await addSampleProducts(server.services);
  for (const member of [owner, owner, owner, otherMember, otherMember]) await saveInventedDeal(member);
  await fillLoanDemo(server.services, {
    member: owner.user,
    otherMember: otherMember.user,
    expert: expert.user,
    admin: admin.user,
  });
  const queue = await expert.call(getQueue, { status: 'all' });
  expect(queue.applications.map(({ status }) => status)).toEqual(['funded', 'declined', 'pre_approved', 'in_review']);
  expect((await owner.call(listApplications, {})).applications[0]?.status).toBe('draft');
});
