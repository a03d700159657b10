import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { sizes } from '../../theme/tokens';

/** A decorative Lucide icon. `color` is a palette role or a colour value. */
function Icon({ icon: LucideIcon, color = 'text', size = sizes.icon, isFilled }) {
  const value = useColors()[color] ?? color;
  return (
    <View aria-hidden>
      <LucideIcon color={value} size={size} fill={isFilled ? value : 'none'} />
    </View>
  );
}

export default memo(Icon);
