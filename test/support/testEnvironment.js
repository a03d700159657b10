/** The settings of every test and benchmark server, unless its caller overrides them. */
export const TEST_ENVIRONMENT = {
  PRERENDERED_POSTERS: '0',
  // Benchmarks insert their large fixtures through the server's pool.
  DATABASE_TIMEOUT_MS: '300000',
};
