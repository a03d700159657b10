import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/layout/AppFrame';
import CrashBoundary from './src/components/layout/CrashBoundary';
import { AccountProvider, useAccount } from './src/context/AccountContext';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { RealtimeProvider } from './src/context/RealtimeContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { SwipeQueueProvider } from './src/context/SwipeQueueContext';
import AppNavigator from './src/navigation/AppNavigator';
import { usePendingLink } from './src/navigation/pendingLink';
import { getScreen } from './src/navigation/screenLoader';

const WelcomeScreen = getScreen('Welcome');
const ProfileSetupScreen = getScreen('ProfileSetup');

function AccountGate() {
  const { user } = useAccount();
  usePendingLink({ isBlocked: !user?.handle });

  if (!user) return <WelcomeScreen />;
  if (!user.handle) return <ProfileSetupScreen />;
  return (
    <RealtimeProvider>
      <SwipeQueueProvider>
        <AppNavigator />
      </SwipeQueueProvider>
    </RealtimeProvider>
  );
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
