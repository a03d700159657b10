import { StyleSheet, View } from 'react-native';
import OperatorLinks from '../../components/account/OperatorLinks';
import KeepFilmsPanel from '../../components/guests/KeepFilmsPanel';
import Logo from '../../components/layout/Logo';
import Screen from '../../components/layout/Screen';
import InvitationList from '../../components/sessions/InvitationList';
import JoinByCode from '../../components/sessions/JoinByCode';
import OpenSessionList from '../../components/sessions/OpenSessionList';
import PastResults from '../../components/sessions/PastResults';
import SocketBanner from '../../components/states/SocketBanner';
import Avatar from '../../components/ui/Avatar';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { useAccount } from '../../context/AccountContext';

function GuestHeading() {
  const { user } = useAccount();
  return (
    <Row gap="md">
      <Avatar user={user} />
      <View style={styles.name}>
        <Text variant="heading">{user.name}</Text>
        <Text variant="small" color="muted">
          Playing as a guest
        </Text>
      </View>
    </Row>
  );
}

export default function GuestHomeScreen() {
  return (
    <Screen title={<Logo />} banner={<SocketBanner />}>
      <PastResults footer={<OperatorLinks />}>
        <GuestHeading />
        <InvitationList />
        <OpenSessionList />
        <JoinByCode />
        <KeepFilmsPanel />
      </PastResults>
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
