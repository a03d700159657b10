import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Dialog from '../dialogs/Dialog';
import Button from '../ui/Button';
import RadioChips from '../ui/RadioChips';

/** Shows the chosen one of `options`, each `{ value, label }`, and opens a dialog to change it. */
export default function FilterButton({ title, icon, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);

  function selectValue(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <Button
        label={label}
        aria-label={`${title}: ${label}`}
        icon={icon}
        variant="secondary"
        isSmall
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Dialog
        isVisible={isOpen}
        title={title}
        cancelVariant="text"
        onClose={() => setIsOpen(false)}
      >
        <RadioChips label={title} options={options} value={value} onChange={selectValue} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.sm } });
