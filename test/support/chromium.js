import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell draws no browser window, so a test takes half the processor time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Resolves to loopback but is not a secure context, like a computer on the home network. */
export const INSECURE_HOSTNAME = 'thumbwar.test';

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: ['--disable-quic', `--host-resolver-rules=MAP ${INSECURE_HOSTNAME} 127.0.0.1`],
  };
}
