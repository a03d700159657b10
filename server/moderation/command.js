import { Argument } from 'commander';
import { resolveHandleArgument } from '../people/actions.js';
import { makeModerator } from './queries.js';
import { listHiddenContent } from './reversalQueries.js';
import { liftSuspension, RESTORABLE_TYPES, restoreContent } from './reversals.js';

// Quoting keeps a user's line breaks and control characters from reaching the terminal.
function formatHiddenItem({ type, id, text }) {
  return `${type} ${id} ${JSON.stringify(text)}`;
}

export function registerModerationCommands(program, runWithContext) {
  program
    .command('moderator')
    .description('make a user a moderator')
    .argument('<handle>')
    .action((handle) =>
      runWithContext(async ({ db }) => {
        await makeModerator(db, await resolveHandleArgument(db, handle));
        console.log(`${handle} is now a moderator.`);
      }),
    );

  program
    .command('unsuspend')
    .description("lift a user's suspension")
    .argument('<handle>')
    .action((handle) =>
      runWithContext(async ({ db }) => {
        const userId = await resolveHandleArgument(db, handle);
        if (!(await liftSuspension(db, userId))) throw new Error(`${handle} is not suspended.`);
        console.log(`${handle} can sign in again.`);
      }),
    );

  program
    .command('hidden')
    .description("list a user's hidden takes, messages and photos, with their ids")
    .argument('<handle>')
    .action((handle) =>
      runWithContext(async ({ db }) => {
        const items = await listHiddenContent(db, await resolveHandleArgument(db, handle));
        console.log(items.map(formatHiddenItem).join('\n') || `${handle} has no hidden content.`);
      }),
    );

  program
    .command('restore')
    .description('make a hidden take, message or photo visible again')
    .addArgument(new Argument('<type>').choices(Object.keys(RESTORABLE_TYPES)))
    .argument('<id>', 'as the command "hidden" lists it')
    .action((type, id) =>
      runWithContext(async ({ db }) => {
        if (!(await restoreContent(db, type, id))) {
          throw new Error(`No hidden ${type} has the id "${id}".`);
        }
        console.log(`Restored ${type} ${id}.`);
      }),
    );
}
