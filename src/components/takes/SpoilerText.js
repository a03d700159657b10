import Eye from 'lucide-react-native/icons/eye';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeGaussianBlur, Filter, G, Line, Svg } from 'react-native-svg';
import { useColors } from '../../context/AppearanceContext';
import { typography } from '../../theme/tokens';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const { lineHeight } = typography.body;
const BLUR_RADIUS = 3;
// Each dash stands for a word.
const LINES = [
  { end: '96%', dashes: [26, 9, 54, 9, 18, 9, 42, 9] },
  { end: '92%', dashes: [48, 9, 22, 9, 62, 9, 30, 9] },
  { end: '58%', dashes: [20, 9, 38, 9, 56, 9] },
];

/** React Native cannot blur text on iOS, so this blurs the shapes of words in SVG. */
function BlurredLines() {
  const colors = useColors();
  const filterId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.lines]}>
      <Svg width="100%" height="100%">
        <Filter id={filterId} filterUnits="userSpaceOnUse" x="0" y="0" width="100%" height="100%">
          <FeGaussianBlur stdDeviation={BLUR_RADIUS} />
        </Filter>
        <G filter={`url(#${filterId})`} stroke={colors.muted} strokeWidth={2 * BLUR_RADIUS}>
          {LINES.map(({ end, dashes }, index) => {
            const y = (index + 0.5) * lineHeight;
            return (
              <Line
                key={end}
                x1={2 * BLUR_RADIUS}
                x2={end}
                y1={y}
                y2={y}
                strokeDasharray={dashes}
              />
            );
          })}
        </G>
      </Svg>
    </View>
  );
}

/** `text` is not rendered until the tap, so neither a screen reader nor a search can reach it. */
export default function SpoilerText({ text }) {
  const [isRevealed, setIsRevealed] = useState(false);
  if (isRevealed) return <Text>{text}</Text>;
  return (
    <Touchable aria-label="Show spoiler" onPress={() => setIsRevealed(true)} style={styles.cover}>
      <BlurredLines />
      <Tag label="Show spoiler" icon={Eye} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', minHeight: LINES.length * lineHeight },
  lines: { pointerEvents: 'none' },
});
