import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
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
