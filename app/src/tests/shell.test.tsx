import { screen } from '@testing-library/react-native';
import { backend } from '@/testing/backend';
import { openAs, restartApp } from '@/testing/open-app';

test('a member stays signed in through a restart with no server', async () => {
  await openAs(await backend.addUser());
  await screen.findByText('Analyze your first address.');
  backend.isReachable = false;
  restartApp();
  await screen.findByText("You're offline.");
  expect(screen.getAllByRole('tab')).toHaveLength(4);
});
