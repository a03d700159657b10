import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate, formatTime } from '../../utils/format';
import Button from '../ui/Button';

/** Android's pickers are dialogs, so a button shows the value and opens them. */
export default function DateTimeInput({ label, mode, value, onChange }) {
  const text = mode === 'date' ? formatDate(value) : formatTime(value);

  function openPicker() {
    DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => onChange(date) });
  }

  return (
    <Button
      label={text}
      aria-label={`${label}, ${text}`}
      variant="secondary"
      isSmall
      onPress={openPicker}
    />
  );
}
