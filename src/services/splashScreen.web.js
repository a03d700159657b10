// A browser's splash screen is an element of public/index.html, which stays until it is removed.

export function keepSplashScreen() {}

export function hideSplashScreen() {
  document.getElementById('splash')?.remove();
}
