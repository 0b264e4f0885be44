const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in browsers.
config.resolver.assetExts.push('wasm');

// The address is compiled into a module, so a new one must miss the cache.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
config.cacheVersion = serverUrl;

// A release with no HTTPS address would refuse to start: stop its build instead.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, build, ...rest) => {
  if (
    !build.dev &&
    build.platform !== 'web' &&
    !/^https:\/\/./.test(serverUrl)
  ) {
    throw new Error(
      'A release needs EXPO_PUBLIC_SERVER_URL set to an https:// address.',
    );
  }
  return getTransformOptions(entries, build, ...rest);
};

// Storybook takes the app's place. Nothing imports it, so no other build holds it.
if (process.env.STORYBOOK) {
  config.resolver.resolveRequest = (context, name, platform) =>
    name === './src/App'
      ? { type: 'sourceFile', filePath: require.resolve('./storybook/App.tsx') }
      : context.resolveRequest(context, name, platform);
}

module.exports = config;
