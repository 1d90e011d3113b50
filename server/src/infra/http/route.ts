import type { User } from '@flipwright/core/accounts';
import type { Endpoint, OutputOf, ParsedInputOf } from '@flipwright/core/api/endpoint';
import type { Services } from '../services';

export interface Identity {
  user: User;
  sessionId: string;
}

/** The services, and the user on whose behalf they are used. */
export interface UserContext extends Services {
  user: User;
}

export interface PublicContext extends Services {
  clientAddress: string;
  header(name: string): string | undefined;
  /** An upload's bytes as they arrive. Reading past the endpoint's limit throws. */
  body(): AsyncIterable<Uint8Array>;
}

export type SignedInContext = PublicContext & Identity;

type Handler<Context, E extends Endpoint> = (context: Context, input: ParsedInputOf<E>) => Promise<OutputOf<E>>;

export interface Route {
  endpoint: Endpoint;
  handle(context: PublicContext, input: Record<string, unknown>): Promise<unknown>;
  isQuick?: boolean;
}

export function publicRoute<E extends Endpoint>(endpoint: E, handle: Handler<PublicContext, E>): Route {
  return { endpoint, handle };
}

export function route<E extends Endpoint>(endpoint: E, handle: Handler<SignedInContext, E>): Route {
  if (endpoint.access === 'public') throw new Error(`${endpoint.path} has no signed-in user: use publicRoute`);
  return { endpoint, handle };
}

/**
 * For a frequent read of well under a millisecond: those that arrive together are answered together. Longer work would
 * be slowed by that, as its garbage would live longer.
 */
export const quick = (read: Route): Route => ({ ...read, isQuick: true });
