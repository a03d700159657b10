import { findUser } from '../accounts/queries.js';
import { findReadableMessage } from '../chat/messageQueries.js';
import { hideMessage } from '../chat/messages.js';
import { findVisibleUser } from '../people/queries.js';
import { hidePhotos } from '../photos/actions.js';
import { findTake, setTakeStatus } from '../takes/queries.js';

async function hideProfilePhotos(db, userId) {
  const { photoUrl, bannerUrl } = await findUser(db, userId);
  await hidePhotos(db, [photoUrl, bannerUrl]);
}

/**
 * What can be reported, by `targetType`. `findOwnerId` resolves to undefined when the viewer may
 * not see the target.
 */
export const TARGET_TYPES = {
  take: {
    findOwnerId: async (db, viewerId, id) => (await findTake(db, viewerId, id))?.userId,
    hideContent: (db, id) => setTakeStatus(db, id, 'hidden'),
  },
  message: {
    findOwnerId: async (db, viewerId, id) =>
      (await findReadableMessage(db, viewerId, id))?.senderId,
    hideContent: hideMessage,
  },
  user: {
    findOwnerId: async (db, viewerId, id) => (await findVisibleUser(db, viewerId, id))?.id,
    hideContent: hideProfilePhotos,
  },
};
