const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [/[/\\]backend[/\\](node_modules|dist)[/\\]/]},
  // Babel inlines these URLs, so a cached module is stale when one changes.
  cacheVersion: [
    process.env.RINGTALLY_SERVER_URL,
    process.env.RINGTALLY_TERMS_URL,
    process.env.RINGTALLY_PRIVACY_URL,
  ].join(),
});
