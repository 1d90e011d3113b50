import * as account from '@flipwright/core/api/account';
import * as auth from '@flipwright/core/api/auth';
import { accessCase, type Cast } from '../../testing/access-case';
import { enroll, mailedCode, mailedToken, NEWCOMER, nextCode, password } from '../../testing/accounts';

// The other expert joins after a case is set up, and so has no authenticator.
const WITHOUT_AUTHENTICATOR = { alsoAllowed: [409] };
const callerOf = (cast: Cast) =>
  cast.callerName === 'stranger' || cast.callerName === 'otherExpert' ? cast.owner : cast[cast.callerName];

async function bothFactors(cast: Cast) {
  const { recoveryCodes } = await enroll(cast.server, callerOf(cast));
  return { password, secondFactorCode: recoveryCodes[0]! };
}

export const accessCases = [
  accessCase(auth.signUp, () => NEWCOMER),
  accessCase(auth.signIn, ({ owner }) => ({ email: owner.user.email, password })),
  accessCase(auth.signOut, () => ({})),
  accessCase(auth.getMe, () => ({})),
  accessCase(auth.requestPasswordReset, ({ owner }) => ({ email: owner.user.email })),
  accessCase(auth.resetPassword, async ({ server, owner }) => {
    const { email } = owner.user;
    await server.stranger.call(auth.requestPasswordReset, { email });
    return { email, password, code: await mailedCode(server, email) };
  }),
  accessCase(auth.confirmEmail, async ({ server, owner }) => {
    const email = `moved.${owner.user.email}`;
    await owner.call(account.changeEmail, { email, password });
    return { token: await mailedToken(server, email) };
  }),
  accessCase(account.updateProfile, ({ owner }) => ({ ...owner.user, phone: '928 555 0177' })),
  accessCase(account.setNotification, () => ({ topic: 'replies' as const, isOn: false })),
  accessCase(account.getSecurity, () => ({})),
  accessCase(account.changePassword, () => ({ password, newPassword: password })),
  accessCase(account.changeEmail, ({ owner }) => ({ password, email: `next.${owner.user.email}` })),
  accessCase(account.cancelEmailChange, () => ({})),
  accessCase(account.resendConfirmation, () => ({})),
  accessCase(account.listDevices, () => ({})),
  accessCase(account.signOutDevice, async ({ owner }) => {
    await owner.call(auth.signIn, { email: owner.user.email, password });
    return { id: (await owner.call(account.listDevices, {})).devices.at(-1)!.id };
  }),
  accessCase(account.signOutOtherDevices, () => ({})),
  accessCase(account.beginSecondFactor, () => ({ password })),
  accessCase(
    account.turnOnSecondFactor,
    async (cast) => {
      const { key } = await callerOf(cast).call(account.beginSecondFactor, { password });
      return { secondFactorCode: nextCode(cast.server, key) };
    },
    WITHOUT_AUTHENTICATOR,
  ),
  accessCase(account.turnOffSecondFactor, bothFactors, WITHOUT_AUTHENTICATOR),
  accessCase(account.renewRecoveryCodes, bothFactors, WITHOUT_AUTHENTICATOR),
  accessCase(account.getSecondFactorPolicy, () => ({})),
  accessCase(account.setSecondFactorPolicy, () => ({ requiredOfStaff: false })),
  accessCase(account.downloadMyData, () => ({})),
  accessCase(account.deleteAccount, async ({ server }) => {
    // The last admin cannot go.
    await server.addUser({ role: 'admin' });
    return { password };
  }),
];
