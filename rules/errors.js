/** Every error code, with its HTTP status and the default message that users see. */
const ERRORS = {
  invalid_input: { status: 400, message: "That doesn't look right. Check it and try again." },
  unauthorized: { status: 401, message: 'Sign in to continue.' },
  invalid_code: { status: 401, message: 'That code is wrong or has expired.' },
  forbidden: { status: 403, message: "You can't do that." },
  profile_required: { status: 403, message: 'Finish your profile first.' },
  premium_required: { status: 403, message: 'That comes with Premium.' },
  couple_pass_required: { status: 403, message: 'That comes with the Couple Pass.' },
  limit_reached: { status: 403, message: "You've reached the limit of your plan." },
  billing_unavailable: { status: 403, message: "Plans aren't sold here." },
  account_suspended: { status: 403, message: 'This account has been suspended.' },
  deletion_pending: { status: 403, message: 'This account is being deleted.' },
  not_found: { status: 404, message: "We couldn't find that." },
  conflict: { status: 409, message: 'That has changed in the meantime. Try again.' },
  handle_taken: { status: 409, message: 'That handle is taken. Try another.' },
  session_full: { status: 409, message: 'That session is full.' },
  session_finished: { status: 409, message: 'That session has already finished.' },
  too_large: { status: 413, message: "That's too large to send." },
  unsupported_media: { status: 415, message: "That file isn't a picture we can read." },
  idempotency_key_reused: {
    status: 422,
    message: 'Your first try went through, without these changes. Go back to see it.',
  },
  rate_limited: { status: 429, message: 'Too many tries. Wait a moment and try again.' },
  internal: { status: 500, message: 'Something went wrong on our side. Try again.' },
  mail_failed: { status: 502, message: "We couldn't send the email. Try again in a moment." },
  unavailable: { status: 503, message: "Thumbwar isn't answering. Try again in a moment." },
  // The app raises these two itself, when it gets no response.
  offline: { status: 0, message: "Can't reach Thumbwar. Check your connection." },
  timeout: { status: 0, message: 'Thumbwar is taking too long to answer.' },
};

/** The WebSocket close code that stands for a 401. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The one error shape over REST and the socket. `message` is shown to users. */
export class AppError extends Error {
  constructor(code, message = ERRORS[code].message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.status = ERRORS[code]?.status;
    this.details = details;
  }

  static fromJSON({ code, message, ...details }) {
    return new AppError(code, message, details);
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** True when the resource is gone or forbidden, so neither a retry nor a cached copy is valid. */
export function isAccessError(error) {
  return error?.status === 403 || error?.status === 404;
}

/** True when the user's plan is the reason for the refusal. */
export function isPlanError(error) {
  return ['limit_reached', 'premium_required', 'couple_pass_required'].includes(error?.code);
}
