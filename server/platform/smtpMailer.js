import { createTransport } from 'nodemailer';
import { MINUTE_MS } from '../../rules/time.js';

const SMTP_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * @typedef {object} Mailer
 * @property {(mail: { to: string, subject: string, text: string }) => Promise<void>} sendMail
 *   Rejects unless the mail was accepted for delivery. The error has `mayHaveArrived` set if the
 *   mail server neither accepted nor refused it.
 */

/** True when an established connection ended or fell silent without a reply. */
function isUnanswered({ code, responseCode, syscall, timeoutType }) {
  if (responseCode) return false;
  return timeoutType === 'SOCKET_TIMEOUT' || code === 'ECONNECTION' || syscall === 'read';
}

/** @returns {Mailer} */
export function createSmtpMailer({ url, from }) {
  const { username, password } = new URL(url);
  const transport = createTransport({
    url,
    // Otherwise the login goes out as plain text to a server that offers no STARTTLS.
    requireTLS: Boolean(username || password),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to, subject, text });
      } catch (error) {
        throw Object.assign(error, { mayHaveArrived: isUnanswered(error) });
      }
    },
  };
}
