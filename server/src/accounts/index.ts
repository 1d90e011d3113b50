import * as account from '@flipwright/core/api/account';
import * as auth from '@flipwright/core/api/auth';
import type { Feature } from '../infra/feature';
import { publicRoute, route } from '../infra/http/route';
import { cancelEmailChange, changeEmail } from './email/change-email';
import { changePassword } from './password/change-password';
import { addAccountCommands } from './commands';
import { confirmEmail, resendConfirmation } from './email/confirm-email';
import { deleteAccount } from './own-data/delete-account';
import { devicesOf, signOut, signOutDevice, signOutOtherDevices } from './devices';
import { downloadMyData } from './own-data/download-data';
import { dropExpiredJob } from './drop-expired';
import { getSecurity, setNotification, updateProfile } from './profile';
import { requestPasswordReset, resetPassword } from './password/reset-password';
import { beginSecondFactor, renewRecoveryCodes, turnOffSecondFactor, turnOnSecondFactor } from './second-factor/manage';
import { getSecondFactorPolicy, setSecondFactorPolicy } from './second-factor/policy';
import { signIn } from './sign-in';
import { signUp } from './sign-up';
import { findAccount } from './users';

export const accountsFeature: Feature = {
  routes: [
    publicRoute(auth.signUp, signUp),
    publicRoute(auth.signIn, signIn),
    publicRoute(auth.requestPasswordReset, requestPasswordReset),
    publicRoute(auth.resetPassword, resetPassword),
    publicRoute(auth.confirmEmail, confirmEmail),
    route(auth.signOut, signOut),
    route(auth.getMe, async ({ user }) => user),
    route(account.updateProfile, updateProfile),
    route(account.setNotification, setNotification),
    route(account.getSecurity, getSecurity),
    route(account.changePassword, changePassword),
    route(account.changeEmail, changeEmail),
    route(account.cancelEmailChange, cancelEmailChange),
    route(account.resendConfirmation, resendConfirmation),
    route(account.listDevices, async (context) => ({
      devices: await devicesOf(context, context.user.id, context.sessionId),
    })),
    route(account.signOutDevice, signOutDevice),
    route(account.signOutOtherDevices, signOutOtherDevices),
    route(account.beginSecondFactor, beginSecondFactor),
    route(account.turnOnSecondFactor, turnOnSecondFactor),
    route(account.turnOffSecondFactor, turnOffSecondFactor),
    route(account.renewRecoveryCodes, renewRecoveryCodes),
    route(account.getSecondFactorPolicy, getSecondFactorPolicy),
    route(account.setSecondFactorPolicy, setSecondFactorPolicy),
    route(account.downloadMyData, downloadMyData),
    route(account.deleteAccount, deleteAccount),
  ],
  jobs: [dropExpiredJob],
  addCommands: addAccountCommands,
  exportData: async (services, userId) => ({
    account: (await findAccount(services.db.read, 'id', userId))?.user,
    devices: await devicesOf(services, userId),
  }),
};
