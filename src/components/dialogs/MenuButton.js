import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Dialog from './Dialog';

/** A "more" button that offers `items`, each `{ label, icon, onPress }`. */
export default function MenuButton({ label, title, items }) {
  const [menu, setMenu] = useState(null);

  // iOS cannot present another modal until this one has gone, so the choice runs afterwards.
  function handleHidden() {
    setMenu(null);
    menu.chosenItem?.onPress();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={label} isPlain onPress={() => setMenu({ isOpen: true })} />
      {menu && (
        <Dialog
          isVisible={menu.isOpen}
          title={title}
          onClose={() => setMenu({ isOpen: false })}
          onHidden={handleHidden}
        >
          {items.map((item) => (
            <Button
              key={item.label}
              label={item.label}
              icon={item.icon}
              variant="secondary"
              onPress={() => setMenu({ isOpen: false, chosenItem: item })}
            />
          ))}
          <Button label="Cancel" variant="text" onPress={() => setMenu({ isOpen: false })} />
        </Dialog>
      )}
    </>
  );
}
