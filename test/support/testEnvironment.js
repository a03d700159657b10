/** The settings of every test and benchmark server, unless its caller overrides them. */
export const TEST_ENVIRONMENT = { PRERENDERED_POSTERS: '0' };
