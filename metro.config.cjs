const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Test runs create and delete thousands of files in .dev while Metro watches.
    blockList: [defaultConfig.resolver.blockList, /\/\.dev(\/|$)/].flat(),
  },
});
