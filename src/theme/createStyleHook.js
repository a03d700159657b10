import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { palettes } from './tokens';

/** Returns a hook that gives the styles of `buildStyles(colors)` for the current theme. */
export function createStyleHook(buildStyles) {
  const stylesByScheme = {};
  function getStyles(scheme) {
    stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(palettes[scheme]));
    return stylesByScheme[scheme];
  }
  return function useStyles() {
    return getStyles(useAppearance().scheme);
  };
}
