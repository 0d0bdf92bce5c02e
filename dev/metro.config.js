const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo watches the workspaces only, and the app's source is in the repository root.
config.watchFolders = [dirname(__dirname)];
config.resolver.blockList = [
    config.resolver.blockList,
    /[/\\]artifacts[/\\](e2e|screenshots|web)/,
].flat();

// The browser's QR decoder is served as a local asset.
config.resolver.assetExts.push('wasm');

// As in the root project, so that the browser tests run the module format of a release.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
