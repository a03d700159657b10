import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

/** True on small phones. */
export function useIsCompact() {
  return useWindowDimensions().height < sizes.compactHeight;
}
