import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '@/testing/backend';
import { layOutLists, openAs, restartApp, tap, type } from '@/testing/open-app';

const runLeadJob = () => backend.run('testing/leads', 'runLeadsHere');

async function expectLeads(...addresses: string[]) {
  await screen.findByText(`Leads (${addresses.length})`);
  await waitFor(async () => {
    await layOutLists();
    expect(screen.getAllByRole('heading', { name: /^\d .* St$/ }).map((heading) => heading.props.children)).toEqual(
      addresses,
    );
  });
}

test('acceptance check 1: Empty app', async () => {
  await openAs(await backend.addUser());
  await screen.findByText('Analyze your first address.');
  await tap('Leads', 'tab');
  expect(await screen.findByText('Set up your buy box.')).toBeOnTheScreen();
});

test('acceptance check 7: Lead job', async () => {
  await backend.run('testing/leads', 'seedTown');
  await runLeadJob();
  await openAs(await backend.addUser(), '/leads');
  await tap('Set up buy box');
  await type('ZIP codes', '43999');
  await type('Minimum ROI', '15');
  await screen.findByText('2 leads · 1 worth an offer');
  await tap('Save buy box');
  await expectLeads('1 Bargain St', '2 Enough St');
  await runLeadJob();
  expect(screen.getAllByText(/^\d+\.\d%$/).map((roi) => roi.props.children)).toEqual(['40.2%', '17.1%']);

  await tap(/^Dismiss, 1 Bargain/);
  await screen.findByText('Dismissed 1 Bargain St.');
  await runLeadJob();
  restartApp('/leads');
  await expectLeads('2 Enough St');

  backend.isReachable = false;
  restartApp('/leads');
  await screen.findByText("You're offline.");
  await expectLeads('2 Enough St');
});
