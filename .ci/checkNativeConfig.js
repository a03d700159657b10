// Fails if the phone apps would lack what the systems and stores require, or declare too much.
// Usage: npx expo config --type introspect --json | node .ci/checkNativeConfig.js
import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { describe, it } from 'node:test';

const config = await json(process.stdin);
const { infoPlist, entitlements } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('the iOS app', () => {
  it('declares the scene manifest that iOS 27 requires', () => {
    assert.ok(infoPlist.UIApplicationSceneManifest);
  });

  // App Store Connect requires the camera string because expo-image-picker links the camera's API.
  it('has usage descriptions for the camera and the photo library only', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it("opens the server's links", () => {
    const { hostname } = new URL(process.env.EXPO_PUBLIC_SERVER_URL);
    const domains = entitlements['com.apple.developer.associated-domains'];
    assert.deepEqual(domains, [`applinks:${hostname}`]);
  });
});

describe('the Android app', () => {
  it('keeps its storage, which holds the token, out of backups', () => {
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  it('declares no permission that Google Play restricts', () => {
    const expected = ['INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE'];
    assert.deepEqual(listPermissions({ isBlocked: false }), expected);
  });

  it("blocks the camera permission in expo-image-picker's own manifest", () => {
    assert.ok(listPermissions({ isBlocked: true }).includes('CAMERA'));
  });
});
