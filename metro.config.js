const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  resolver: {
    blockList: [
      defaults.resolver.blockList,
      /[/\\]bench[/\\]peer[/\\]node_modules[/\\]/,
    ].flat(),
  },
});
