import Crown from 'lucide-react-native/icons/crown';
import Heart from 'lucide-react-native/icons/heart';

/** How each plan is presented. `expiryField` is the User's field that says until when it is active. */
export const PRODUCTS = {
  premium: {
    name: 'Premium',
    icon: Crown,
    expiryField: 'premiumExpiresAt',
    benefits: [
      'No ads',
      'Insights into every match',
      'The whole Vault, with filters',
      'Unlimited sessions and up to 20 Tribes',
      'A badge, a banner and a pinned take',
    ],
  },
  couple: {
    name: 'Couple Pass',
    icon: Heart,
    expiryField: 'couplePassExpiresAt',
    benefits: [
      'One pass covers you and your partner',
      'No ads for either of you',
      'Your watchlists side by side',
      'Tonight’s pick, and whose taste wins',
    ],
  },
};
