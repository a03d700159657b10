// Sign-in codes through the real mailer and a real SMTP server.
import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createLogger } from '../../server/platform/logger.js';
import { createSmtpMailer } from '../../server/platform/smtpMailer.js';
import { startSmtpMailbox } from '../support/smtpMailbox.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer({ logger: createLogger('silent') });
after(() => server.close());

const requestCode = (email) => server.anonymousClient.post('/auth/code', { email });
const submitCode = (email, code) => server.anonymousClient.post('/auth/login', { email, code });
const waitForever = () => new Promise(() => {});

/** Routes the server's mail to a new SMTP server for one test. `urlParts` extend its address. */
async function connectSmtpServer(t, options, urlParts) {
  const mailbox = await startSmtpMailbox({ closeTimeout: 1, ...options });
  t.after(() => mailbox.close());
  const url = Object.assign(new URL(mailbox.url), urlParts).href;
  const mailer = createSmtpMailer({ url, from: 'hello@example.com' });
  t.mock.method(server.mailbox, 'sendMail', mailer.sendMail);
  return mailbox;
}

describe('a mail server that delivers but is slow to acknowledge', () => {
  it('does not keep the request from answering', async (t) => {
    await connectSmtpServer(t, { onDelivered: waitForever });
    assert.deepEqual(await requestCode('slow@example.com'), { email: 'slow@example.com' });
  });

  it('does not keep the delivered code from working', async (t) => {
    let login;
    await connectSmtpServer(t, {
      async onDelivered(code) {
        login = await submitCode('early@example.com', code);
      },
    });
    await requestCode('early@example.com');
    assert.equal(login.user.email, 'early@example.com');
  });

  it('leaves the code valid when the connection times out', async (t) => {
    const urlParts = { search: '?socketTimeout=1000' };
    const mailbox = await connectSmtpServer(t, { onDelivered: waitForever }, urlParts);
    await requestCode('timeout@example.com');
    const code = mailbox.readCode('timeout@example.com');
    assert.ok((await submitCode('timeout@example.com', code)).token);
  });

  it("leaves a resend's code valid when the first mail is acknowledged last", async (t) => {
    const email = 'overtaken@example.com';
    let acknowledgeFirstMail;
    const mailbox = await connectSmtpServer(t, {
      async onDelivered() {
        if (acknowledgeFirstMail) return;
        await new Promise((resolve) => {
          acknowledgeFirstMail = resolve;
        });
      },
    });
    const firstRequest = requestCode(email);
    await waitUntil(() => acknowledgeFirstMail, 'the first mail');
    await requestCode(email);
    acknowledgeFirstMail();
    await firstRequest;
    assert.ok((await submitCode(email, mailbox.readCode(email))).token);
  });
});

describe('a mail server that refuses the mail', () => {
  it("does not use up the address's five requests", async (t) => {
    await connectSmtpServer(t, {
      onRcptTo: (_address, _session, reply) => reply(new Error('Refused')),
    });
    for (let count = 0; count < 6; count += 1) {
      await assert.rejects(requestCode('refused@example.com'), { code: 'mail_failed' });
    }
  });
});

describe('an SMTP login', () => {
  const LOGIN = { username: 'thumbwar', password: 'secret' };

  function createLoginRecorder() {
    const logins = [];
    function onAuth({ username }, { secure }, reply) {
      logins.push({ username, isEncrypted: secure });
      reply(null, { user: username });
    }
    return { logins, onAuth };
  }

  it('is not sent to a server that offers no TLS', async (t) => {
    const { logins, onAuth } = createLoginRecorder();
    await connectSmtpServer(t, { onAuth, allowInsecureAuth: true }, LOGIN);
    await assert.rejects(requestCode('plain@example.com'), { code: 'mail_failed' });
    assert.deepEqual(logins, []);
  });

  it('is sent after STARTTLS', async (t) => {
    const { logins, onAuth } = createLoginRecorder();
    // The test server's certificate is self-signed.
    const urlParts = { ...LOGIN, search: '?tls.rejectUnauthorized=false' };
    await connectSmtpServer(t, { onAuth, disabledCommands: [] }, urlParts);
    await requestCode('encrypted@example.com');
    assert.deepEqual(logins, [{ username: 'thumbwar', isEncrypted: true }]);
  });
});
