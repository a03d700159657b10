import { useEffect, useRef } from 'react';

/** Stands in for React Native's Modal, whose own mock never calls `onDismiss` as iOS does. */
export default function MockModal({ visible, onDismiss, children }) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? children : null;
}
