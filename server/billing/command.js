import { Argument, InvalidArgumentError } from 'commander';
import { PRODUCT_IDS } from '../../rules/plans.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { resolveHandleArgument } from '../people/actions.js';
import { grantEntitlement } from './actions.js';

const DEFAULT_DAYS = 30;
const MAX_DAYS = 36_500;

function parseDays(text) {
  const days = Number(text);
  if (Number.isInteger(days) && days >= 1 && days <= MAX_DAYS) return days;
  throw new InvalidArgumentError(`Expected a whole number from 1 to ${MAX_DAYS}.`);
}

export function registerGrantCommand(program, runWithContext) {
  program
    .command('grant')
    .description('give a user Premium or a Couple Pass')
    .argument('<handle>')
    .addArgument(new Argument('<product>').choices(PRODUCT_IDS))
    .option('--days <count>', 'how many days it lasts, from now', parseDays, DEFAULT_DAYS)
    .action((handle, productId, { days }) =>
      runWithContext(async (context) => {
        const userId = await resolveHandleArgument(context.db, handle);
        const expiresAt = addMilliseconds(context.clock.now(), days * DAY_MS);
        await grantEntitlement(context, userId, { productId, expiresAt });
        console.log(`Granted ${productId} to ${handle} until ${expiresAt.toISOString()}.`);
      }),
    );
}
