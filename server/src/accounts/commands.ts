import { RESET_CODE_MINUTES } from '@flipwright/core/accounts';
import type { Command } from 'commander';
import { audit } from '../infra/audit';
import type { Transaction } from '../infra/database/database';
import { AppError } from '../infra/errors';
import type { WithServices } from '../infra/feature';
import type { Services } from '../infra/services';
import { issueResetCode } from './password/reset-password';
import { activeSecondFactor } from './second-factor/check';
import { removeSecondFactor } from './second-factor/manage';
import { endSessions } from './sessions';
import { findAccount } from './users';

function asOperator<T>(
  services: Services,
  email: string,
  action: string,
  work: (tx: Transaction, userId: string) => Promise<T>,
): Promise<T> {
  return services.db.transaction(async (tx) => {
    const account = await findAccount(tx, 'email', email.trim().toLowerCase());
    if (!account) throw new AppError('not_found', `No account has the email ${email}.`);
    await audit(services, tx, { actorId: null, action, subjectId: account.user.id, details: {} });
    return work(tx, account.user.id);
  });
}

export function addAccountCommands(program: Command, withServices: WithServices): void {
  program
    .command('reset-password <email>')
    .description('print a single-use code with which a user chooses a new password')
    .action((email: string) =>
      withServices(async (services) => {
        console.log(
          await asOperator(services, email, 'account.reset_code_issued', (tx, userId) =>
            issueResetCode(services, tx, userId, null),
          ),
        );
        console.error(
          `They enter it under "Forgot your password?" on the sign-in screen within ${RESET_CODE_MINUTES} minutes.`,
        );
      }),
    );
  program
    .command('reset-second-factor <email>')
    .description('turn off two-step sign-in for a user who has lost their authenticator and recovery codes')
    .action((email: string) =>
      withServices(async (services) => {
        await asOperator(services, email, 'account.second_factor_reset', async (tx, userId) => {
          if (!(await activeSecondFactor(tx, userId))) throw new AppError('conflict', `${email} has no second factor.`);
          await removeSecondFactor(services, tx, userId);
          await endSessions(tx, userId);
        });
        console.log(`Two-step sign-in is off for ${email}, and every device is signed out.`);
      }),
    );
}
