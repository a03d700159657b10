import DateTimePicker from '@react-native-community/datetimepicker';
import { useAppearance, useColors } from '../../context/AppearanceContext';

/** Changes the local date or time of `value`. `mode` is 'date' or 'time'. This file is for iOS. */
export default function DateTimeInput({ label, mode, value, onChange }) {
  const { scheme } = useAppearance();
  const colors = useColors();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      themeVariant={scheme}
      accentColor={colors.accent}
    />
  );
}
