import { changeStatus, getLoanFile, getQueue } from '@flipwright/core/api/loan-staff';
import { withdrawApplication } from '@flipwright/core/api/loans';
import { addDays, DAY_MS } from '@flipwright/core/calendar';
import { expect, test } from 'vitest';
import { preApprove, submitInvented } from '../../testing/loans';
import { remindOfDecisionsJob } from '../review/reminders';
import { startReview } from './lending';

test('the 30 days run from submitting, end with a decision or a withdrawal, and restart on a return to review', async () => {
  const { server, owner, expert, id } = await startReview();
  const inDays = (days: number) => addDays(server.services.clock.today(), days);
  expect((await expert.call(getLoanFile, { id })).decideBy).toBe(inDays(30));
  server.advanceClock(10 * DAY_MS);
  expect((await preApprove(expert, id)).decideBy).toBeNull();
  expect((await expert.call(changeStatus, { id, status: 'in_review' })).decideBy).toBe(inDays(30));
  expect((await owner.call(withdrawApplication, { id })).decideBy).toBeNull();
});

test('the expert is warned from seven days before, and the admins once the day has passed', async () => {
  const { server, owner, expert, admin, id } = await startReview();
  await preApprove(expert, (await submitInvented(owner)).id);
  async function after(days: number) {
    server.advanceClock(days * DAY_MS);
    await server.runJobs();
    server.sentMail.length = 0;
    await remindOfDecisionsJob.run(server.services, null);
    await server.runJobs();
    const { applications, counts } = await admin.call(getQueue, { show: 'due' });
    expect((await expert.call(getQueue, {})).counts.due).toBe(counts.due);
    return {
      listed: applications.map((each) => each.id),
      count: counts.due,
      told: server.sentMail.map(({ to }) => to).sort(),
    };
  }
  expect(await after(22)).toEqual({ listed: [], count: 0, told: [] });
  expect(await after(1)).toEqual({ listed: [id], count: 1, told: [expert.user.email] });
  expect(server.sentMail[0]?.subject).toBe('A decision is due on 1 application');
  expect((await after(7)).told).toEqual([expert.user.email]);
  expect((await after(1)).told).toEqual([admin.user.email, expert.user.email].sort());
});
