const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The domain and the installed packages lie in the workspace's root.
module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [path.join(__dirname, '..')] });
