import { z } from 'zod';
import {
  authenticatorCodeSchema,
  codeSchema,
  contactDetailsSchema,
  deviceKeySchema,
  deviceSchema,
  emailSchema,
  newPasswordSchema,
  NOTIFICATION_TOPICS,
  passwordSchema,
  securitySchema,
  userSchema,
} from '../accounts';
import { byId, defineEndpoint, fileOutput, noInput, noOutput } from './endpoint';

const withPassword = z.object({ password: passwordSchema });
const withBothFactors = withPassword.extend({ secondFactorCode: codeSchema });
const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });
const policySchema = z.object({ requiredOfStaff: z.boolean() });

export const updateProfile = defineEndpoint({
  method: 'put',
  path: '/me',
  summary: 'Change contact details',
  access: 'signedIn',
  input: contactDetailsSchema,
  output: userSchema,
});

export const setNotification = defineEndpoint({
  method: 'put',
  path: '/me/notifications/{topic}',
  summary: 'Turn one kind of email on or off',
  access: 'signedIn',
  input: z.object({ topic: z.enum(NOTIFICATION_TOPICS), isOn: z.boolean() }),
  output: userSchema,
});

export const getSecurity = defineEndpoint({
  method: 'get',
  path: '/me/security',
  summary: 'The state of the second factor and of a change of email',
  access: 'signedIn',
  input: noInput,
  output: securitySchema,
});

export const changePassword = defineEndpoint({
  method: 'post',
  path: '/me/password',
  summary: 'Change the password and end every other session',
  access: 'signedIn',
  input: withPassword.extend({ newPassword: newPasswordSchema, deviceKey: deviceKeySchema.optional() }),
  output: noOutput,
});

export const changeEmail = defineEndpoint({
  method: 'post',
  path: '/me/email',
  summary: 'Change the email. A confirmed address stays in use until the new one is confirmed',
  access: 'signedIn',
  input: withPassword.extend({ email: emailSchema }),
  output: userSchema,
});

export const cancelEmailChange = defineEndpoint({
  method: 'delete',
  path: '/me/pending-email',
  summary: 'Keep the present email',
  access: 'signedIn',
  input: noInput,
  output: noOutput,
});

export const resendConfirmation = defineEndpoint({
  method: 'post',
  path: '/me/email/confirmation',
  summary: 'Send the confirmation link again',
  access: 'signedIn',
  input: noInput,
  output: noOutput,
});

export const listDevices = defineEndpoint({
  method: 'get',
  path: '/me/devices',
  summary: 'Where this account is signed in',
  access: 'signedIn',
  input: noInput,
  output: z.object({ devices: z.array(deviceSchema) }),
});

export const signOutDevice = defineEndpoint({
  method: 'delete',
  path: '/me/devices/{id}',
  summary: 'End one session',
  access: 'owner',
  input: byId,
  output: noOutput,
});

export const signOutOtherDevices = defineEndpoint({
  method: 'delete',
  path: '/me/devices',
  summary: 'End every session but this one',
  access: 'signedIn',
  input: noInput,
  output: noOutput,
});

export const beginSecondFactor = defineEndpoint({
  method: 'post',
  path: '/me/second-factor/begin',
  summary: 'Make a key for an authenticator app',
  access: 'signedIn',
  input: withPassword,
  output: z.object({
    key: z.string(),
    uri: z.string(),
    /** The QR code of `uri`: a row of 0s and 1s for each line, 1 being dark. */
    qrRows: z.array(z.string()),
  }),
});

export const turnOnSecondFactor = defineEndpoint({
  method: 'post',
  path: '/me/second-factor/turn-on',
  summary: 'Prove that the authenticator app has the key, and end every other session',
  access: 'signedIn',
  input: z.object({ secondFactorCode: authenticatorCodeSchema }),
  output: recoveryCodesSchema,
});

export const turnOffSecondFactor = defineEndpoint({
  method: 'post',
  path: '/me/second-factor/turn-off',
  summary: 'Stop asking for a second factor',
  access: 'signedIn',
  input: withBothFactors,
  output: noOutput,
});

export const renewRecoveryCodes = defineEndpoint({
  method: 'post',
  path: '/me/second-factor/recovery-codes',
  summary: 'Replace the recovery codes',
  access: 'signedIn',
  input: withBothFactors,
  output: recoveryCodesSchema,
});

export const getSecondFactorPolicy = defineEndpoint({
  method: 'get',
  path: '/second-factor-policy',
  summary: 'Whether staff must use a second factor, and how many have none',
  access: 'admin',
  input: noInput,
  output: policySchema.extend({ staffWithout: z.int() }),
});

export const setSecondFactorPolicy = defineEndpoint({
  method: 'put',
  path: '/second-factor-policy',
  summary: 'Require a second factor of staff, or stop requiring it',
  access: 'admin',
  input: policySchema,
  output: noOutput,
});

export const downloadMyData = defineEndpoint({
  method: 'get',
  path: '/me/data',
  summary: 'A ZIP archive of the records and files of this account',
  access: 'signedIn',
  input: noInput,
  output: fileOutput,
});

export const deleteAccount = defineEndpoint({
  method: 'post',
  path: '/me/delete',
  summary: 'Delete this account. Submitted loan applications are closed and kept',
  access: 'signedIn',
  input: withPassword,
  output: noOutput,
});
