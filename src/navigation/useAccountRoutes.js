import { useAccount } from '../context/AccountContext';
import GuestHomeScreen from '../screens/guests/GuestHomeScreen';
import KeepFilmsScreen from '../screens/guests/KeepFilmsScreen';
import { SCREENS, TABS } from './routes';

const GUEST_SCREEN_NAMES = ['JoinLink', 'Session', 'SessionSetup', 'Film'];

const MEMBER_ROUTES = { tabs: TABS, screens: SCREENS };
const GUEST_ROUTES = {
  tabs: [{ name: 'Sessions', path: '', component: GuestHomeScreen }],
  screens: [
    ...SCREENS.filter(({ name }) => GUEST_SCREEN_NAMES.includes(name)),
    { name: 'KeepFilms', path: 'app/keep-films', component: KeepFilmsScreen },
  ],
};

/** Returns the `{ tabs, screens }` that the current account can open. */
export function useAccountRoutes() {
  return useAccount().user.isGuest ? GUEST_ROUTES : MEMBER_ROUTES;
}
