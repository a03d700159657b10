import { useLayoutEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

/**
 * The carousel's `size`, and its `initialIndex`: the `visibleIndex` at the first measurement.
 * `layout` is null until then.
 */
export function useStackLayout(viewRef, visibleIndex) {
  const [size, setSize] = useState(null);
  const [layout, setLayout] = useState(null);
  if (size && !shallow(size, layout?.size)) {
    setLayout({ size, initialIndex: layout?.initialIndex ?? visibleIndex });
  }

  // `onLayout` fires only after a frame without cards has been drawn.
  useLayoutEffect(() => {
    const { offsetWidth: width, offsetHeight: height } = viewRef.current;
    if (width > 0) setSize({ width, height });
  }, [viewRef]);

  // A browser reports a hidden screen as having no size.
  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0) setSize({ width: Math.round(width), height: Math.round(height) });
  }

  return { layout, handleLayout };
}
