import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { backend } from '@/testing/backend';
import { layOutLists, openAs, restartApp, tap, type } from '@/testing/open-app';

const seedMarket = () => backend.run<string>('testing/analyzer-market', 'seedAnalyzerMarket');
const openAnalyzer = async () => openAs(await backend.addUser(), await seedMarket());

async function expectFigures(figures: Record<string, string>) {
  for (const [name, text] of Object.entries(figures))
    await waitFor(() => expect(screen.getByTestId(name)).toHaveTextContent(text));
}

async function typeCheck4Deal() {
  await type('Purchase price', '200,000');
  await type('Rehab', '40k');
  await type('ARV override', '320000');
  await type('Hold months', '4');
}

test('acceptance check 2: Best comps', async () => {
  await seedMarket();
  await openAs(await backend.addUser());
  await type('Address', '7 alder');
  await tap(/7 Alder Way/);
  await expectFigures({ arv: '$322,500' });
  // This Android build has no maps key, so it shows the list alone.
  expect(screen.queryAllByLabelText('Map of the comps').length > 0).toBe(Platform.OS === 'ios');
  await tap('Show all 8 comps');
  await layOutLists();
  await waitFor(() => expect(screen.getAllByTestId('comp')).toHaveLength(8));
  expect(screen.getAllByText('Best')).toHaveLength(3);
});

test('acceptance check 3: Excluding a comp', async () => {
  await openAnalyzer();
  await type('Purchase price', '200000');
  await type('Rehab', '40000');
  await expectFigures({ arv: '$322,500', profit: '$40,700', roi: '16.7%' });
  backend.isReachable = false;
  await tap('Include 1 Birch Ln', 'checkbox');
  await expectFigures({ arv: '$330,000', profit: '$47,600', roi: '19.5%' });
});

test('acceptance check 4: Profit calculation', async () => {
  await openAnalyzer();
  await typeCheck4Deal();
  await expectFigures({ profit: '$42,400', roi: '17.4%', 'total-costs': '$277,600' });
});

test('acceptance check 5: Filter widening', async () => {
  await openAnalyzer();
  await tap('Filters');
  await type('Sold within', '1');
  await type('Distance', '0.1');
  await tap('Done');
  await screen.findByText(/widened to 12 months and 2 miles/);
  await tap('Filters');
  await type('Lowest per sqft', '5000');
  await tap('Done');
  expect(await screen.findByText('Select at least one comp.')).toBeTruthy();
});

test('acceptance check 6: Saving a deal', async () => {
  await openAnalyzer();
  await typeCheck4Deal();
  await tap('Save deal');
  await screen.findByText('Deal saved.');

  backend.isReachable = false;
  restartApp();
  await screen.findByText("You're offline.");
  expect(screen.getByLabelText('Address')).toBeDisabled();
  await screen.findByText('Saved deals');
  await layOutLists();
  await tap(/^7 Alder Way/);
  await expectFigures({ profit: '$42,400', roi: '17.4%', arv: '$320,000' });
});
