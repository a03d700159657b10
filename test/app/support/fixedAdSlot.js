import Crown from 'lucide-react-native/icons/crown';

const FIXED_AD = {
  headline: 'A fixed ad.',
  body: 'Always the same.',
  action: { label: 'See Premium', screen: 'Subscription' },
  art: { gradient: ['#000000', '#000000'], posters: [], icon: Crown },
};

export const fixedAdSlot = { getAd: () => FIXED_AD };
