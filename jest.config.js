/** Packages that publish no CommonJS build for React Native. */
const TRANSFORMED_PACKAGES = [
    '@?react-native',
    '@?expo',
    '@shopify/flash-list',
    'lucide-react-native',
    'sonner-native',
    'standard-navigation',
    'uuid',
];

const createProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testEnvironment: '<rootDir>/dev/app/testing/environment.js',
    setupFiles: ['<rootDir>/dev/app/testing/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/app/testing/lifecycle.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
        `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
        '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
        // Jest has no XMLHttpRequest, so axios uses its Node adapter to reach the test server.
        '^axios$': 'axios/dist/node/axios.cjs',
        // The entry that Metro resolves. Babel cannot workletize all of the CommonJS build.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
            'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
});

// With an empty cache, the first test that launches the app also transforms all of its modules.
module.exports = { testTimeout: 300_000, projects: ['ios', 'android'].map(createProject) };
