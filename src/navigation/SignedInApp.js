import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { needsProfile } from '../../rules/accounts.js';
import { useAccount } from '../context/AccountContext';
import { RealtimeProvider } from '../context/RealtimeContext';
import { SwipeQueueProvider } from '../context/SwipeQueueContext';
import { ViewingProvider } from '../context/ViewingContext';
import { VoteQueueProvider } from '../context/VoteQueueContext';
import ProfileSetupScreen from '../screens/account/ProfileSetupScreen';
import AppNavigator from './AppNavigator';

export default function SignedInApp() {
  const { user } = useAccount();
  if (needsProfile(user)) return <ProfileSetupScreen />;
  return (
    <RealtimeProvider>
      <SwipeQueueProvider>
        <VoteQueueProvider>
          <ViewingProvider>
            <GestureHandlerRootView>
              <AppNavigator />
            </GestureHandlerRootView>
          </ViewingProvider>
        </VoteQueueProvider>
      </SwipeQueueProvider>
    </RealtimeProvider>
  );
}
