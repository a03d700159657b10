import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import MembersOnly from '../components/guests/MembersOnly';
import NewMatchNotice from '../components/matches/NewMatchNotice';
import InvitationOverlay from '../components/sessions/InvitationOverlay';
import TribeSync from '../components/tribes/TribeSync';
import ViewingSync from '../components/viewings/ViewingSync';
import { useAppearance } from '../context/AppearanceContext';
import { ScreenContext } from '../context/ScreenContext';
import { useServices } from '../context/ServicesContext';
import { useAccountSync } from '../hooks/account/useAccountSync';
import { palettes } from '../theme/tokens';
import { createLinking } from './linking';
import TabNavigator from './TabNavigator';
import { useAccountRoutes } from './useAccountRoutes';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => 'Thumbwar' };

function createNavigationTheme(scheme) {
  const { accent, background, text, border, hate } = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: accent, background, card: background, text, border, notification: hate },
  };
}

function StackScene({ navigation, children }) {
  const context = useMemo(() => ({ goBack: () => navigation.goBack() }), [navigation]);
  return <ScreenContext value={context}>{children}</ScreenContext>;
}

export default function AppNavigator() {
  const { serverUrl } = useServices();
  const { scheme } = useAppearance();
  const routes = useAccountRoutes();
  const [linking] = useState(() => createLinking(serverUrl, routes));
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  useAccountSync();

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <StackScene {...props} />}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {routes.screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      <MembersOnly>
        <NewMatchNotice />
        <TribeSync />
        <ViewingSync />
      </MembersOnly>
      <InvitationOverlay />
    </NavigationContainer>
  );
}
