import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { overlayColors, palettes, radii, shadows, sizes, spacing } from '../../theme/tokens';
import PosterFan from '../films/PosterFan';
import Icon from '../ui/Icon';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

/** An ad's face in the stack. It leaves room at its foot for the AdButton that lies over it. */
function AdCard({ ad }) {
  const isCompact = useIsCompact();
  return (
    <LinearGradient colors={ad.art.gradient} style={styles.card}>
      <Tag label="Ad" isOverlay style={styles.tag} />
      <PosterFan sources={ad.art.posters}>
        <View style={[styles.emblem, isCompact && styles.compactEmblem]}>
          <Icon icon={ad.art.icon} color="onPrimary" size={isCompact ? sizes.icon : 28} />
        </View>
      </PosterFan>
      <Text variant={isCompact ? 'title' : 'display'} style={styles.headline}>
        {ad.headline}
      </Text>
      <Text variant={isCompact ? 'small' : 'body'} style={styles.body}>
        {ad.body}
      </Text>
    </LinearGradient>
  );
}

export default memo(AdCard);

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: sizes.control + 2 * spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  tag: { position: 'absolute', top: spacing.lg, left: spacing.lg, zIndex: 1 },
  emblem: {
    top: 2 * spacing.xxl + spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: palettes.dark.primary,
    boxShadow: shadows.card,
  },
  compactEmblem: { top: spacing.xxl, padding: spacing.sm },
  headline: { color: overlayColors.text },
  body: { color: overlayColors.muted },
});
