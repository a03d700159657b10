import { fileURLToPath } from 'node:url';
import { createServer } from './createServer.js';
import { systemClock } from './platform/clock.js';
import { createLogger } from './platform/logger.js';
import { closeOnSignal, exitWithError } from './platform/process.js';
import { createSmtpMailer } from './platform/smtpMailer.js';
import { loadServerSettings } from './settings.js';

try {
  const settings = loadServerSettings();
  const server = await createServer({
    settings,
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    webDirectory: fileURLToPath(new URL('../dist', import.meta.url)),
  });
  await server.listen(settings.PORT);
  server.jobs.start();
  closeOnSignal(server.close);
} catch (error) {
  exitWithError(error);
}
