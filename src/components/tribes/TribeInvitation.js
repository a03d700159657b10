import { StyleSheet, View } from 'react-native';
import { formatUserName } from '../../utils/format';
import PersonMenu from '../people/PersonMenu';
import Avatar from '../ui/Avatar';
import Divider from '../ui/Divider';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Text from '../ui/Text';
import JoinControls from './JoinControls';
import TribeHeading from './TribeHeading';

export default function TribeInvitation({ tribe }) {
  const { inviter } = tribe;
  return (
    <Panel>
      <Row>
        <Avatar user={inviter} size={28} />
        <View style={styles.sender}>
          <Text variant="small" color="muted">
            From <Text variant="smallStrong">{formatUserName(inviter)}</Text>
          </Text>
        </View>
        <PersonMenu user={inviter} />
      </Row>
      <Divider />
      <TribeHeading tribe={tribe} isSmall />
      <JoinControls tribe={tribe} />
    </Panel>
  );
}

const styles = StyleSheet.create({ sender: { flex: 1 } });
