import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useColors } from '../../context/AppearanceContext';
import Text from '../ui/Text';

const STROKE_TO_SIZE_RATIO = 0.08;

/** A score from 0 to 100 inside a ring that is filled as far. null shows a dash. */
export default function ScoreRing({ score, isLarge, color = 'love' }) {
  const colors = useColors();
  const size = isLarge ? 92 : 52;
  const strokeWidth = size * STROKE_TO_SIZE_RATIO;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No score yet' : `Score ${score}`}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeDasharray={[(circumference * (score ?? 0)) / 100, circumference]}
          />
        </Svg>
      </View>
      <Text variant={isLarge ? 'display' : 'heading'} allowFontScaling={false}>
        {score ?? '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
