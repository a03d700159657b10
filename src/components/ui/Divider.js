import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';

export default function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
