/** Prints `error` without its stack trace and exits with status 1. */
export function exitWithError(error) {
  console.error(error.message);
  process.exit(1);
}

/** Calls `close` once on SIGINT or SIGTERM, then exits. */
export function closeOnSignal(close) {
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // A terminal and npm each deliver the signal, so it can arrive twice.
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0), exitWithError);
    });
  }
}
