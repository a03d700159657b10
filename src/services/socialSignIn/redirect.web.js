import { SIGN_IN_RETURN_URLS } from '../../../rules/accounts.js';

export const CALLBACK_PATH = '/auth/callback/web';
export const RETURN_URL = `${window.location.origin}${SIGN_IN_RETURN_URLS.web}`;
