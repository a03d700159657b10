import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { DISPLAY_FONT, sizes } from '../../theme/tokens';
import TapGuard from './TapGuard';
import Toast from './Toast';

/** Shows the app as a centred column, once the font has loaded. */
export default function AppFrame({ children }) {
  const styles = useStyles();
  const { scheme } = useAppearance();
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT]: Fredoka_600SemiBold });

  if (!isFontLoaded && !fontError) return null;
  return (
    <View style={styles.window}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View role="main" style={styles.column}>
        {children}
        <Toast />
      </View>
      <TapGuard />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  window: { flex: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: colors.raised },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
