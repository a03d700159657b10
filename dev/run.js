// `npm run dev`: the real server, which restarts on edits, and the Expo dev server.
import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import { concurrently } from 'concurrently';
import { exitWithError } from '../server/platform/process.js';
import { DEV_PORTS } from './ports.js';
import { runAdminQuery } from './server/databases.js';

async function assertPortIsFree(port) {
  const probe = net.createServer().listen(port);
  await once(probe, 'listening').catch((error) => {
    throw new Error(`Cannot use port ${port} (${error.code}). Free it, or set PORT or EXPO_PORT.`);
  });
  await once(probe.close(), 'close');
}

function printAddresses() {
  const lanAddress = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  console.log('\nThumbwar is starting.');
  console.log(`  In a browser:           http://localhost:${DEV_PORTS.expo}`);
  if (lanAddress) {
    console.log(`  In a phone's browser:   http://${lanAddress}:${DEV_PORTS.expo}`);
    console.log(`  On a phone, in Expo Go: exp://${lanAddress}:${DEV_PORTS.expo}`);
  }
  console.log();
}

try {
  await runAdminQuery('SELECT 1');
  for (const port of Object.values(DEV_PORTS)) await assertPortIsFree(port);
} catch (error) {
  exitWithError(error);
}

printAddresses();
const { result } = concurrently(
  [
    { command: 'node --watch --watch-preserve-output dev/server/main.js' },
    {
      // --offline skips Expo's account and version checks, which need its hosted API.
      command: `expo start --offline --port ${DEV_PORTS.expo} dev`,
      // Metro cannot serve a lazy chunk of src/, which is outside the dev/ project.
      env: { EXPO_PUBLIC_DEV_SERVER_PORT: DEV_PORTS.server, EXPO_NO_METRO_LAZY: '1' },
    },
  ],
  { raw: true, killOthersOn: ['success', 'failure'] },
);
await result.catch(() => process.exit(1));
