import { useLayoutEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/layout/AppFrame';
import CrashBoundary from './src/components/layout/CrashBoundary';
import { AccountProvider, useAccount } from './src/context/AccountContext';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { useNetworkRefresh } from './src/hooks/useNetworkRefresh';
import { usePendingLink } from './src/navigation/pendingLink';
import SignedInApp from './src/navigation/SignedInApp';
import WelcomeScreen from './src/screens/account/WelcomeScreen';
import { hideSplashScreen, keepSplashScreen } from './src/services/splashScreen';

keepSplashScreen();

function AccountGate() {
  const { user } = useAccount();
  useLayoutEffect(hideSplashScreen, []);
  useNetworkRefresh();
  usePendingLink({ isBlocked: !user?.handle });
  return user ? <SignedInApp /> : <WelcomeScreen />;
}

/** @param {{ services: import('./src/services/createServices').Services }} props */
export default function App({ services }) {
  return (
    <ServicesProvider services={services}>
      <SafeAreaProvider>
        <AppearanceProvider>
          <AppFrame>
            <CrashBoundary>
              <AccountProvider>
                <AccountGate />
              </AccountProvider>
            </CrashBoundary>
          </AppFrame>
        </AppearanceProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
