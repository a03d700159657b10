import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import IconButton from '../ui/IconButton';
import Dialog from './Dialog';

/** A "more" button that offers `items`, each `{ label, icon, onPress }`. */
export default function MenuButton({ label, title, items }) {
  // It is null until the first press, so that a long list does not mount a modal for each row.
  const [isOpen, setIsOpen] = useState(null);

  return (
    <>
      <IconButton icon={Ellipsis} label={label} isPlain onPress={() => setIsOpen(true)} />
      {isOpen !== null && (
        <Dialog
          isVisible={isOpen}
          title={title}
          actions={items}
          cancelVariant="text"
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
