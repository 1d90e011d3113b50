import * as api from '@flipwright/core/api/auth';
import { accessCase } from '../../testing/access-case';
import { TEST_PASSWORD } from '../../testing/server';

export const accessCases = [
  accessCase(api.signUp, () => ({
    email: 'new@example.com',
    password: TEST_PASSWORD,
    name: 'New',
    state: 'AZ',
    flipsCompleted: 0,
  })),
  accessCase(api.signIn, ({ owner }) => ({ email: owner.user.email, password: TEST_PASSWORD })),
  accessCase(api.signOut, () => ({})),
  accessCase(api.getMe, () => ({})),
];
