import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

function isHandledElsewhere(event) {
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  return hasModifier || event.target.closest?.('input, textarea, [aria-modal]');
}

/** Calls `handlersByKey[event.key]` for key presses while the screen is focused. */
export function useKeyBindings(handlersByKey) {
  const navigation = useNavigation();

  const handleKeyDown = useEffectEvent((event) => {
    const handler = handlersByKey[event.key];
    if (!handler || !navigation.isFocused() || isHandledElsewhere(event)) return;
    event.preventDefault();
    if (!event.repeat) handler();
  });

  useEffect(() => {
    const listener = (event) => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
