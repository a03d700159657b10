import * as account from './account';
import * as films from './films';
import * as matches from './matches';
import * as profile from './profile';
import * as sessions from './sessions';
import * as takes from './takes';
import * as tribes from './tribes';

/**
 * Each area may export:
 * - `tab`: `{ name, path, component, icon, useBadgeCount? }`, in the tab bar in this order
 * - `screens`: `{ name, path, component, options? }[]`, stacked above the tabs
 * - `overlays`: components that stay mounted above every screen
 *
 * The server sends the web app only for paths under app/ and join/.
 */
const AREAS = [films, matches, sessions, tribes, profile, takes, account];

export const TABS = AREAS.flatMap((area) => area.tab ?? []);
export const SCREENS = AREAS.flatMap((area) => area.screens ?? []);
export const OVERLAYS = AREAS.flatMap((area) => area.overlays ?? []);
