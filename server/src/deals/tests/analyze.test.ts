import { listDeals } from '@flipwright/core/api/deals';
import { Command } from 'commander';
import { expect, test, vi } from 'vitest';
import { home, listedHome, neighbors, seedMarket } from '../../testing/market';
import { startTestServer } from '../../testing/vitest';
import { addAnalyzeCommand } from '../analyze/command';
import { fillDemo } from '../demo';

async function commandLine(records = [home({ address: '7 Fern St', sqft: 1600 }), ...neighbors(8)]) {
  const server = await startTestServer();
  await seedMarket(server, records);
  async function run(...words: string[]) {
    const log = vi.spyOn(console, 'log').mockImplementation(() => {});
    const program = new Command().exitOverride().configureOutput({ writeErr() {} });
    addAnalyzeCommand(program, (work) => work(server.services));
    try {
      await program.parseAsync(['analyze', ...words], { from: 'user' });
      return String(log.mock.lastCall?.[0]);
    } finally {
      log.mockRestore();
    }
  }
  return { server, run, json: async (...words: string[]) => JSON.parse(await run(...words, '--json')) };
}

const DEAL = ['7 fern street', '--purchase', '$200,000.00', '--rehab', '40k', '--hold', '4'];

test('the worked example, as JSON and as a report', async () => {
  const { run, json } = await commandLine();
  const analysis = await json(...DEAL, '--target-roi', '15%');
  expect(analysis).toMatchObject({ arv: 320_000, profit: 42_400, maxOffer: 204_781, breakEvenArv: 273_913 });
  expect(analysis.comps.filter((comp: { isBest: boolean }) => comp.isBest)).toHaveLength(3);
  const report = await run(...DEAL, '--target-profit', '30k');
  for (const line of [/8 comps/, /Profit +\+\$42,400/, /ROI +17\.4%/, /offer for \$30,000 profit +\$211,698/])
    expect(report).toMatch(line);
  expect(report).not.toContain('Sample data');
});

test('what cannot be worked out is null, and a listed home takes its list price', async () => {
  const { json } = await commandLine([home({ address: '7 Fern St' }), listedHome({ address: '9 Fern St' })]);
  expect(await json('7', 'Fern', 'St')).toMatchObject({ comps: [], arv: null, profit: null, maxOffer: null });
  expect(await json('7 Fern St', '--arv', '320k', '--target-profit', '0')).toMatchObject({
    profit: null,
    maxOffer: 272_592,
  });
  expect(await json('9 Fern St', '--arv', '320k')).toMatchObject({ purchase: 150_000, profit: 132_400 });
});

test('old data says as of when', async () => {
  const { run } = await commandLine([home({ address: '7 Fern St' }), ...neighbors(4, { date: '2022-12-30' })]);
  expect(await run('7 Fern St')).toContain('Values are as of Dec 30, 2022');
});

test.for([
  ['--purchase', '250,00'],
  ['--rehab', '25o000'],
  ['--hold', '37'],
  ['--target-roi', 'lots'],
])('%s %s is refused', async (words) => {
  await expect((await commandLine([])).run('7 Fern St', ...words)).rejects.toThrow(/is invalid\. Enter/);
});

// One test, as building the sample market takes seconds.
test(
  'an unclear address lists candidates, and the sample market serves the command and the demo',
  { timeout: 60_000 },
  async () => {
    const { server, run } = await commandLine([home({ address: '7 N Fern St' }), home({ address: '7 S Fern St' })]);
    await expect(run('7 Fern St, Larkfield')).rejects.toThrow(/Did you mean:\n.*7 [NS] Fern St.*\n.*7 [NS] Fern St/);
    await expect(run('99999 Qqqq Zzzz')).rejects.toThrow('flipwright import');
    expect(await run('12 Elm Ct, Mesa AZ')).toContain('Sample data');

    const [member, { user }] = [await server.addUser(), await server.addUser()];
    await fillDemo(server.services, { member: member.user, otherMember: user, expert: user, admin: user });
    const { deals } = await member.call(listDeals, {});
    expect(deals.filter((deal) => deal.isSample && deal.profit !== null)).toHaveLength(4);
  },
);
