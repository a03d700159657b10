import { createHash, randomBytes } from 'node:crypto';
import { AppError, UNAUTHORIZED_CLOSE_CODE } from '../../rules/errors.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { publishNotification } from '../realtime/notificationListener.js';
import { deleteTokens, findUserByToken, insertToken, listExistingTokenIds } from './queries.js';

const SECRET_BYTES = 32;
const TOKEN_LIFETIME_MS = 365 * DAY_MS;
const REVOCATION_CHANNEL = 'token_revocations';

export function generateSecret() {
  return randomBytes(SECRET_BYTES).toString('base64url');
}

export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest();
}

export async function issueToken(db, userId, now) {
  const token = generateSecret();
  const expiresAt = addMilliseconds(now, TOKEN_LIFETIME_MS);
  await insertToken(db, { userId, tokenHash: hashSecret(token), expiresAt });
  return token;
}

/** Returns `{ id, handle, isModerator, isGuest, tokenId }`, or undefined without a valid `token`. */
export async function findTokenOwner({ db, clock }, token) {
  return token ? findUserByToken(db, hashSecret(token), clock.now()) : undefined;
}

/** Returns the owner of `token`, or throws `unauthorized`. */
export async function authenticateToken(context, token) {
  const user = await findTokenOwner(context, token);
  if (!user) throw new AppError('unauthorized');
  return user;
}

/** Ends one token of a user, or all of them, and closes their sockets on every server. */
export async function revokeTokens(db, userId, tokenId = null) {
  await deleteTokens(db, userId, tokenId);
  await publishNotification(db, REVOCATION_CHANNEL, { userId });
}

export function closeSocketsOnRevocation({ db, notifications, connections }) {
  async function closeRevoked(candidates) {
    if (candidates.length === 0) return;
    const tokenIds = candidates.map((connection) => connection.tokenId);
    const validIds = new Set(await listExistingTokenIds(db, tokenIds));
    for (const connection of candidates) {
      if (!validIds.has(connection.tokenId)) connection.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }

  notifications.subscribe(REVOCATION_CHANNEL, ({ userId }) =>
    closeRevoked(connections.listForUser(userId)),
  );
  notifications.onReconnect(() => closeRevoked(connections.listAll()));
}
