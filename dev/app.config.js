import appJson from '../app.json';

// Images and config plugins serve native builds, which are made from the repository's root.
const { name, slug, version, scheme, orientation, userInterfaceStyle } = appJson.expo;

export default {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
