import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Crown from 'lucide-react-native/icons/crown';
import FileUp from 'lucide-react-native/icons/file-up';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Swords from 'lucide-react-native/icons/swords';
import Users from 'lucide-react-native/icons/users';
import Vault from 'lucide-react-native/icons/vault';
import { PRODUCTS } from './products';
import { SAMPLE_POSTERS } from './samplePosters';

const { alien, barbie, dune, jaws, laLaLand, midsommar, titanic, up } = SAMPLE_POSTERS;

const GRADIENTS = {
  plum: ['#4d2b57', '#1f1830'],
  teal: ['#17554d', '#101f26'],
  bronze: ['#5f4515', '#211710'],
  wine: ['#6b2534', '#22131c'],
  navy: ['#21416f', '#12182b'],
  indigo: ['#3f3478', '#17142b'],
};

function buildPlanAction(productId) {
  return {
    label: `See ${PRODUCTS[productId].name}`,
    screen: 'Subscription',
    params: { productId },
  };
}

/** A function from the user's activity to an Ad, for each id of rules/ads.js. */
export const AD_BUILDERS = {
  session: () => ({
    headline: 'What shall we\nwatch tonight?',
    body: 'Swipe the same 20 films with someone, and see which ones you both love.',
    action: { label: 'Start a session', screen: 'NewSession' },
    art: { gradient: GRADIENTS.wine, posters: [alien, barbie], icon: Swords },
  }),
  historyImport: () => ({
    headline: 'Rated it all\nalready?',
    body: 'Bring your ratings from Letterboxd or IMDb, and skip what you’ve seen.',
    action: { label: 'Bring your films', screen: 'HistoryImport' },
    art: { gradient: GRADIENTS.navy, posters: [titanic, jaws, dune], icon: FileUp },
  }),
  matches: () => ({
    headline: 'Someone here\nhas your taste.',
    body: 'They love the films you love. Better still, they hate the ones you hate.',
    action: { label: 'See your matches', screen: 'Matches' },
    art: { gradient: GRADIENTS.teal, posters: [laLaLand, laLaLand], icon: HeartHandshake },
  }),
  watchlist: () => ({
    headline: 'Not seen it?\nSave it for later.',
    body: 'Swipe up on any film, and it waits on your watchlist for film night.',
    action: { label: 'Find a film to save', screen: 'Search' },
    art: { gradient: GRADIENTS.indigo, posters: [dune, up, midsommar], icon: Bookmark },
  }),
  take: ({ lastJudgedFilm }) => ({
    headline: 'One thumb isn’t\nthe whole story.',
    body: `Tell everyone what you really thought of “${lastJudgedFilm.title}”.`,
    action: { label: 'Write a take', screen: 'WriteTake', params: { filmId: lastJudgedFilm.id } },
    art: { gradient: GRADIENTS.plum, posters: [{ film: lastJudgedFilm }], icon: Pencil },
  }),
  vault: () => ({
    headline: 'Read the\nbest fights.',
    body: 'The Vault keeps the top takes, and the films that nobody can agree on.',
    action: { label: 'Open the Vault', screen: 'Vault', params: { list: 'top-rated' } },
    art: { gradient: GRADIENTS.bronze, posters: [titanic, midsommar, jaws], icon: Vault },
  }),
  tribes: () => ({
    headline: 'Make it a\nregular thing.',
    body: 'A Tribe is your own film club, with a chat and watch parties.',
    action: { label: 'Start or join a Tribe', screen: 'Tribes' },
    art: { gradient: GRADIENTS.teal, posters: [jaws, alien, midsommar], icon: Users },
  }),
  inviteFriend: () => ({
    headline: 'Know someone with\nterrible taste?',
    body: 'Get them swiping, and find out just how much you disagree.',
    action: {
      label: 'Invite a friend',
      shareMessage: 'Love it or hate it? Compare your taste in films with mine on Thumbwar:',
    },
    art: { gradient: GRADIENTS.plum, posters: [barbie, jaws], icon: Share },
  }),

  coupleWatchlists: () => ({
    headline: 'Your list. Their list.\nSide by side.',
    body: 'A Couple Pass links you and your partner, with no ads for either of you.',
    action: buildPlanAction('couple'),
    art: { gradient: GRADIENTS.plum, posters: [alien, barbie], icon: Heart },
  }),
  coupleScores: () => ({
    headline: 'Whose taste wins?\nSettle it.',
    body: 'Every couple session ends with a taste score for each of you, and a winner.',
    action: buildPlanAction('couple'),
    art: { gradient: GRADIENTS.wine, posters: [jaws, laLaLand], icon: Swords },
  }),
  insights: () => ({
    headline: 'See why\nyou match.',
    body: 'Premium shows the films you both love, the ones you both hate and your biggest clash.',
    action: buildPlanAction('premium'),
    art: { gradient: GRADIENTS.teal, posters: [laLaLand, dune], icon: ChartBar },
  }),
  fullVault: () => ({
    headline: 'The whole Vault,\nunlocked.',
    body: 'Go past the top five and read every fight about every film, by genre and period.',
    action: buildPlanAction('premium'),
    art: { gradient: GRADIENTS.bronze, posters: [titanic, midsommar, jaws], icon: Vault },
  }),
  unlimitedSessions: () => ({
    headline: 'One more round?\nAlways.',
    body: 'Premium lifts the limit of five sessions a day, for nights when nobody can agree.',
    action: buildPlanAction('premium'),
    art: { gradient: GRADIENTS.navy, posters: [dune, up, alien], icon: InfinityIcon },
  }),
  noAds: () => ({
    headline: 'Just films.\nNo cards like this.',
    body: 'Premium removes every ad, and gives your profile a badge, a banner and a pinned take.',
    action: buildPlanAction('premium'),
    art: { gradient: GRADIENTS.indigo, posters: [up, titanic, barbie], icon: Crown },
  }),
};
