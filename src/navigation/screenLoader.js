// A phone has every screen in its bundle; see screenLoader.web.js.
import * as screens from '../screens';

const SCREENS_BY_NAME = { ...screens };

export function preloadScreens() {}

export function getScreen(name) {
  return SCREENS_BY_NAME[name];
}
