import { StyleSheet, View } from 'react-native';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The mark, a thumb up against a thumb down, and the name. */
export default function Logo() {
  return (
    <Row gap="sm">
      <View style={styles.mark}>
        <Icon icon={ACTION_STYLES.love.icon} color="love" />
        <View style={styles.thumbDown}>
          <Icon icon={ACTION_STYLES.hate.icon} color="hate" />
        </View>
      </View>
      <Text variant="title" role="heading" allowFontScaling={false}>
        Thumbwar
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row' },
  thumbDown: { marginTop: spacing.sm, marginLeft: -1 },
});
