import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import ServerImage from '../ui/ServerImage';
import Text from '../ui/Text';

/** Quotes what was reported. `content` is null if it was deleted and no copy is stored. */
export default function ReportedContent({ content }) {
  const styles = useStyles();
  if (!content) return <Text color="muted">It has since been deleted.</Text>;
  return (
    <View style={styles.quote}>
      {Boolean(content.filmTitle) && (
        <Text variant="small" color="muted">
          On {content.filmTitle}
          {content.spoiler && ', marked as a spoiler'}
        </Text>
      )}
      {Boolean(content.text) && <Text>{content.text}</Text>}
      {content.isDeleted && (
        <Text variant="small" color="muted">
          Its author has since deleted it.
        </Text>
      )}
      {content.earlierTexts?.map((text) => (
        <Text key={text} variant="small" color="muted">
          It replaces a reported take: <Text variant="small">{text}</Text>
        </Text>
      ))}
      {content.photoUrls.map((url, index) => (
        <ServerImage
          key={index}
          url={url}
          label="Reported photo"
          contentFit="contain"
          style={styles.photo}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  quote: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  photo: { aspectRatio: 3 / 2 },
}));
