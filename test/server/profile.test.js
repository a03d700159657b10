import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { GENRES } from '../../rules/genres.js';
import { DAY_MS } from '../../rules/time.js';
import { hidePhotos } from '../../server/photos/actions.js';
import { createApiClient } from '../support/apiClient.js';
import { uploadPhoto } from '../support/photos.js';
import { signIn } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

async function createAccountWithoutProfile(email) {
  return createApiClient(server.url, (await signIn(server, email)).token);
}

async function signUpWithPhotos() {
  const user = await server.signUp();
  await server.grantProduct(user, 'premium', 1);
  const photos = { photoUrl: await uploadPhoto(user), bannerUrl: await uploadPhoto(user) };
  await user.patch('/me', photos);
  return { ...user, ...photos };
}

describe('profile setup', () => {
  it('saves a handle, genres and a photo', async () => {
    const account = await createAccountWithoutProfile('setup@example.com');
    const photoUrl = await uploadPhoto(account);
    const genres = ['War', 'Crime', 'Sport'];
    await account.patch('/me', { handle: 'First_1', genres, photoUrl });
    const user = await account.get('/me');
    assert.deepEqual([user.handle, user.genres, user.photoUrl], ['First_1', genres, photoUrl]);
  });

  it('refuses a first handle without genres', async () => {
    const account = await createAccountWithoutProfile('nogenres@example.com');
    await assert.rejects(account.patch('/me', { handle: 'nogenres' }), {
      details: { field: 'genres' },
    });
    assert.equal((await account.get('/me')).handle, null);
  });

  it('keeps other people out of reach until it is done', async () => {
    const account = await createAccountWithoutProfile('unfinished@example.com');
    await assert.rejects(account.get('/matches'), { code: 'profile_required' });
  });

  it('refuses a guest', async () => {
    await assert.rejects(server.anonymousClient.patch('/me', { handle: 'guest' }), { status: 401 });
  });

  it('ignores fields that are not part of the profile', async () => {
    const user = await server.signUp();
    const expected = await user.get('/me');
    const changes = { tier: 'premium', isModerator: true, email: 'other@example.com' };
    assert.deepEqual(await user.patch('/me', changes), expected);
  });
});

describe('handles', () => {
  it('answers 409 for a handle that is taken in another letter case', async () => {
    await server.signUp({ handle: 'Ripley' });
    const user = await server.signUp();
    const expected = { status: 409, code: 'handle_taken', details: { field: 'handle' } };
    await assert.rejects(user.patch('/me', { handle: ' rIPLEY ' }), expected);
  });

  it('gives a handle to one of two people who race for it', async () => {
    const users = [await server.signUp(), await server.signUp()];
    const results = await Promise.allSettled(
      users.map((user) => user.patch('/me', { handle: 'contested' })),
    );
    assert.deepEqual(
      results.flatMap((result) => result.reason?.status ?? []),
      [409],
    );
  });

  it('lets its owner change the letter case', async () => {
    const user = await server.signUp({ handle: 'quint' });
    assert.equal((await user.patch('/me', { handle: 'Quint' })).handle, 'Quint');
  });

  it('drops outer spaces and a leading @', async () => {
    const user = await server.signUp();
    assert.equal((await user.patch('/me', { handle: ' @brody ' })).handle, 'brody');
  });

  for (const handle of ['abc', 'a'.repeat(20)]) {
    it(`accepts ${handle.length} characters`, async () => {
      const user = await server.signUp();
      assert.equal((await user.patch('/me', { handle })).handle, handle);
    });
  }

  for (const handle of ['ab', 'a'.repeat(21), 'two words', 'amélie', null]) {
    it(`refuses ${JSON.stringify(handle)}`, async () => {
      const user = await server.signUp();
      await assert.rejects(user.patch('/me', { handle }), {
        status: 400,
        details: { field: 'handle' },
      });
    });
  }
});

describe('genres', () => {
  for (const count of [3, 10]) {
    it(`accepts ${count} genres`, async () => {
      const user = await server.signUp();
      const genres = GENRES.slice(0, count);
      assert.deepEqual((await user.patch('/me', { genres })).genres, genres);
    });
  }

  for (const [name, genres] of [
    ['2 genres', GENRES.slice(0, 2)],
    ['11 genres', GENRES.slice(0, 11)],
    ['one genre three times', ['Drama', 'Drama', 'Drama']],
    ['an unknown genre', ['Drama', 'Comedy', 'Polka']],
  ]) {
    it(`refuses ${name}`, async () => {
      const user = await server.signUp();
      await assert.rejects(user.patch('/me', { genres }), { status: 400 });
    });
  }
});

describe('avatars and banners', () => {
  it('shows both to other people', async () => {
    const { id, photoUrl, bannerUrl } = await signUpWithPhotos();
    const viewer = await server.signUp();
    const profile = await viewer.get(`/people/${id}`);
    assert.deepEqual([profile.photoUrl, profile.bannerUrl], [photoUrl, bannerUrl]);
  });

  it('clears only the one that is set to null', async () => {
    const user = await signUpWithPhotos();
    const { photoUrl, bannerUrl } = await user.patch('/me', { photoUrl: null });
    assert.deepEqual([photoUrl, bannerUrl], [null, user.bannerUrl]);
  });

  for (const field of ['photoUrl', 'bannerUrl']) {
    it(`refuses someone else's upload as ${field}`, async () => {
      const [user, owner] = [await signUpWithPhotos(), await signUpWithPhotos()];
      await assert.rejects(user.patch('/me', { [field]: owner[field] }), { code: 'forbidden' });
    });

    it(`refuses a URL on another host as ${field}`, async () => {
      const user = await signUpWithPhotos();
      await assert.rejects(user.patch('/me', { [field]: `https://example.com${user[field]}` }), {
        status: 400,
      });
    });

    it(`clears ${field} when its photo is hidden`, async () => {
      const user = await signUpWithPhotos();
      await hidePhotos(server.db, [user[field]]);
      assert.equal((await user.get('/me'))[field], null);
    });
  }

  it('refuses to put a hidden photo back', async () => {
    const user = await signUpWithPhotos();
    await hidePhotos(server.db, [user.photoUrl]);
    await assert.rejects(user.patch('/me', { photoUrl: user.photoUrl }), { code: 'forbidden' });
  });

  it('refuses a banner to a free user', async () => {
    const user = await server.signUp();
    const bannerUrl = await uploadPhoto(user);
    await assert.rejects(user.patch('/me', { bannerUrl }), { code: 'premium_required' });
  });

  it('hides the banner only for as long as Premium has lapsed', async () => {
    const user = await signUpWithPhotos();
    await server.advanceTime(2 * DAY_MS);
    assert.equal((await user.get('/me')).bannerUrl, null);
    await server.grantProduct(user, 'premium');
    assert.equal((await user.get('/me')).bannerUrl, user.bannerUrl);
  });
});

describe('a profile change', () => {
  it("tells the user's other devices", async () => {
    const user = await server.signUp();
    const socket = await user.openSocket();
    await user.patch('/me', { genres: GENRES.slice(0, 3) });
    assert.deepEqual(await socket.waitForEvent('resync'), { type: 'resync' });
  });
});
