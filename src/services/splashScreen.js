import * as SplashScreen from 'expo-splash-screen';

export function keepSplashScreen() {
  SplashScreen.preventAutoHideAsync();
}

export function hideSplashScreen() {
  SplashScreen.hide();
}
