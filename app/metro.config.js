const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const ICONS = '@react-native-vector-icons/material-design-icons';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace keeps the shared rules and every dependency above this folder.
  watchFolders: ['core', 'node_modules'].map(folder =>
    path.resolve(__dirname, '..', folder),
  ),
  resolver: {
    // The native builds already copy the icon font; the default entry would bundle it a second time.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name === ICONS ? `${ICONS}/static` : name,
        platform,
      ),
  },
});
