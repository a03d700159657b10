// The production entry point, as a real process with a real SMTP server.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, describe, it } from 'node:test';
import { promisify } from 'node:util';
import { runAdminCommand, startServerProcess } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { waitUntil } from '../support/waitUntil.js';

const SERVICE_RESTART_CLOSE_CODE = 1012;

const database = await createTestDatabase();
const server = await startServerProcess({ databaseUrl: database.url });
after(async () => {
  await server.close();
  await database.drop();
});

describe('npm start', () => {
  it('names each invalid setting and exits', async () => {
    const env = { DATABASE_URL: database.url, SMTP_URL: '', MAIL_FROM: 'a@b.example', PORT: 'x' };
    await assert.rejects(promisify(execFile)(process.execPath, ['server/main.js'], { env }), {
      code: 1,
      stderr: /PORT: must be a port number\n {2}SMTP_URL: is required/,
    });
  });

  it('answers /health', async () => {
    assert.deepEqual(await server.anonymousClient.get('/health'), { status: 'ok' });
  });

  it('has no test login', async () => {
    const user = await server.signUp();
    await assert.rejects(user.post('/dev/login', { handle: user.handle }), { status: 404 });
  });

  it('accepts no receipt', async () => {
    const user = await server.signUp();
    await assert.rejects(user.post('/billing/receipts', { receipt: `premium:${user.id}` }), {
      code: 'billing_unavailable',
    });
  });

  it('logs no token or email address', async () => {
    const user = await server.signUp();
    await user.get('/contacts');
    await waitUntil(() => server.logLines.some((line) => line.includes('/contacts')), 'a log line');
    const leakingLines = server.logLines.filter(
      (line) => line.includes(user.token) || line.includes(user.email),
    );
    assert.deepEqual(leakingLines, []);
  });

  it('closes its sockets and exits with 0 on SIGTERM', async () => {
    const secondServer = await startServerProcess({ databaseUrl: database.url });
    const socket = await (await secondServer.signUp()).openSocket();
    assert.equal(await secondServer.close('SIGTERM'), 0);
    assert.equal(await socket.closed, SERVICE_RESTART_CLOSE_CODE);
  });
});

describe('npm run admin -- grant', () => {
  it('gives a plan to a handle in any letter case', async () => {
    const user = await server.signUp({ handle: 'Lucky' });
    await runAdminCommand(database.url, ['grant', '@lucky', 'premium', '--days', '3']);
    assert.equal((await user.get('/me')).tier, 'premium');
  });

  it('fails for an unknown handle', async () => {
    await assert.rejects(runAdminCommand(database.url, ['grant', 'nobody', 'couple']), {
      stderr: 'No user has the handle "nobody".\n',
    });
  });
});
