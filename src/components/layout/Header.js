import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';

export const HEADER_HEIGHT = 60;

function BackButton({ onPress }) {
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      color="text"
      size={48}
      isPlain
      onPress={onPress}
      style={styles.backButton}
    />
  );
}

/** `title` is a string or an element. Without `onBack` there is no back button. */
export default function Header({ title, onBack, actions }) {
  return (
    <Row style={styles.header}>
      {onBack && <BackButton onPress={onBack} />}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, paddingHorizontal: spacing.lg },
  backButton: { marginLeft: -spacing.lg, marginRight: -spacing.md },
  title: { flex: 1 },
});
