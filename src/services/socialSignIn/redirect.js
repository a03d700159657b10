import { SIGN_IN_RETURN_URLS } from '../../../rules/accounts.js';

/** The provider posts its answer to the server's CALLBACK_PATH, which redirects to RETURN_URL. */
export const CALLBACK_PATH = '/auth/callback/native';
export const RETURN_URL = SIGN_IN_RETURN_URLS.native;
