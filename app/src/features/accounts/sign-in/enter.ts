import type { resetPassword, signIn, signUp } from '@flipwright/core/api/auth';
import type { InputOf } from '@flipwright/core/api/endpoint';
import { call } from '@/api/client';
import { beginSession } from '@/api/session';
import { thisDeviceKey } from '../device-key';

type Entrance = typeof signIn | typeof signUp | typeof resetPassword;

export interface Credentials {
  email: string;
  password: string;
}

/** A sign-in or a reset that lacks only its second factor. */
export type FinishWithCode = (secondFactorCode: string) => Promise<void>;

export async function enter<E extends Entrance>(endpoint: E, input: InputOf<E>): Promise<void> {
  await beginSession(await call(endpoint, { ...input, deviceKey: await thisDeviceKey() }));
}
