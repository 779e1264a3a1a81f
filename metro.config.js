const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [/[/\\]backend[/\\](node_modules|dist)[/\\]/]},
  // Babel inlines the address, so a cached module is stale when it changes.
  cacheVersion: process.env.RINGTALLY_SERVER_URL ?? 'default',
});
