module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    plugins: [
        ['react-native-unistyles/plugin', { root: 'src' }],
        // Not `experiments.reactCompiler`, which overrides the import option of metro.config.js.
        ...(api.env('test') ? [] : ['babel-plugin-react-compiler']),
        'react-native-paper/babel',
    ],
});
