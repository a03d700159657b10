import { createContext, useContext, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useStoredState } from '../hooks/useStoredState';
import { palettes } from '../theme/tokens';

const AppearanceContext = createContext(null);

export function AppearanceProvider({ children }) {
  const [preference, setPreference] = useStoredState('appearance', 'dark');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  const appearance = useMemo(
    () => ({ scheme, preference, setPreference }),
    [scheme, preference, setPreference],
  );

  // Has a phone's own bars and pickers follow the choice. Browsers have no such function.
  useEffect(() => {
    if (preference) {
      Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
    }
  }, [preference]);

  if (preference === undefined) return null;
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** `preference` is 'dark', 'light' or 'system', and `scheme` is the palette that it selects. */
export function useAppearance() {
  return useContext(AppearanceContext);
}

export function useColors() {
  return palettes[useAppearance().scheme];
}
