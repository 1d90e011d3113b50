import { getDealRecord, saveDealRecord } from '@flipwright/core/api/deal-records';
import { saveDeal } from '@flipwright/core/api/deals';
import { NO_ACTUALS, type Worksheet } from '@flipwright/core/deals';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '@/testing/backend';
import { openAs, restartApp, tap, type } from '@/testing/open-app';

jest.mock('expo-image-picker', () => ({ requestMediaLibraryPermissionsAsync: async () => ({ granted: false }) }));

test('a record asks before replacing a change made elsewhere, explains denied photos, and reads offline', async () => {
  const member = await backend.addUser();
  const worksheet = await backend.run<Worksheet>('testing/worksheets', 'remoteWorksheet');
  const { id } = await backend.callAs(member, saveDeal, { id: 'one', worksheet });
  await openAs(member, `/deal-record/${id}`);
  await type('Notes', 'Typed on this phone');
  await type('Actual sale price', '304k');
  await backend.callAs(member, saveDealRecord, { id, notes: 'Typed at the desk', actuals: NO_ACTUALS });

  await tap('Save');
  await screen.findByText('Replace the other version?');
  expect((await backend.callAs(member, getDealRecord, { id })).notes).toBe('Typed at the desk');
  await tap('Replace it');
  await screen.findByText('Saved.');

  await tap('Add photo');
  await screen.findByRole('button', { name: 'Open Settings' });

  backend.isReachable = false;
  restartApp(`/deal-record/${id}`);
  await screen.findByDisplayValue('Typed on this phone');
  expect(screen.getByText('−$16,000')).toBeTruthy();
});

test('a rehab preset changes the maximum offer, which becomes the price', async () => {
  await openAs(await backend.addUser(), await backend.run<string>('testing/analyzer-market', 'seedAnalyzerMarket'));
  await tap('Estimate by line items');
  await tap(/^Cosmetic/);
  expect(await screen.findByTestId('rehab-total')).toHaveTextContent('$23,183');
  await tap('Done');
  await tap(/^Maximum offer/);
  await tap('Profit', 'radio');
  await tap('Use this price');
  await waitFor(() => expect(screen.getByTestId('profit')).toHaveTextContent(/^\$30,00[0-2]$/));
  await tap(/^Stress test/);
  await screen.findByText('If it takes longer');
});
