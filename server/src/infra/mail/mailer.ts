import type { SendMailOptions } from 'nodemailer';
import { SECOND_MS } from '../clock';

export interface Mailer {
  send(message: SendMailOptions): Promise<void>;
}

export async function smtpMailer(url: string): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 10 * SECOND_MS,
    socketTimeout: 30 * SECOND_MS,
  });
  return { send: async (message) => void (await transport.sendMail(message)) };
}
