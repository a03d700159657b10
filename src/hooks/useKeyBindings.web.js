import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef } from 'react';

function isHandledElsewhere(event) {
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  return hasModifier || event.target.closest?.('input, textarea, [aria-modal]');
}

/** Calls `handlersByKey[event.key]` for key presses while the screen is focused. */
export function useKeyBindings(handlersByKey) {
  const navigation = useNavigation();
  // Not useEffectEvent(), which React 19.2 never updates in a memo() component.
  const handlersRef = useRef(handlersByKey);

  useLayoutEffect(() => {
    handlersRef.current = handlersByKey;
  });

  useEffect(() => {
    function handleKeyDown(event) {
      const handler = handlersRef.current[event.key];
      if (!handler || !navigation.isFocused() || isHandledElsewhere(event)) return;
      event.preventDefault();
      if (!event.repeat) handler();
    }

    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [navigation]);
}
