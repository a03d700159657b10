// Android recreates an activity with the intent that first started it, so opening the app from
// Recents would open an old session link again. JavaScript cannot tell that from a new tap.
const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_SOURCE = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.data = null`;

module.exports = function withoutLinkReplay(appConfig) {
  return withMainActivity(appConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-link-replay',
      src: config.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      // expo-linking reads the intent during super.onCreate().
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return config;
  });
};
