const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {getDefaultConfig: getExpoConfig} = require('expo/metro-config');

const config = mergeConfig(
  getDefaultConfig(__dirname),
  getExpoConfig(__dirname),
);

function createDirectoryPattern(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

// Metro would otherwise crawl and watch the Python packages and generated media.
config.resolver.blockList = [
  config.resolver.blockList,
  ['server', 'build'].map(createDirectoryPattern),
].flat();

module.exports = config;
