import { emailSchema } from '@flipwright/core/accounts';
import { INVITATION_DAYS } from '@flipwright/core/api/staff';
import type { Command } from 'commander';
import { activeAdminIds } from '../accounts/users';
import { AppError } from '../infra/errors';
import type { WithServices } from '../infra/feature';
import type { Services } from '../infra/services';
import { createInvitation } from './invite';

/** Null once there is an administrator. Each call replaces the link before it. */
export function firstAdminLink(services: Services): Promise<string | null> {
  return services.db.transaction(async (tx) => {
    if ((await activeAdminIds(tx)).length > 0) return null;
    return (await createInvitation(services, tx, { email: null, role: 'admin', invitedBy: null })).link;
  });
}

export function addCreateAdminCommand(program: Command, withServices: WithServices): void {
  program
    .command('create-admin')
    .argument('<email>')
    .description('print a single-use link that makes this address an administrator')
    .action(async (typed: string) => {
      const { data: email } = emailSchema.safeParse(typed);
      if (!email) throw new AppError('invalid_input', `"${typed}" is not an email address.`);
      const { link } = await withServices((services) =>
        services.db.transaction((tx) => createInvitation(services, tx, { email, role: 'admin', invitedBy: null })),
      );
      console.error(`While the server runs, open this link as ${email}. It works once, for ${INVITATION_DAYS} days.`);
      console.log(link);
    });
}
