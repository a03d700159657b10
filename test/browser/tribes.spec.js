import { DAY_MS } from '../../rules/time.js';
import { signUpUsers } from '../support/signUp.js';
import { createTribe, inviteToTribe, scheduleParty } from '../support/tribes.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
  openTab,
} from './support/locators.js';

let ana;
let ben;

test.beforeEach(async ({ server }) => {
  ana = await server.signUp({ handle: 'ana' });
  ben = await server.signUp({ handle: 'ben' });
});

test('a new private Tribe is joined by invitation', async ({ openApp }) => {
  const benPage = await openApp({ user: ben });
  const page = await openApp({ user: ana, path: '/app/tribes' });
  await getButton(page, 'Create a Tribe').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Secret Cinema');
  await page.getByRole('radio', { name: 'Private' }).tap();
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Create Tribe').tap();

  await getButton(page, 'Invite').tap();
  await page.getByRole('textbox', { name: 'Handle' }).fill('ben');
  await getButton(page, 'Add').tap();
  await expect(getButton(page, 'Send invitation')).toBeEnabled();
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Send invitation').tap();

  await openTab(benPage, 'Tribes, 1 new');
  await expectNoSeriousAxeFindings(benPage);
  await getButton(benPage, 'Join Tribe').tap();
  await expect(getVisibleText(page, 'Private · 2 members')).toBeVisible();
});

test('a declined invitation disappears', async ({ openApp }) => {
  await inviteToTribe(ana, await createTribe(ana, { visibility: 'private' }), [ben]);
  const page = await openApp({ user: ben, path: '/app/tribes' });
  await getButton(page, 'Decline').tap();
  await expect(getHeading(page, 'Night Owls')).toBeHidden();
});

test('a public Tribe is found, joined and left', async ({ openApp }) => {
  await createTribe(ana, { name: 'Night Owls', description: 'Horror after dark' });
  await createTribe(ana, { name: 'Early Birds' });
  const page = await openApp({ user: ben, path: '/app/tribes' });
  await getButton(page, 'Join a Tribe').tap();
  await expect(page.getByRole('button', { name: 'Early Birds' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Name or topic' }).fill('horror');
  await expect(page.getByRole('button', { name: 'Early Birds' })).toBeHidden();
  await expectNoSeriousAxeFindings(page);
  await page.getByRole('button', { name: 'Night Owls' }).tap();
  await getButton(page, 'Join Tribe').tap();

  await getButton(page, 'Leave Tribe').tap();
  await getButton(page, 'Leave').tap();
  await expect(getHeading(page, 'Find your people')).toBeVisible();
});

test("a watch party shows in each member's time zone", async ({ openApp }) => {
  const tribe = await createTribe(ana, { members: [ben] });
  const path = `/app/tribes/${tribe.id}`;
  const date = new Date(Date.now() + 5 * DAY_MS).toISOString().slice(0, 10);
  const page = await openApp({ user: ana, path, timezoneId: 'Asia/Tokyo' });
  await getButton(page, 'Plan one').tap();
  await page.getByRole('textbox', { name: 'Film title' }).fill('Jaws');
  await page.getByRole('button', { name: 'Jaws 1975' }).tap();
  await page.getByLabel('Date').fill(date);
  await page.getByLabel('Time').fill('21:30');
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Plan watch party').tap();
  await expect(getVisibleText(page, '21:30')).toBeVisible();

  const benPage = await openApp({ user: ben, path, timezoneId: 'UTC' });
  await expect(getVisibleText(benPage, '12:30')).toBeVisible();
  const { items: parties } = await ben.get(`/tribes/${tribe.id}/parties`);
  expect(parties[0].startsAt).toBe(`${date}T12:30:00.000Z`);
});

test('RSVPs and a cancellation reach the open pages', async ({ server, openApp }) => {
  const tribe = await createTribe(ana, { members: [ben] });
  await scheduleParty(server, ana, tribe);
  const anaPage = await openApp({ user: ana, path: `/app/tribes/${tribe.id}` });
  const benPage = await openApp({ user: ben, path: `/app/tribes/${tribe.id}` });

  await benPage.getByRole('radio', { name: 'Maybe' }).tap();
  await expect(getVisibleText(anaPage, 'Maybe (1) @ben')).toBeVisible();
  await expectNoSeriousAxeFindings(anaPage);

  await anaPage.getByRole('button', { name: 'Cancel the party for' }).tap();
  await getButton(anaPage, 'Cancel party').tap();
  await expect(getVisibleText(benPage, 'Nothing planned yet')).toBeVisible();
});

test("removing a member closes the Tribe's chat on their screen", async ({ openApp }) => {
  const tribe = await createTribe(ana, { members: [ben] });
  const anaPage = await openApp({ user: ana, path: `/app/tribes/${tribe.id}` });
  const benPage = await openApp({ user: ben, path: `/app/tribes/${tribe.id}` });
  await getButton(benPage, 'Chat').tap();
  await benPage.getByRole('textbox', { name: 'Message' }).fill('Jaws is overrated');
  await getButton(benPage, 'Send').tap();
  await expect(getButton(anaPage, 'Chat · new messages')).toBeVisible();

  await getButton(anaPage, 'Remove @ben').tap();
  await getButton(anaPage, 'Remove').tap();
  await expect(getHeading(benPage, 'You’re no longer in this Tribe')).toBeVisible();
});

test("a Tribe mate is offered in a new session's participant picker", async ({ openApp }) => {
  await createTribe(ana, { members: [ben] });
  const page = await openApp({ user: ana, path: '/app/new-session' });
  await expect(page.getByRole('checkbox', { name: '@ben' })).toContainText('Tribe');
});

test.describe('with one person ticked and another handle typed on Invite', () => {
  let cat;
  let page;

  test.beforeEach(async ({ server, openApp }) => {
    cat = await server.signUp({ handle: 'cat' });
    await createTribe(ana, { members: [ben] });
    const tribe = await createTribe(ana);
    page = await openApp({ user: ana, path: `/app/tribes/${tribe.id}/invite` });
    await page.getByRole('checkbox', { name: '@ben' }).tap();
    await page.getByRole('textbox', { name: 'Handle' }).fill('cat');
  });

  const countInvitations = async (user) => (await user.get('/tribes/invitations')).items.length;

  test('the ticked person stays in view', async () => {
    await expect(page.getByRole('checkbox', { name: '@ben' })).toBeChecked();
  });

  test('Send invites both', async () => {
    await getButton(page, 'Send 2 invitations').tap();
    await expect(getVisibleText(page, '2 invitations sent')).toBeVisible();
    expect([await countInvitations(ben), await countInvitations(cat)]).toEqual([1, 1]);
  });

  test('Send invites nobody if the handle is unknown', async () => {
    await page.getByRole('textbox', { name: 'Handle' }).fill('nobody');
    await getButton(page, 'Send 2 invitations').tap();
    await expect(page.getByRole('alert')).toHaveText("We couldn't find that person.");
    expect(await countInvitations(ben)).toBe(0);
  });
});

test("a party's RSVP list shows all of 12 names", async ({ server, openApp }) => {
  const members = await signUpUsers(server, 12);
  const tribe = await createTribe(ana, { members });
  const party = await scheduleParty(server, ana, tribe);
  for (const member of members) {
    await member.put(`/tribes/${tribe.id}/parties/${party.id}/rsvp`, { answer: 'yes' });
  }
  const page = await openApp({ user: ana, path: `/app/tribes/${tribe.id}` });
  const getClippedHeight = (element) => element.scrollHeight - element.clientHeight;
  expect(await getVisibleText(page, 'Yes (12) @').evaluate(getClippedHeight)).toBe(0);
});

test("a party's date has its year when that is next year", async ({ server, openApp }) => {
  const nextYear = server.clock.now().getUTCFullYear() + 1;
  const tribe = await createTribe(ana);
  await scheduleParty(server, ana, tribe, { startsAt: `${nextYear}-01-01T00:00:00Z` });
  const page = await openApp({ user: ana, path: `/app/tribes/${tribe.id}`, timezoneId: 'UTC' });
  await expect(getVisibleText(page, `1 Jan ${nextYear}`)).toBeVisible();
});
