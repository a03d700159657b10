import { AuthRequest } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { CALLBACK_PATH, RETURN_URL } from './redirect';

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/**
 * Opens the provider's sign-in page. Resolves to the ID token, or to null if the user cancels.
 * The second parameter is the response of POST /auth/nonce.
 */
export async function promptForIdToken(
  serverUrl,
  { authorizationEndpoint, clientId, nonceHash, prompt },
) {
  const request = new AuthRequest({
    clientId,
    redirectUri: `${serverUrl}${CALLBACK_PATH}`,
    // Apple issues an ID token only together with a code. The code is never redeemed.
    responseType: 'code id_token',
    usePKCE: false,
    scopes: ['openid', 'email'],
    prompt,
    extraParams: { nonce: nonceHash, response_mode: 'form_post' },
  });

  // Apple requires spaces as %20. A literal plus sign is already encoded as %2B.
  const formEncodedUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const authorizationUrl = formEncodedUrl.replaceAll('+', '%20');
  // request.promptAsync() would wait for redirectUri, but the server redirects once more.
  const result = await openAuthSessionAsync(authorizationUrl, RETURN_URL);
  if (result.type !== 'success') return null;

  const { error, params } = request.parseReturnUrl(result.url);
  if (CANCELLATION_ERRORS.includes(params.error)) return null;
  if (error) throw error;
  return params.id_token;
}
