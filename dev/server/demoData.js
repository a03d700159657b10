import { OPENING_FILM_COUNT } from '../../rules/feed.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { issueToken } from '../../server/accounts/tokens.js';
import { grantEntitlement } from '../../server/billing/actions.js';
import { loadStarterFilms } from '../../server/catalogue/starterFilms.js';
import { makeModerator } from '../../server/moderation/queries.js';
import { buildSwipe } from '../../test/support/apiClient.js';
import { signUp } from '../../test/support/signUp.js';
import { TEST_LOGINS } from '../testLogins.js';
import { seedDemoEvenings } from './demoEvenings.js';
import { decideVerdict, DEMO_PEOPLE, hasSeenFilm } from './demoPeople.js';
import { seedDemoTakes } from './demoTakes.js';
import { seedDemoTribes } from './demoTribes.js';

const WATCHLIST_LENGTH = 12;
const ENTITLEMENT_DAYS = 365;
/** For each role, how many demo people have shared earlier evenings with that test login. */
const COMPANION_COUNTS = { free: 0, premium: 3, couple: 1, moderator: 1 };

/** Has `client` swipe the best-known films as `person` would. */
async function seedSwipes(client, person, films) {
  const famousFilms = films.slice(OPENING_FILM_COUNT).filter((film) => film.fame === 5);
  const seenFilms = [
    ...films.slice(0, OPENING_FILM_COUNT),
    ...famousFilms.filter((film) => hasSeenFilm(person, film)),
  ];
  const savedFilms = famousFilms
    .filter((film) => !hasSeenFilm(person, film))
    .slice(0, WATCHLIST_LENGTH);
  const swipes = [
    ...seenFilms.map((film) => buildSwipe(film.id, decideVerdict(person, film))),
    ...savedFilms.map((film) => buildSwipe(film.id, 'save')),
  ];
  await client.post('/swipes', { swipes });
}

function grantProduct(context, user, productId) {
  const expiresAt = addMilliseconds(context.clock.now(), ENTITLEMENT_DAYS * DAY_MS);
  return grantEntitlement(context, user.id, { productId, expiresAt });
}

async function applyRole(context, { user, role, partner }) {
  if (role === 'moderator') await makeModerator(context.db, user.id);
  if (role === 'premium' || role === 'couple') await grantProduct(context, user, role);
  if (role === 'couple') await partner.post('/couple/link', await user.post('/couple/code'));
}

/** Fills a new database through the server's own routes. */
export async function seedDemoData(context, serverUrl) {
  const server = { url: serverUrl, mailbox: context.mailer };
  const films = await loadStarterFilms();

  const people = [];
  for (const person of DEMO_PEOPLE) {
    const client = await signUp(server, { handle: person.handle, genres: person.likes });
    await seedSwipes(client, person, films);
    // The free limit would stop them accepting invitations.
    await grantProduct(context, client, 'premium');
    people.push(client);
  }

  const testUsers = [];
  const groups = [];
  for (const [index, { handle, role }] of TEST_LOGINS.entries()) {
    const person = { ...DEMO_PEOPLE[index], handle };
    const user = await signUp(server, { handle, genres: person.likes });
    // The free login starts at the first card, as a new user does.
    if (role !== 'free') await seedSwipes(user, person, films);
    await applyRole(context, { user, role, partner: people[index] });
    testUsers.push(user);
    const companions = people.slice(index, index + COMPANION_COUNTS[role]);
    if (companions.length > 0) groups.push([user, ...companions]);
  }

  await seedDemoEvenings(context.clock, groups);
  await seedDemoTakes(people);
  await seedDemoTribes({ testUsers, people });
}

/** Returns the demo people whose accounts are still active, as startDemoPlayers() takes them. */
export async function signInDemoPlayers({ db, clock }) {
  const { rows: users } = await db.query(
    `SELECT id, handle FROM users WHERE handle = ANY($1) AND status = 'active'`,
    [DEMO_PEOPLE.map((person) => person.handle)],
  );
  return Promise.all(
    users.map(async ({ id, handle }) => {
      const person = DEMO_PEOPLE.find((candidate) => candidate.handle === handle);
      const token = await issueToken(db, id, clock.now());
      return { token, decideVerdict: (film) => decideVerdict(person, film) };
    }),
  );
}
