import { CONFIRMATION_LINK_DAYS, RESET_CODE_MINUTES } from '@flipwright/core/accounts';
import type { Transaction } from '../infra/database/database';
import type { Letter } from '../infra/mail/letter';
import type { Services } from '../infra/services';
import { publicLink } from '../infra/settings';
import { notify } from './notify';

// These two reach addresses that nobody has confirmed, so they hold no text that a user wrote.

export function confirmationLetter({ settings }: Services, token: string): Letter {
  return {
    subject: 'Confirm your email for Flipwright',
    paragraphs: [
      'Confirm this address to use it with your Flipwright account and to get lead alerts and loan updates.',
    ],
    action: { label: 'Confirm my email', url: publicLink(settings, `/account/confirm?token=${token}`) },
    footer: `The link works for ${CONFIRMATION_LINK_DAYS} days. If you did not ask for it, ignore this email.`,
  };
}

export function resetLetter(code: string): Letter {
  return {
    subject: 'Your Flipwright reset code',
    paragraphs: ['Enter this code in Flipwright to choose a new password:', code],
    footer: `It works once, for ${RESET_CODE_MINUTES} minutes. If you did not ask for it, ignore this email: your password has not changed.`,
  };
}

/** Tells the user of a change to how they sign in. It cannot be muted. */
export async function alertToChange(
  services: Services,
  tx: Transaction,
  userId: string,
  subject: string,
): Promise<void> {
  await notify(services, tx, userId, null, {
    subject,
    paragraphs: [
      `${subject}. If that was you, there is nothing more to do.`,
      'If it was not, reset your password from the sign-in screen now. That signs out every device.',
    ],
    action: { label: 'Open Flipwright', url: publicLink(services.settings, '/profile') },
  });
}
