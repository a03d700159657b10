import { DAY_MS } from '../../rules/time.js';
import { buildSwipe } from '../../test/support/apiClient.js';
import { playAndChoose, saveOutcome } from '../../test/support/viewings.js';

const WEEK_MS = 7 * DAY_MS;
const LOVES_PER_SESSION = 4;

async function answerWithLove(user, film, now) {
  await user.post('/swipes', { swipes: [buildSwipe(film.id, 'love', now)] });
  await saveOutcome(user, 'watched');
}

/**
 * Gives each of `groups`, a list of users, a film night two weeks ago and one a week ago, whose
 * "How was it?" is still open. It sets `clock` back meanwhile.
 */
export async function seedDemoEvenings(clock, groups) {
  for (const users of groups) {
    clock.advance(-2 * WEEK_MS);
    const { film } = await playAndChoose(users, { loveCount: LOVES_PER_SESSION });
    clock.advance(WEEK_MS);
    for (const user of users) await answerWithLove(user, film, clock.now());
    await playAndChoose(users, { loveCount: LOVES_PER_SESSION });
    clock.advance(WEEK_MS);
  }
}
