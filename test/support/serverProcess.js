import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createApiClient } from './apiClient.js';
import { signUp } from './signUp.js';
import { startSmtpMailbox } from './smtpMailbox.js';
import { TEST_ENVIRONMENT } from './testEnvironment.js';

const MAIN_PATH = fileURLToPath(new URL('../../server/main.js', import.meta.url));
const { scripts } = createRequire(import.meta.url)('../../package.json');
const NODE_FLAGS = scripts.start.split(' ').filter((word) => word.startsWith('--'));
const ADMIN_PATH = fileURLToPath(new URL('../../server/admin.js', import.meta.url));

/** Runs what `npm start` runs, as a child process with a real SMTP server. */
export async function startServerProcess({ databaseUrl, port = 0, environment = {} }) {
  const mailbox = await startSmtpMailbox();
  const child = spawn(process.execPath, [...NODE_FLAGS, MAIN_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Thumbwar <hello@example.com>',
      PORT: String(port),
      LOG_LEVEL: 'info',
      ...TEST_ENVIRONMENT,
      ...environment,
    },
  });
  const exited = once(child, 'exit').then(async ([exitCode]) => {
    await mailbox.close();
    return exitCode;
  });

  const logLines = [];
  const boundPort = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Server is listening')) resolve(JSON.parse(line).port);
    });
    exited.then((exitCode) => reject(new Error(`The server exited with code ${exitCode}.`)));
  });
  const url = `http://127.0.0.1:${boundPort}`;

  return {
    url,
    port: boundPort,
    pid: child.pid,
    mailbox,
    logLines,
    anonymousClient: createApiClient(url),
    signUp: (profile) => signUp({ url, mailbox }, profile),

    /** Sends `signal` and resolves to the exit code. */
    close(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Runs `npm run admin -- ...commandArguments`. Resolves to `{ stdout, stderr }` on exit code 0. */
export function runAdminCommand(databaseUrl, commandArguments, environment) {
  return promisify(execFile)(process.execPath, [ADMIN_PATH, ...commandArguments], {
    env: { ...process.env, ...environment, DATABASE_URL: databaseUrl },
  });
}
