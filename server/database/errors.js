const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];

export function isUniqueViolation(error, constraintName) {
  return error.code === '23505' && error.constraint === constraintName;
}

export function isDeadlock(error) {
  return error.code === '40P01';
}

/** SQLSTATE classes 08 and 57P are lost connections. pg's own such errors have only a message. */
export function isConnectionError(error) {
  return (
    SOCKET_ERROR_CODES.includes(error.code) ||
    /^(08|57P)/.test(error.code) ||
    /Connection terminated|not queryable|trying to connect/.test(error.message)
  );
}
