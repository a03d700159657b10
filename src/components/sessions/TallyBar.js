import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/format';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';

function TallyBar({ agreements, clashes }) {
  return (
    <Row>
      <Text variant="smallStrong" color="love">
        {agreements} agreed
      </Text>
      <View style={styles.bar}>
        <ProgressBar
          label="Agreement so far"
          progress={agreements > 0 ? agreements / (agreements + clashes) : 0}
          trackColor={clashes > 0 ? 'hate' : 'track'}
        />
      </View>
      <Text variant="smallStrong" color="hate">
        {formatCount(clashes, 'clash', 'clashes')}
      </Text>
    </Row>
  );
}

export default memo(TallyBar);

const styles = StyleSheet.create({ bar: { flex: 1 } });
