import { AppError } from '../../rules/errors.js';
import { PLAN_LIMITS } from '../../rules/plans.js';

/** The one place that works out what a user's entitlements, and their partner's, allow at `now`. */
export async function getPlan(db, userId, now) {
  const { rows } = await db.query({
    name: 'get-plan',
    text: `
      WITH partner AS (SELECT partner_id FROM partners WHERE user_id = $1)
      SELECT
        (TABLE partner) AS "partnerId",
        max(expires_at) FILTER (WHERE product_id = 'premium' AND user_id = $1) AS "premiumExpiresAt",
        max(expires_at) FILTER (WHERE product_id = 'couple') AS "couplePassExpiresAt"
      FROM entitlements
      WHERE user_id IN ($1, (TABLE partner)) AND expires_at > $2`,
    values: [userId, now],
  });
  const [row] = rows;
  return {
    ...row,
    tier: row.premiumExpiresAt ? 'premium' : 'free',
    couplePass: row.couplePassExpiresAt !== null,
  };
}

export async function getPlanLimits(db, userId, now) {
  const { tier } = await getPlan(db, userId, now);
  return PLAN_LIMITS[tier];
}

export async function requirePremium(db, userId, now) {
  const { tier } = await getPlan(db, userId, now);
  if (tier !== 'premium') throw new AppError('premium_required');
}
