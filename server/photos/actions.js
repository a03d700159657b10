import { randomBytes } from 'node:crypto';
import { AppError } from '../../rules/errors.js';
import { UNKNOWN_PHOTO_MESSAGE } from '../../rules/schemas/photos.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { encodePhoto } from './encodePhoto.js';
import {
  clearProfilePhotos,
  insertPhoto,
  lockOwnPhoto,
  markPhotosHidden,
  markPhotoVisible,
} from './queries.js';

const KEY_BYTES = 16;

/** Re-encodes and stores the picture in `file`, and returns its URL. */
export async function storePhoto({ db, clock }, userId, file) {
  const url = `/photos/${randomBytes(KEY_BYTES).toString('hex')}.webp`;
  await insertPhoto(db, { url, userId, image: await encodePhoto(file), now: clock.now() });
  return url;
}

/** Throws `forbidden` unless `url` is the user's upload. Call it in the transaction that uses it. */
export async function requireOwnPhoto(db, userId, url) {
  if (!(await lockOwnPhoto(db, userId, url))) {
    throw new AppError('forbidden', UNKNOWN_PHOTO_MESSAGE);
  }
}

/** Makes the photos answer 404, and takes them off the profiles that show them. */
export async function hidePhotos(db, urls) {
  await markPhotosHidden(db, urls);
  await notifyUsers(db, await clearProfilePhotos(db, urls), { type: 'resync' });
}

/** Reverses hidePhotos() for one photo. Returns false if it was not hidden. */
export async function restorePhoto(db, url) {
  const ownerId = await markPhotoVisible(db, url);
  if (ownerId) await notifyUsers(db, [ownerId], { type: 'resync' });
  return Boolean(ownerId);
}
