import ChartBar from 'lucide-react-native/icons/chart-bar';
import Crown from 'lucide-react-native/icons/crown';
import Heart from 'lucide-react-native/icons/heart';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Swords from 'lucide-react-native/icons/swords';
import Vault from 'lucide-react-native/icons/vault';
import { SAMPLE_POSTERS } from '../theme/samplePosters';

/**
 * @typedef {object} Ad
 * @property {'premium' | 'couple'} productId The plan that it opens.
 * @property {string} headline
 * @property {string} body
 * @property {[string, string]} gradient
 * @property {number[]} posters Bundled images, so that the ad works offline.
 * @property {Function} icon
 *
 * @typedef {object} AdSlot
 * @property {(index: number) => Ad} getAd Returns the user's `index`th ad, counted from 0.
 */

const { alien, barbie, dune, jaws, laLaLand, midsommar, titanic, up } = SAMPLE_POSTERS;

const HOUSE_ADS = [
  {
    productId: 'couple',
    headline: 'Your list. Their list.\nOne film.',
    body: 'A Couple Pass merges both watchlists into tonight’s pick, with no ads for either of you.',
    gradient: ['#4d2b57', '#1f1830'],
    posters: [alien, barbie],
    icon: Heart,
  },
  {
    productId: 'premium',
    headline: 'See why\nyou match.',
    body: 'Premium shows the films you both love, the ones you both hate and your biggest clash.',
    gradient: ['#17554d', '#101f26'],
    posters: [laLaLand, dune],
    icon: ChartBar,
  },
  {
    productId: 'premium',
    headline: 'The whole Vault,\nunlocked.',
    body: 'Go past the top five and read every fight about every film, by genre and period.',
    gradient: ['#5f4515', '#211710'],
    posters: [titanic, midsommar, jaws],
    icon: Vault,
  },
  {
    productId: 'couple',
    headline: 'Whose taste wins?\nSettle it.',
    body: 'Every couple session ends with a taste score for each of you, and a winner.',
    gradient: ['#6b2534', '#22131c'],
    posters: [jaws, laLaLand],
    icon: Swords,
  },
  {
    productId: 'premium',
    headline: 'One more round?\nAlways.',
    body: 'Premium lifts the limit of five sessions a day, for nights when nobody can agree.',
    gradient: ['#21416f', '#12182b'],
    posters: [dune, up, alien],
    icon: InfinityIcon,
  },
  {
    productId: 'premium',
    headline: 'Just films.\nNo cards like this.',
    body: 'Premium removes every ad, and gives your profile a badge, a banner and a pinned take.',
    gradient: ['#3f3478', '#17142b'],
    posters: [up, titanic, barbie],
    icon: Crown,
  },
];

/** @type {AdSlot} */
export const houseAdSlot = { getAd: (index) => HOUSE_ADS[index % HOUSE_ADS.length] };
