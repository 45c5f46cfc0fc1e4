import { BackendError, SIGN_IN_CODE_LIFETIME_MINUTES } from '@tableside/core/backendApi';
import nodemailer from 'nodemailer';
import type { Config } from '../config.ts';

const SMTP_TIMEOUT_MS = 15_000;

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  // With a URL, Nodemailer reads its options from the query alone.
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    async sendSignInCode(email, code) {
      try {
        await transport.sendMail({
          from: MAIL_FROM,
          to: email,
          subject: `${code} is your Tableside code`,
          text: [
            `Enter this code in Tableside to sign in: ${code}`,
            `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
            'If you did not ask for it, you can ignore this email.',
          ].join('\n\n'),
        });
      } catch (cause) {
        throw new BackendError('mailFailed', { cause });
      }
    },
  };
}
