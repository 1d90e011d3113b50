import { createPost, getThread, saveMembership } from '@flipwright/core/api/community';
import { getApplication, startApplication, submitApplication } from '@flipwright/core/api/loans';
import { inventedAnswers } from '@flipwright/core/loans/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { backend } from '@/testing/backend';
import { layOutLists, openAs, tap, type } from '@/testing/open-app';

test('an expert opens a file from the queue and pre-approves it', async () => {
  const [member, expert] = [await backend.addUser({ name: 'Ana Reyes' }), await backend.addUser({ role: 'expert' })];
  const answers = inventedAnswers();
  await backend.callAs(member, startApplication, { id: 'file', kind: 'pre_approval', answers });
  await backend.callAs(member, submitApplication, { id: 'file' });

  await openAs(expert, '/staff/queue');
  await screen.findByLabelText('Status: Open (1)');
  await layOutLists();
  await tap(/Ana Reyes/);
  expect(await screen.findByTestId('Loan to ARV')).toHaveTextContent('67.5%');
  await tap('Issue terms');
  await tap('Pre-approve', 'radio');
  await type('Rate', '11');
  await type('Term', '12');
  fireEvent.press(screen.getAllByRole('button', { name: 'Issue terms' }).at(-1)!);

  expect(await screen.findByText('11% for 12 months')).toBeOnTheScreen();
  expect((await backend.callAs(member, getApplication, { id: 'file' })).status).toBe('pre_approved');
});

test('a member accepts the posting terms and replies to a post', async () => {
  const author = await backend.addUser();
  await backend.callAs(author, saveMembership, { displayName: 'Author', acceptsTerms: true });
  await backend.callAs(author, createPost, { id: 'post', title: 'Roof first?', body: '', state: 'AZ' });

  await openAs(await backend.addUser({ name: 'Tom Marsh' }), '/community/post');
  await type('Your reply', 'Always.');
  await tap('Reply');
  await tap('I accept the posting terms', 'checkbox');
  await tap('Accept and post');

  expect(await screen.findByText('1 reply')).toBeOnTheScreen();
  const { comments } = await backend.callAs(author, getThread, { id: 'post' });
  expect(comments).toMatchObject([{ body: 'Always.', author: { displayName: 'Tom M.' } }]);
});
