// Fails if an export's source maps name a file of dev/, test/ or bench/, or if the web app's first
// script holds a library that only the signed-in app needs.
// Usage: node .ci/checkBundles.js EXPORT_DIRECTORY
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const UNSHIPPED_SOURCE_PATTERN = /^\/?(dev|test|bench)\//;
const SIGNED_IN_LIBRARY_PATTERN =
  /\/(@react-navigation|react-native-(gesture-handler|reanimated))\//;

async function listSources(platform, namePrefix = '') {
  const directory = path.join(process.argv[2], '_expo/static/js', platform);
  const mapNames = (await readdir(directory)).filter(
    (name) => name.startsWith(namePrefix) && name.endsWith('.map'),
  );
  const maps = await Promise.all(mapNames.map((name) => readFile(path.join(directory, name))));
  return maps.flatMap((json) => JSON.parse(json).sources);
}

for (const platform of ['ios', 'android', 'web']) {
  const sources = await listSources(platform);
  // Proves that the maps spell paths as the pattern expects.
  assert.ok(sources.includes('/App.js'), `The ${platform} source maps do not list /App.js.`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  assert.deepEqual(unshippedSources, [], `The ${platform} bundle contains ${unshippedSources}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}

const signedInSources = new Set(await listSources('web', 'SignedInApp-'));
const eagerSource = (await listSources('web')).find(
  (source) => SIGNED_IN_LIBRARY_PATTERN.test(source) && !signedInSources.has(source),
);
assert.equal(eagerSource, undefined, `The sign-in form waits for ${eagerSource}.`);
