import { Command } from 'commander';
import { registerGrantCommand } from './billing/command.js';
import { registerImportCommand } from './catalogue/command.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { registerModerationCommands } from './moderation/command.js';
import { systemClock } from './platform/clock.js';
import { createLogger } from './platform/logger.js';
import { exitWithError } from './platform/process.js';
import { loadDatabaseSettings } from './settings.js';

/** Runs `work({ db, clock, logger })` on the migrated database, then disconnects. */
async function runWithContext(work) {
  const { DATABASE_URL } = loadDatabaseSettings();
  const logger = createLogger('warn');
  const db = createPool(DATABASE_URL, logger);
  try {
    await migrateDatabase(db, logger);
    await work({ db, clock: systemClock, logger });
  } finally {
    await db.end();
  }
}

const program = new Command('npm run admin --').description("Thumbwar's operator commands");
registerImportCommand(program, runWithContext);
registerGrantCommand(program, runWithContext);
registerModerationCommands(program, runWithContext);

await program.parseAsync().catch(exitWithError);
