const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];

export function isUniqueViolation(error, constraintName) {
  return error.code === '23505' && error.constraint === constraintName;
}

export function isDeadlock(error) {
  return error.code === '40P01';
}

/**
 * True when the database is unreachable or has timed out. SQLSTATE class 08 is a lost connection,
 * 57 a shutdown or a statement timeout, and 25P03 an idle timeout. pg's own errors have no code.
 */
export function isConnectionError(error) {
  return (
    SOCKET_ERROR_CODES.includes(error.code) ||
    /^(08|57|25P03)/.test(error.code) ||
    /Connection terminated|not queryable|trying to connect|Query read timeout/.test(error.message)
  );
}
