const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release inlines the EXPO_PUBLIC_ variables into modules, and Metro's cache key omits them.
config.cacheVersion = JSON.stringify(
    Object.entries(process.env)
        .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
        .sort(),
);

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
