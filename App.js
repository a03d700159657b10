import { useLayoutEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { needsProfile } from './rules/accounts.js';
import AppFrame from './src/components/layout/AppFrame';
import CrashBoundary from './src/components/layout/CrashBoundary';
import { AccountProvider, useAccount } from './src/context/AccountContext';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { useNetworkRefresh } from './src/hooks/useNetworkRefresh';
import { usePendingLink } from './src/navigation/pendingLink';
import SignedInApp from './src/navigation/SignedInApp';
import SignedOutApp from './src/navigation/SignedOutApp';
import { hideSplashScreen, keepSplashScreen } from './src/services/splashScreen';

keepSplashScreen();

function AccountGate() {
  const { user } = useAccount();
  useLayoutEffect(hideSplashScreen, []);
  useNetworkRefresh();
  usePendingLink({ isBlocked: !user || needsProfile(user) });
  return user ? <SignedInApp /> : <SignedOutApp />;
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
