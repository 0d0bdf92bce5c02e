const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's default, in which Babel compiles imports. Expo's adds a getter for each export.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
});

// @hookform/resolvers loads react-hook-form with `require`, which would bundle a second build.
config.resolver.resolveRequest = (context, moduleName, platform) =>
    context.resolveRequest(
        moduleName === 'react-hook-form' ? { ...context, isESMImport: true } : context,
        moduleName,
        platform,
    );

module.exports = config;
