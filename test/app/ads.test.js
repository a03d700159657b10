import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { AD_IDS, FILMS_PER_AD } from '../../rules/ads.js';
import { houseAdSlot } from '../../src/services/houseAds';
import { AD_BUILDERS } from '../../src/theme/ads';
import { HEAVY_USER_ACTIVITY, NEW_USER_ACTIVITY } from '../support/activities.js';
import { findTopCard, layOutCardStack } from './support/cardStack';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildFilms, buildList, buildUser } from './support/samples';

const ROUTES = {
  'GET /me/activity': NEW_USER_ACTIVITY,
  'GET /me/import': { lastImport: null },
  'GET /films/film-1': buildFilms(1)[0],
  'GET /matches': buildList([{ user: { id: '2', handle: 'noor' }, score: 80, overlap: 10 }]),
  'POST /matches/seen': null,
  'GET /vault/top-rated': buildList([]),
  'GET /tribes': buildList([]),
  'GET /tribes/invitations': buildList([]),
};

/** Opens the feed `filmCount` film cards before the first ad. */
async function renderFeedBeforeAd({ filmCount = 1, user, routes } = {}) {
  await AsyncStorage.setItem(
    'feed:1',
    JSON.stringify({ earlierFilmCount: FILMS_PER_AD - filmCount }),
  );
  return renderFeed({ user, routes });
}

async function renderFeed({ user, routes }) {
  const services = { adSlot: houseAdSlot };
  const app = await renderApp({ user, routes: { ...ROUTES, ...routes }, services });
  await layOutCardStack();
  return app;
}

describe('the card after the 15th film', () => {
  it('is an ad for a free user', async () => {
    await renderFeedBeforeAd();
    await pressButton('Love');
    expect(await findTopCard('Ad')).toBeOnTheScreen();
  });

  it.each([
    ['a premium member', { tier: 'premium' }],
    ['someone under a Couple Pass', { couplePass: true }],
  ])('is a film for %s', async (_name, plan) => {
    await renderFeedBeforeAd({ user: buildUser(plan) });
    await pressButton('Love');
    expect(await findTopCard('Film 2')).toBeOnTheScreen();
  });
});

describe('an ad', () => {
  it('exists for every id that the rule can choose', () => {
    expect(Object.keys(AD_BUILDERS).sort()).toEqual([...AD_IDS].sort());
  });

  it.each([
    ['Start a session', 'hasPlayedSession', 'New session'],
    ['Bring your films', 'hasImportedHistory', 'Choose a file'],
    ['See your matches', 'hasSeenMatches', '@noor'],
    ['Find a film to save', 'hasSavedFilm', 'Find a film'],
    ['Write a take', 'hasWrittenTake', 'Post take'],
    ['Open the Vault', 'hasOpenedVault', 'Open a film and write the first take.'],
    ['Start or join a Tribe', 'hasJoinedTribe', 'Create a Tribe'],
  ])('leads from "%s" to that feature', async (label, untriedField, expectedText) => {
    const activity = { ...HEAVY_USER_ACTIVITY, [untriedField]: false };
    await renderFeedBeforeAd({ routes: { 'GET /me/activity': activity } });
    await pressButton('Love');
    await pressButton(label);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shares the public address from "Invite a friend"', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue();
    const routes = {
      'GET /me/activity': HEAVY_USER_ACTIVITY,
      'GET /config': { publicUrl: 'https://thumbwar.example' },
    };
    await renderFeedBeforeAd({ routes });
    await pressButton('Love');
    await pressButton('Invite a friend');
    expect(share.mock.lastCall[0].message).toMatch(/ https:\/\/thumbwar\.example$/);
  });

  it('does not offer saving to someone who saved the card before it', async () => {
    const activity = { ...HEAVY_USER_ACTIVITY, hasSavedFilm: false };
    await renderFeedBeforeAd({ routes: { 'GET /me/activity': activity } });
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Invite a friend' })).toBeOnTheScreen();
  });

  it('follows what the user has tried since the feed opened', async () => {
    const { rest } = await renderFeedBeforeAd({ filmCount: 6 });
    rest.routes['GET /me/activity'] = HEAVY_USER_ACTIVITY;
    for (let count = 0; count < 6; count += 1) await pressButton('Love');
    expect(await screen.findByRole('button', { name: 'Invite a friend' })).toBeOnTheScreen();
  });

  it('stays the same on top when the activity changes', async () => {
    const { rest, realtime } = await renderFeedBeforeAd();
    await pressButton('Love');
    const fetchActivity = jest.fn(() => HEAVY_USER_ACTIVITY);
    rest.routes['GET /me/activity'] = fetchActivity;
    await act(async () => realtime.emit({ type: 'resync' }));
    await waitFor(() => expect(fetchActivity).toHaveBeenCalled());
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.getByRole('button', { name: 'Start a session' })).toBeOnTheScreen();
  });

  it('stays the same on top through a restart', async () => {
    await renderFeedBeforeAd();
    await pressButton('Love');
    await screen.unmountAsync();
    await renderFeed({ routes: { 'GET /me/activity': HEAVY_USER_ACTIVITY } });
    expect(await screen.findByRole('button', { name: 'Start a session' })).toBeOnTheScreen();
  });
});
