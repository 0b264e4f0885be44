const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in browsers.
config.resolver.assetExts.push('wasm');

// The address is compiled into a module, so a new one must miss the cache.
config.cacheVersion = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

// Storybook takes the app's place. Nothing imports it, so no other build holds it.
if (process.env.STORYBOOK) {
  config.resolver.resolveRequest = (context, name, platform) =>
    name === './src/App'
      ? { type: 'sourceFile', filePath: require.resolve('./storybook/App.tsx') }
      : context.resolveRequest(context, name, platform);
}

module.exports = config;
