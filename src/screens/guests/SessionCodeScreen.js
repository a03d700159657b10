import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import CodeEntryForm from '../../components/codes/CodeEntryForm';
import Screen from '../../components/layout/Screen';
import Text from '../../components/ui/Text';
import { useInvitationLookup } from '../../hooks/guests/useGuestJoin';

/** Without a navigator, Android's back button would close the app. */
function useAndroidBackButton(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export default function SessionCodeScreen({ onInvitation, onBack }) {
  const lookUpInvitation = useInvitationLookup();
  useAndroidBackButton(onBack);

  return (
    <Screen title="Join a session" onBack={onBack} scrolls>
      <Text color="muted">
        Type the six characters on the host’s screen, or paste their link. You don’t need an
        account.
      </Text>
      <CodeEntryForm
        label="Session code"
        placeholder="Session code"
        submitLabel="Next"
        autoFocus
        onSubmit={async (code) => onInvitation(await lookUpInvitation(code))}
      />
    </Screen>
  );
}
