import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { AD_IDS, chooseAdId, shouldShowAds } from '../../rules/ads.js';
import { PRODUCT_IDS } from '../../rules/plans.js';
import { HEAVY_USER_ACTIVITY, NEW_USER_ACTIVITY } from '../support/activities.js';

/** Returns every ad that the audience is ever shown, in order. */
function listAdIds(productIds, activity) {
  return [...new Set(AD_IDS.map((_, index) => chooseAdId({ productIds, activity }, index)))];
}

describe('shouldShowAds', () => {
  for (const [name, user, expected] of [
    ['a free user', { tier: 'free', couplePass: false }, true],
    ['a premium member', { tier: 'premium', couplePass: false }, false],
    ['someone under a Couple Pass', { tier: 'free', couplePass: true }, false],
  ]) {
    it(`is ${expected} for ${name}`, () => assert.equal(shouldShowAds(user), expected));
  }
});

describe('the ads where no plan is sold', () => {
  it('offer a new user on an empty server neither Matches nor the Vault', () => {
    assert.deepEqual(listAdIds([], NEW_USER_ACTIVITY), [
      'session',
      'historyImport',
      'watchlist',
      'tribes',
    ]);
  });

  for (const [adId, field] of Object.entries({
    session: 'hasPlayedSession',
    historyImport: 'hasImportedHistory',
    matches: 'hasSeenMatches',
    watchlist: 'hasSavedFilm',
    take: 'hasWrittenTake',
    vault: 'hasOpenedVault',
    tribes: 'hasJoinedTribe',
  })) {
    it(`offer only ${adId} when that is the one untried feature`, () => {
      assert.deepEqual(listAdIds([], { ...HEAVY_USER_ACTIVITY, [field]: false }), [adId]);
    });
  }

  it('suggest inviting a friend once everything has been tried', () => {
    assert.deepEqual(listAdIds([], HEAVY_USER_ACTIVITY), ['inviteFriend']);
  });

  it('assume nothing of an unknown activity', () => {
    assert.deepEqual(listAdIds([], undefined), ['inviteFriend']);
  });
});

describe('the ads where plans are sold', () => {
  it('offer only the plan that can be bought', () => {
    assert.deepEqual(listAdIds(['premium'], HEAVY_USER_ACTIVITY), [
      'insights',
      'fullVault',
      'noAds',
      'unlimitedSessions',
    ]);
  });

  for (const [adId, reason, changes] of [
    ['unlimitedSessions', 'the next session is free', { recentSessionCount: 4 }],
    ['fullVault', 'the free five are the whole Vault', { vaultTakeCount: 5 }],
    ['insights', 'there is nobody to compare with', { hasMatches: false, hasPlayedSession: false }],
  ]) {
    it(`leave out ${adId} while ${reason}`, () => {
      assert.ok(!listAdIds(PRODUCT_IDS, { ...HEAVY_USER_ACTIVITY, ...changes }).includes(adId));
    });
  }

  it('assume nothing of an unknown activity', () => {
    assert.deepEqual(listAdIds(PRODUCT_IDS, undefined), [
      'coupleWatchlists',
      'noAds',
      'coupleScores',
    ]);
  });
});
