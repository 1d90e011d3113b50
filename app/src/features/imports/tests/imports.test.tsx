import { IMPORT_LIMITS } from '@flipwright/core/imports';
import { screen } from '@testing-library/react-native';
import type { PickedFile } from '@/platform/contracts';
import { pickFile } from '@/platform/files';
import { backend } from '@/testing/backend';
import { openAs, restartApp, tap, type } from '@/testing/open-app';

// The phone's picker and its way of sending a file are native, so Node sends the bytes here.
jest.mock('@/platform/files', () => ({ pickFile: jest.fn() }));

function willPick(text: string, size = text.length) {
  const body = Buffer.from(text) as unknown as PickedFile['body'];
  jest.mocked(pickFile).mockResolvedValueOnce({ name: 'deeds.csv', size, body });
}

test('a member imports a file that names no place, and still sees it listed offline', async () => {
  await openAs(await backend.addUser(), '/data');
  await tap('Import a file');
  willPick('', IMPORT_LIMITS.uploadBytes + 1);
  await tap('Choose a file');
  await screen.findByText('That file is over 200 MB. Split it in parts.');

  willPick('Address,Sale Price,Sale Date\n5 Quill Ct,300000,2024-03-11\n');
  await tap('Choose a file');
  await type('City or county, and state', 'Tarnwick');
  await tap('Use this place');
  await screen.findByText('Enter a city or county and its state, such as Milwaukee, WI.');
  await type('City or county, and state', 'Tarnwick, AZ');
  await tap('Use this place');
  await screen.findByText('5 Quill Ct, Tarnwick AZ');
  await tap('Import');
  await screen.findByText('Imported 1 sale');

  await tap('Back');
  await screen.findByText(/1 sale · Tarnwick AZ/);
  backend.isReachable = false;
  restartApp('/data');
  await screen.findByText("You're offline.");
  await screen.findByText(/1 sale · Tarnwick AZ/);
  expect(screen.getByRole('button', { name: 'Import a file' })).toBeDisabled();
});
