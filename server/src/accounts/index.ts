import * as api from '@flipwright/core/api/auth';
import type { Feature } from '../infra/feature';
import { publicRoute, route } from '../infra/http/route';
import { signOut } from './sessions';
import { signIn, signUp } from './sign-in';

export const accountsFeature: Feature = {
  routes: [
    publicRoute(api.signUp, signUp),
    publicRoute(api.signIn, signIn),
    route(api.signOut, signOut),
    route(api.getMe, async ({ user }) => user),
  ],
};
