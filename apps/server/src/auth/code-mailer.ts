import nodemailer from 'nodemailer';
import { HttpError } from '../http/http-error';
import { buildSignInMessage } from './sign-in-message';

const SMTP_TIMEOUT_MS = 5000;

/** Resolves once the SMTP server has accepted the message, and otherwise throws `HttpError`. */
export type SendCode = (email: string, code: string) => Promise<void>;

/** True when the server reports that the mailbox does not exist (enhanced status 5.1.x). */
function isUnknownRecipientError(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[1-3]\b/.test(response);
}

/** Each message opens its own connection, so sending recovers as soon as the SMTP server does. */
export function createCodeMailer(smtpUrl: string, mailFrom: string): SendCode {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async function sendCode(email, code) {
    try {
      await transport.sendMail({
        from: mailFrom,
        to: email,
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...buildSignInMessage(code),
      });
    } catch (error) {
      if (isUnknownRecipientError(error)) {
        throw new HttpError(422, 'undeliverable_email', 'The SMTP server rejected body.email');
      }
      const message = 'The SMTP server is unreachable or refused the message';
      throw new HttpError(503, 'mail_unavailable', message, { cause: error });
    }
  };
}
