import type { User } from '@flipwright/core/accounts';
import type { Command } from 'commander';
import type { Transaction } from './database/database';
import type { Route } from './http/route';
import type { AnyJob, AnyTask } from './jobs/job';
import type { Services } from './services';

/** What one feature tells the others, inside the transaction that makes it true. */
export interface FeatureEvents {
  /** Just before the user's row goes. Rows that reference it with a cascade need no handler. */
  accountDeleting: { userId: string };
  /** A dataset became visible or was removed. `ownerId` is null for a shared one. */
  datasetsChanged: { ownerId: string | null };
  /** Someone joined the staff, left it, or was deactivated or reactivated. */
  staffChanged: { userId: string };
  assumptionsChanged: { userId: string };
}

type EventHandlers = {
  [Name in keyof FeatureEvents]?: (services: Services, tx: Transaction, event: FeatureEvents[Name]) => Promise<void>;
};

export type WithServices = <T>(work: (services: Services) => Promise<T>) => Promise<T>;

export interface DemoUsers {
  member: User;
  otherMember: User;
  expert: User;
  admin: User;
}

export interface Feature {
  routes: Route[];
  jobs?: AnyJob[];
  /** Work that is run in a worker thread directly, not through the job queue. */
  tasks?: AnyTask[];
  on?: EventHandlers;
  addCommands?: (program: Command, withServices: WithServices) => void;
  /** Runs each time `flipwright serve` starts. */
  prepare?: (services: Services) => Promise<void>;
  /** This feature's part of "Download my data". */
  exportData?: (services: Services, userId: string) => Promise<Record<string, unknown>>;
  fillDemo?: (services: Services, users: DemoUsers) => Promise<void>;
}

// Declared here, as a feature is made of functions of the services.
declare module './services' {
  interface Services {
    features: readonly Feature[];
  }
}

export async function announce<Name extends keyof FeatureEvents>(
  services: Services,
  tx: Transaction,
  name: Name,
  event: FeatureEvents[Name],
): Promise<void> {
  for (const feature of services.features) await feature.on?.[name]?.(services, tx, event);
}
