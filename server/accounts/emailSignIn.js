import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '../../rules/codes.js';
import { AppError } from '../../rules/errors.js';
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '../../rules/time.js';
import { runTransaction } from '../database/pool.js';
import { createSharedRateLimit } from '../platform/rateLimits.js';
import { raceTimeout, TIMED_OUT } from '../platform/timeouts.js';
import { completeSignIn } from './account.js';
import {
  attemptSignInCode,
  deleteSignInCode,
  upsertSignInCode,
  upsertUserByEmail,
} from './queries.js';
import { hashSecret } from './tokens.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;
// Well under the app's request timeout of 12 seconds.
const MAIL_WAIT_MS = 5 * SECOND_MS;
const CODE_REQUEST_LIMITS = [
  { name: 'sign-in-codes', limit: 5, windowMs: 10 * MINUTE_MS },
  { name: 'sign-in-codes-daily', limit: 30, windowMs: DAY_MS },
];
const WRONG_CODE_MESSAGE = 'That code is wrong. Check the latest email.';
const SPENT_CODE_MESSAGE = 'That code no longer works. Ask for a new one.';

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode(email, code) {
  return hashSecret(`${email} ${code}`);
}

function buildCodeMail(email, code) {
  return {
    to: email,
    subject: `${code} is your Thumbwar code`,
    text: [
      `Enter ${code} in Thumbwar to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

export function createEmailSignIn({ db: pool, clock, mailer, logger }) {
  const requestLimits = CODE_REQUEST_LIMITS.map((limit) => createSharedRateLimit(pool, limit));

  /** Resolves to false if the mail certainly will not arrive. */
  async function mailCode(email, code) {
    try {
      await mailer.sendMail(buildCodeMail(email, code));
      return true;
    } catch (error) {
      // An SMTP error's message can quote the recipient, so only its codes are logged.
      const { responseCode, command } = error;
      logger.error({ code: error.code, responseCode, command }, 'Sign-in mail failed');
      return Boolean(error.mayHaveArrived);
    }
  }

  /** Throws `mail_failed` if the mail fails within MAIL_WAIT_MS. A slower one goes on unawaited. */
  async function sendCode(email) {
    const limitKey = hashSecret(email).toString('hex');
    for (const limit of requestLimits) await limit.consume(limitKey);

    const code = generateCode();
    const codeHash = hashCode(email, code);
    const expiresAt = addMilliseconds(clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS);
    // Stored first, because a mail can arrive before the mail server acknowledges it.
    await upsertSignInCode(pool, { email, codeHash, expiresAt });
    const mayArrive = await raceTimeout(mailCode(email, code), MAIL_WAIT_MS);
    if (mayArrive === TIMED_OUT || mayArrive) return;

    // A code that was guessed at still counts, or failing mails would buy unlimited guesses.
    const attemptCount = await deleteSignInCode(pool, email, codeHash);
    if (attemptCount === 0) await Promise.all(requestLimits.map((limit) => limit.refund(limitKey)));
    throw new AppError('mail_failed');
  }

  async function signInWithCode({ email, code }) {
    const now = clock.now();
    const attempt = { email, codeHash: hashCode(email, code), maxAttempts: MAX_CODE_ATTEMPTS, now };
    // A wrong code returns instead of throwing, so that its attempt is committed.
    const { userId, errorMessage } = await runTransaction(pool, async (db) => {
      const { isCorrect, canRetry } = await attemptSignInCode(db, attempt);
      if (!isCorrect) return { errorMessage: canRetry ? WRONG_CODE_MESSAGE : SPENT_CODE_MESSAGE };
      await deleteSignInCode(db, email, attempt.codeHash);
      return { userId: await upsertUserByEmail(db, email, now) };
    });
    if (!userId) throw new AppError('invalid_code', errorMessage, { field: 'code' });
    return completeSignIn(pool, userId, now);
  }

  return { sendCode, signInWithCode };
}
