import { parseCode } from '../../rules/codes.js';
import { AppError } from '../../rules/errors.js';
import { findParticipant, getUserSummary } from '../../rules/sessions.js';
import { createNotFoundError } from '../sessions/guards.js';
import { requireAdmission } from '../sessions/joining.js';
import { findSession, findSessionByCode } from '../sessions/queries.js';

const REFUSAL_REASONS = ['session_full', 'session_finished'];

/**
 * Returns `{ code, host }` for a session that a new guest can join. Otherwise it throws `not_found`,
 * with a `reason` if the session is full or finished. `callerId` is null for a caller without a token.
 */
export async function getGuestInvitation({ db, clock }, codeText, callerId) {
  const found = await findSessionByCode(db, callerId, parseCode(codeText));
  const session = found && (await findSession(db, found.id));
  if (session?.kind !== 'friends') throw createNotFoundError();

  try {
    await requireAdmission(db, session, callerId, clock.now());
  } catch (error) {
    if (!REFUSAL_REASONS.includes(error.code)) throw error;
    throw new AppError('not_found', error.message, { field: 'code', reason: error.code });
  }
  return { code: session.code, host: getUserSummary(findParticipant(session, session.hostId)) };
}
