import type { Session } from '@flipwright/core/api/auth';
import { saveProduct } from '@flipwright/core/api/loan-products';
import { changeStatus } from '@flipwright/core/api/loan-staff';
import {
  getApplication,
  listApplications,
  saveDraft,
  sendMessage,
  startApplication,
  submitApplication,
} from '@flipwright/core/api/loans';
import { INVENTED_PRODUCT, inventedAnswers } from '@flipwright/core/loans/testing';
import { screen, waitFor, within } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Storage } from 'expo-sqlite/kv-store';
import { Linking } from 'react-native';
import { refresh } from '@/api/queries';
import { backend } from '@/testing/backend';
import { openAs, restartApp, tap, type } from '@/testing/open-app';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false, canAskAgain: false, status: 'denied' }),
  launchImageLibraryAsync: jest.fn(),
}));

const id = 'draft';

function startDraft(member: Session, consent = false) {
  const answers = inventedAnswers({ loanAmount: null, consent });
  return backend.callAs(member, startApplication, { id, answers });
}

test('acceptance check 8: Eligibility', async () => {
  const admin = await backend.addUser({ role: 'admin' });
  await backend.callAs(admin, saveProduct, {
    id: 'starter',
    product: { ...INVENTED_PRODUCT, name: 'Starter', minFlips: 0, ratePct: 11 },
  });
  await backend.callAs(admin, saveProduct, {
    id: 'seasoned',
    product: { ...INVENTED_PRODUCT, name: 'Seasoned', minFlips: 2, ratePct: 9 },
  });
  await openAs(await backend.addUser({ flipsCompleted: 0 }), '/eligibility');
  await tap('720+', 'radio');
  await type('Purchase price', '200,000');
  await type('Rehab', '40k');
  await type('ARV', '320000');
  await type('Hold', '4');

  const [starter, seasoned] = [
    within(await screen.findByLabelText('Starter')),
    within(screen.getByLabelText('Seasoned')),
  ];
  expect(seasoned.getByText('Not eligible')).toBeOnTheScreen();
  expect(seasoned.getByText(/experience of at least 2/)).toBeOnTheScreen();
  for (const text of ['Eligible', '$216,000', '$13,740', '$33,820']) expect(starter.getByText(text)).toBeOnTheScreen();
});

test('acceptance check 9: Submitting an application', async () => {
  const [member, expert] = [await backend.addUser(), await backend.addUser({ role: 'expert', name: 'Dana Whitlock' })];
  await startDraft(member);
  await openAs(member, `/application/${id}`);
  await tap(/business purpose/, 'checkbox');
  await tap('Submit application');

  const timeline = within(await screen.findByLabelText('Timeline'));
  expect(timeline.getAllByText(/^(Submitted|In review)$/).map(({ props }) => props.children)).toEqual([
    'Submitted',
    'In review',
  ]);
  expect(screen.getByText('Dana Whitlock')).toBeOnTheScreen();
  await tap('Messages', 'tab');
  await screen.findByText(/No messages yet/);
  await backend.callAs(expert, sendMessage, { id, body: 'Welcome aboard' });
  expect(await screen.findByText('Welcome aboard')).toBeOnTheScreen();
});

test('acceptance check 10: Staff permissions', async () => {
  const member = await backend.addUser();
  await startDraft(member, true);
  await backend.callAs(member, submitApplication, { id });
  await expect(backend.callAs(member, changeStatus, { id, status: 'funded' })).rejects.toMatchObject({
    response: { status: 403, data: { error: { code: 'forbidden' } } },
  });
  expect((await backend.callAs(member, getApplication, { id })).status).toBe('submitted');
});

test('acceptance check 11: Denied photo permission', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const member = await backend.addUser();
  await startDraft(member);
  await openAs(member, `/application/${id}`);
  await tap('Step 5: Documents');
  await tap('Add a document');
  await tap('Choose a photo');

  expect(await screen.findByText(/open Settings, choose .*Photos/)).toBeOnTheScreen();
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await tap('Close');
  await tap('Next');
  expect(await screen.findByText('Step 6 of 6')).toBeOnTheScreen();
});

test('the offline copy of a draft follows a change made while the app was closed, and goes with the draft', async () => {
  const onDevice = async () => JSON.stringify(await Storage.multiGet(await Storage.getAllKeys()));
  const member = await backend.addUser();
  await startDraft(member);
  await openAs(member, '/loans');
  await waitFor(async () => expect(await onDevice()).toContain('480-555-0142'));
  await backend.callAs(member, saveDraft, { id, answers: { phone: '480-555-0199' } });
  restartApp('/loans');
  await screen.findByText(/48 Larkspur Way/);
  await refresh(listApplications);
  await waitFor(async () => expect(await onDevice()).toContain('480-555-0199'));

  await tap(/48 Larkspur Way/);
  await tap('Delete draft');
  await tap('Delete');
  await waitFor(async () => expect(await onDevice()).not.toContain('480-555-0199'));
});
