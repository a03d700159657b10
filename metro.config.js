import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);

// The module behind a named import is evaluated on its first use instead of at start-up, which
// shortens the time to the first card.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web takes the carousel's `react-native` export, as phones do. Its default one is precompiled,
// with the source text and source map of every worklet.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isCarousel = moduleName === 'react-native-reanimated-carousel';
  const moduleContext = isCarousel
    ? { ...context, unstable_conditionNames: ['react-native'] }
    : context;
  return context.resolveRequest(moduleContext, moduleName, platform);
};

export default config;
