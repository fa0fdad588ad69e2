const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Without the repository root, Metro ignores edits in src/.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
