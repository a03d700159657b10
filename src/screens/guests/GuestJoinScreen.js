import DoorClosed from 'lucide-react-native/icons/door-closed';
import { StyleSheet, View } from 'react-native';
import OperatorLinks from '../../components/account/OperatorLinks';
import GuestNameForm from '../../components/guests/GuestNameForm';
import InvitationHeading from '../../components/guests/InvitationHeading';
import Logo from '../../components/layout/Logo';
import Screen from '../../components/layout/Screen';
import StatusMessage from '../../components/states/StatusMessage';
import Button from '../../components/ui/Button';
import { useGuestInvitation } from '../../hooks/guests/useGuestJoin';
import { SESSION_REFUSAL_TITLES } from '../../theme/sessionRefusals';
import { spacing } from '../../theme/tokens';

const NOT_FOUND_MESSAGE =
  'It may have expired, so ask for a new code. For a couple session, sign in.';

function Refusal({ error, onChangeCode }) {
  const { reason } = error.details;
  return (
    <StatusMessage
      icon={DoorClosed}
      title={SESSION_REFUSAL_TITLES[reason ?? error.code]}
      message={reason ? error.message : NOT_FOUND_MESSAGE}
      action={{ label: 'Enter another code', onPress: onChangeCode }}
    />
  );
}

/** The form does not wait for the invitation, which would cost a slow phone another round trip. */
export default function GuestJoinScreen({ code, onSignIn, onChangeCode }) {
  const { data: invitation, error } = useGuestInvitation(code);
  return (
    <Screen title={<Logo />} scrolls>
      {error?.code === 'not_found' ? (
        <Refusal error={error} onChangeCode={onChangeCode} />
      ) : (
        <View style={styles.form}>
          <InvitationHeading host={invitation?.host} />
          <GuestNameForm code={code} />
        </View>
      )}
      <View>
        <Button label="Sign in instead" variant="text" onPress={onSignIn} />
        <OperatorLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
