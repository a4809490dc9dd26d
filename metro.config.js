const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const serverDirectory = path.join(__dirname, 'server', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Keeps the file watcher out of the server's virtual environment and database.
    blockList: [new RegExp(`^${serverDirectory.replace(/[^\w]/g, '\\$&')}`)],
  },
});
