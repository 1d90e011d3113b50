import { deleteAccount, signOutOtherDevices } from '@flipwright/core/api/account';
import { signIn } from '@flipwright/core/api/auth';
import * as crashlytics from '@react-native-firebase/crashlytics';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Storage } from 'expo-sqlite/kv-store';
import { BackHandler, Platform } from 'react-native';
import { reloadUser } from '@/api/session';
import { reportError, startCrashReports } from '@/platform/crashes';
import { backend } from '@/testing/backend';
import { openAs, startApp, tap, type } from '@/testing/open-app';
import * as sendsMail from '../use-sends-mail';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));
const mockExtra: Record<string, unknown> = {};
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const get = (constants: Record<string, unknown>, name: string) =>
    name === 'expoConfig' ? { extra: mockExtra } : constants[name];
  return { ...actual, __esModule: true, default: new Proxy({ ...actual.default }, { get }) };
});

const email = 'pat@example.com';
const password = 'a password for tests only';
const cachedKeys = () => Storage.getAllKeys();

async function enterCredentials(address = email) {
  await type('Email', address);
  await type('Password', password);
  await tap('Continue');
}

async function openAsInvestor(path: string) {
  const member = await backend.addUser({ email });
  const dealId = await backend.run<string>('testing/accounts', 'saveDealAndBuyBox', member.token);
  await openAs(member, path);
  await waitFor(async () => expect((await cachedKeys()).join()).toContain(dealId));
  return member;
}

test('acceptance check 12: Account deletion', async () => {
  await openAsInvestor('/profile');
  await tap(/Delete account/);
  await screen.findByText('What is kept, and why');
  await type('Password', password);
  await tap('Delete my account');
  await tap('Delete for good');
  await tap('Done');
  expect(await cachedKeys()).toEqual([]);

  await enterCredentials();
  await type('Name', 'Pat Okafor');
  await tap(/^State/);
  await tap('Arizona');
  await tap('Create account');
  await screen.findByText(/Analyze your first address/);
  await tap('Leads', 'tab');
  await screen.findAllByText(/Set up your buy box/);
});

test('a deletion made elsewhere empties this phone', async () => {
  await backend.callAs(await openAsInvestor('/profile'), deleteAccount, { password });
  await reloadUser();
  await screen.findByText('Sign in or join');
  expect(await cachedKeys()).toEqual([]);
});

test("whoever signs in after another's session has ended sees nothing of theirs", async () => {
  const first = await openAsInvestor('/account/details');
  const second = await backend.addUser({ name: 'Sam Lindqvist' });
  await backend.callAs(await backend.callAs(first, signIn, { email, password }), signOutOtherDevices, {});
  await type('Name', 'Not saved');
  await tap('Save');
  await screen.findByText('Sign in again');
  await enterCredentials(second.user.email);
  await waitFor(() => expect(screen.queryByText('Sign in again')).toBeNull());
  await waitFor(async () => expect((await cachedKeys()).join()).toContain(second.user.id));
  expect((await cachedKeys()).join()).not.toContain(first.user.id);
  expect(screen.queryByDisplayValue('Not saved')).toBeNull();
});

test("sign-in suits password managers and Android's back button, and says when it is unavailable", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  startApp();
  expect(await screen.findByLabelText('Email')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
  await enterCredentials();
  await screen.findByText('Create your account');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'new-password');
  if (Platform.OS === 'android') act(() => void (listen.mock.lastCall![1] as () => boolean)());
  else await tap('Back to sign-in');
  backend.isReachable = false;
  await tap('Continue');
  await screen.findByText('Sign-in unavailable');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('a crash offers recovery, and is reported only with Firebase and without its message', async () => {
  startCrashReports();
  reportError(new Error('before'));
  expect(crashlytics.getCrashlytics).not.toHaveBeenCalled();

  mockExtra.hasFirebase = { [Platform.OS]: true };
  startCrashReports();
  const fault = jest.spyOn(sendsMail, 'useSendsMail').mockImplementation(() => {
    throw new TypeError(`${email} lives\n    at 12 Elm Ct`);
  });
  const report = console.error;
  console.error = () => undefined;
  await openAs(await backend.addUser(), '/profile');
  await screen.findByText('Something went wrong').finally(() => (console.error = report));
  await waitFor(() => expect(crashlytics.recordError).toHaveBeenCalled());
  const [, { message, stack }] = jest.mocked(crashlytics.recordError).mock.lastCall!;
  expect(message).toBe('TypeError');
  expect(stack).toContain('accounts.test.tsx');
  expect(stack).not.toMatch(/pat@|Elm/);

  fault.mockRestore();
  await tap('Try again');
  await screen.findByText('Signed-in devices');
});
