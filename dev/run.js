// `npm run dev`: the real server, which restarts on edits, and the Expo dev server.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import { concurrently } from 'concurrently';
import { exitWithError } from '../server/platform/process.js';
import { DEV_PORTS } from './ports.js';
import { runAdminQuery } from './server/databases.js';

const EXPO_LOGIN_TIMEOUT_MS = 10_000;

/** False without an Expo login, and also when Expo's API cannot be reached to confirm one. */
function hasExpoLogin() {
  const options = { shell: true, stdio: 'ignore', timeout: EXPO_LOGIN_TIMEOUT_MS };
  return spawnSync('expo whoami', options).status === 0;
}

async function assertPortIsFree(port) {
  const probe = net.createServer().listen(port);
  await once(probe, 'listening').catch((error) => {
    throw new Error(`Cannot use port ${port} (${error.code}). Free it, or set PORT or EXPO_PORT.`);
  });
  await once(probe.close(), 'close');
}

function printAddresses({ isExpoOnline }) {
  const lanAddress = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  console.log('\nThumbwar is starting.');
  console.log(`  In a browser:           http://localhost:${DEV_PORTS.expo}`);
  if (lanAddress) {
    console.log(`  In a phone's browser:   http://${lanAddress}:${DEV_PORTS.expo}`);
    console.log(`  On a phone, in Expo Go: exp://${lanAddress}:${DEV_PORTS.expo}`);
  }
  if (lanAddress && !isExpoOnline) {
    console.log('  Expo Go on an iPhone also needs internet, and `npx expo login` before this.');
  }
  console.log();
}

try {
  await runAdminQuery('SELECT 1');
  for (const port of Object.values(DEV_PORTS)) await assertPortIsFree(port);
} catch (error) {
  exitWithError(error);
}

// Expo Go on an iPhone refuses a manifest without the developer's account, which --offline omits.
// Without --offline, a developer who is logged in but has no internet gets no manifest at all.
const isExpoOnline = hasExpoLogin();

printAddresses({ isExpoOnline });
const { result } = concurrently(
  [
    { command: 'node --watch --watch-preserve-output dev/server/main.js' },
    {
      command: `expo start ${isExpoOnline ? '--lan' : '--offline'} --port ${DEV_PORTS.expo} dev`,
      // Metro cannot serve a lazy chunk of src/, which is outside the dev/ project.
      env: { EXPO_PUBLIC_DEV_SERVER_PORT: DEV_PORTS.server, EXPO_NO_METRO_LAZY: '1' },
    },
  ],
  { raw: true, killOthersOn: ['success', 'failure'] },
);
await result.catch(() => process.exit(1));
