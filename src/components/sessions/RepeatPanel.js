import { StyleSheet, View } from 'react-native';
import { formatShortDate } from '../../utils/format';
import { formatNames, listSetupLabels } from '../../utils/sessionText';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Text from '../ui/Text';
import AvatarRow from './AvatarRow';
import RepeatButton from './RepeatButton';

const MIN_TEXT_WIDTH = 160;

/** The people and the setup of the user's last session, with the button that repeats it. */
export default function RepeatPanel({ group }) {
  const { companions, endedAt } = group;
  const guests = companions.filter((companion) => companion.isGuest);
  return (
    <Panel>
      <Row gap="md" wrap>
        <AvatarRow label="With" users={companions} size={companions.length === 1 ? 44 : 32} />
        <View style={styles.texts}>
          <Text variant="heading">Last time · {formatShortDate(endedAt)}</Text>
          <Text variant="small" color="muted">
            {listSetupLabels(group).join(' · ')}
          </Text>
        </View>
      </Row>
      <RepeatButton
        group={group}
        {...(companions.length > 2 && { label: 'Again with this group' })}
      />
      {guests.length > 0 && (
        <Text variant="small" color="muted" align="center">
          You’ll get a new link and QR code for {formatNames(guests)}.
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, minWidth: MIN_TEXT_WIDTH } });
