import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

/**
 * @typedef {object} Mailer
 * @property {(mail: { to: string, subject: string, text: string }) => Promise<void>} sendMail
 *   Rejects when the mail was not accepted for delivery.
 */

/** @returns {Mailer} */
export function createSmtpMailer({ url, from }) {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
