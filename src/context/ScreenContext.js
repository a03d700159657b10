import { createContext } from 'react';

/**
 * Where a navigator shows the current screen: `{ isTab }` in the tabs, `{ goBack() }` above them,
 * and neither outside. It keeps React Navigation out of what a signed-out browser loads.
 */
export const ScreenContext = createContext({});
