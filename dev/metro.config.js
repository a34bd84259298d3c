const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Screenshots and exports must not trigger a refresh.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]output[\\/](e2e|phone|preview|screenshots)[\\/]/,
].flat();
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');

module.exports = config;
