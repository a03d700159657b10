import { emailSchema } from '../../../rules/schemas/accounts.js';
import { GOOGLE_ISSUER } from './provider.js';

/** Returns the address in an ID token's `claims` if `issuer` vouches for it, and otherwise null. */
export function getVerifiedEmail(issuer, claims) {
  const { data: email } = emailSchema.safeParse(claims.email);
  // Apple sends email_verified as a boolean or as a string.
  if (!email || ![true, 'true'].includes(claims.email_verified)) return null;

  // Google checked an address that it does not host only once, and its owner may have changed.
  const isHostedByGoogle = email.endsWith('@gmail.com') || Boolean(claims.hd);
  return issuer === GOOGLE_ISSUER && !isHostedByGoogle ? null : email;
}
