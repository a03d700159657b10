module.exports = function createBabelConfig(api) {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    // The preset adds the worklets plugin itself, but passes it no options.
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    // Only a phone's UI thread needs the source text of each worklet.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: isWeb }]],
  };
};
