import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '@/testing/backend';
import { openAs, tap, type } from '@/testing/open-app';

const figure = (testID: string) => screen.getByTestId(testID).props.children as string;

test('the renovated value follows the plan and becomes the ARV', async () => {
  const propertyId = await backend.run('testing/valuation', 'seedValuedTown', { homeCount: 100 });
  await backend.run('testing/valuation', 'fitModelsHere');
  await openAs(await backend.addUser(), `/analyzer?propertyId=${encodeURIComponent(String(propertyId))}`);
  await screen.findByTestId('renovated-value');
  const [unplanned, asIs] = [figure('renovated-value'), figure('as-is-value')];

  await tap(/Add a bed, bath or space/);
  await type('Planned sqft', '1900');
  await waitFor(() => expect(figure('renovated-value')).not.toBe(unplanned));
  expect(figure('as-is-value')).toBe(asIs);
  await tap('Use as ARV');
  await waitFor(() => expect(figure('arv')).toBe(figure('renovated-value')));
});
