import { resolveHandleArgument } from '../people/actions.js';
import { makeModerator } from './queries.js';

export function registerModeratorCommand(program, runWithContext) {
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
}
