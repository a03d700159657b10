import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppError } from '../../rules/errors.js';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildUser } from './support/samples';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///small.jpg' }), release() {} };
  const manipulate = () => ({ resize: mockResize, renderAsync: async () => image, release() {} });
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const PHOTO_URL = `/photos/${'a'.repeat(32)}.webp`;

function renderEditProfile(routes) {
  return renderApp({
    user: buildUser({ photoUrl: null, bannerUrl: null }),
    path: '/app/edit-profile',
    routes: {
      'POST /uploads': { url: PHOTO_URL },
      'PATCH /me': ({ body }) => buildUser(body),
      ...routes,
    },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  const assets = [{ uri: 'file:///large.jpg', width: 3000, height: 4000 }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
});

describe('Edit profile', () => {
  it('scales a photo down before it uploads it', async () => {
    await renderEditProfile();
    await pressButton('Add photo');
    await screen.findByLabelText('Change photo');
    expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  });

  it('saves the new photo, and leaves the banner alone', async () => {
    const { rest } = await renderEditProfile();
    await pressButton('Add photo');
    await screen.findByLabelText('Change photo');
    await pressButton('Save');

    await waitFor(() => expect(screen.queryByText('Edit profile')).toBeNull());
    const [changes] = rest.listBodies('PATCH /me');
    expect(changes.photoUrl).toBe(PHOTO_URL);
    expect(changes).not.toHaveProperty('bannerUrl');
  });

  it('shows a refused upload inline and keeps the draft', async () => {
    const refusal = new AppError('rate_limited');
    await renderEditProfile({ 'POST /uploads': () => Promise.reject(refusal) });
    await fireEventAsync.changeText(await screen.findByLabelText('Handle'), 'renamed');
    await pressButton('Add photo');

    expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('renamed');
  });

  it('asks before it discards changes', async () => {
    await renderEditProfile();
    await fireEventAsync.changeText(await screen.findByLabelText('Handle'), 'renamed');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Delete my data', () => {
  it('sends the typed handle and signs out', async () => {
    const { rest } = await renderApp({
      path: '/app/delete-account',
      routes: {
        'POST /me/deletion': { purgeAt: '2030-03-14T12:00:00Z' },
        'POST /auth/logout': null,
      },
    });
    await pressButton('Delete my data');
    await fireEventAsync.changeText(await screen.findByLabelText('Your handle'), 'sam');
    await pressButton('Delete for good');

    expect(await screen.findByLabelText('Email me a code')).toBeOnTheScreen();
    expect(rest.listBodies('POST /me/deletion')).toEqual([{ handle: 'sam' }]);
  });
});
