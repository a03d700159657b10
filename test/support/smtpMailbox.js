import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createMailbox } from '../../dev/server/mailbox.js';

/**
 * Starts a real SMTP server on loopback that delivers into a mailbox. It acknowledges a mail once
 * `onDelivered(code)` has resolved. Other options go to SMTPServer.
 */
export async function startSmtpMailbox({ onDelivered, ...serverOptions } = {}) {
  const mailbox = createMailbox();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...serverOptions,
    async onData(stream, { envelope }, acknowledge) {
      const [, subject] = (await text(stream)).match(/^Subject: (.*)$/m);
      const to = envelope.rcptTo[0].address;
      await mailbox.sendMail({ to, subject });
      await onDelivered?.(mailbox.readCode(to));
      acknowledge();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    readCode: mailbox.readCode,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
