const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in browsers.
config.resolver.assetExts.push('wasm');

// These settings are compiled into modules, so a change must miss the cache.
config.cacheVersion = JSON.stringify([
  process.env.EXPO_PUBLIC_SERVER_URL,
  process.env.EXPO_PUBLIC_STORYBOOK,
]);

module.exports = config;
