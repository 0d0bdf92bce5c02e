import { readdirSync } from 'node:fs';
import { builtinModules } from 'node:module';

import queryPlugin from '@tanstack/eslint-plugin-query';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/{testing,test-support}/**'];

const createZone = (target, from, message, except) => ({ target, from, message, except });

const listAppPaths = (...names) => names.map((name) => `src/${name}`);

const workspaceZones = [
    createZone('packages', ['src', 'server', 'kiosk'], 'core imports none of the programs.'),
    createZone(['src', 'index.ts'], ['server', 'kiosk'], 'The app shares code through core.'),
    createZone('server', ['src', 'kiosk'], 'The server shares code through core.'),
    createZone('kiosk', ['src', 'server'], 'The kiosk shares code through core.'),
    createZone(
        ['src', 'server', 'kiosk', 'packages', 'app.config.ts', 'index.ts', 'unistyles.ts'],
        ['dev', 'e2e', 'bench'],
        'A release builds with dev/, e2e/ and bench/ deleted.',
    ),
];

const layerZones = [
    createZone(
        'src/api',
        listAppPaths('queries', 'hooks'),
        'Data flows from api to queries to screens.',
    ),
    createZone(
        listAppPaths('api', 'queries', 'stores', 'services', 'storage', 'locale'),
        'src/components',
        'The data layers import no UI.',
    ),
    createZone(
        listAppPaths('api', 'queries', 'stores', 'services', 'storage', 'hooks', 'components'),
        listAppPaths('screens', 'routes'),
        'Shared code imports no screen or route.',
    ),
    createZone(
        'src/components/charts',
        listAppPaths('api', 'queries'),
        'A chart takes plain data as props.',
    ),
];

const screenZones = readdirSync(new URL('src/screens', import.meta.url)).map((name) =>
    createZone(
        `src/screens/${name}`,
        'src/screens',
        'Move code that screens share to src/components or src/hooks.',
        [name],
    ),
);

const nodeImportPattern = {
    regex: `^(node:.*|${builtinModules.join('|')})$`,
    message: 'This code runs on Hermes, which has no Node API.',
};

export default defineConfig([
    globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '**/android', '**/ios', 'artifacts']),
    expoConfig,
    queryPlugin.configs['flat/recommended'],
    prettierConfig,
    {
        rules: {
            // These rules parse every imported package to find what tsc already reports.
            'import/export': 'off',
            'import/named': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',

            curly: ['error', 'multi-line'],
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
                    pathGroups: [
                        { pattern: '@solemap/**', group: 'external' },
                        { pattern: '@/**', group: 'internal' },
                        // `**` matches no ".." segment, so each depth is listed.
                        {
                            pattern: '{..,../..,../../..,../../../..}/**',
                            group: 'sibling',
                            position: 'before',
                        },
                    ],
                    distinctGroup: false,
                    pathGroupsExcludedImportTypes: ['builtin'],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc', caseInsensitive: true },
                    named: true,
                },
            ],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-restricted-paths': [
                'error',
                {
                    basePath: import.meta.dirname,
                    zones: [...workspaceZones, ...layerZones, ...screenZones],
                },
            ],
        },
    },
    {
        files: ['packages/core/src/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': ['error', 'process', 'Buffer', 'fetch', 'window', 'document'],
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        nodeImportPattern,
                        { regex: '^@?(react|expo)', message: 'core also runs on the server.' },
                    ],
                },
            ],
        },
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: [
                        {
                            name: 'lucide-react-native',
                            allowTypeImports: true,
                            message: 'Import each icon by its path: the barrel bundles all icons.',
                        },
                        {
                            name: 'react-native-paper',
                            importNames: ['MD3DarkTheme', 'MD3LightTheme'],
                            message:
                                "Paper's Babel plugin has no path for it, and bundles the barrel.",
                        },
                    ],
                    patterns: [nodeImportPattern],
                },
            ],
            'no-restricted-syntax': [
                'error',
                ...[
                    'JSXText[value=/[A-Za-z]/]',
                    'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
                    'JSXAttribute[name.name=/^(accessibility(Label|Hint)|aria-label|label|placeholder|title)$/] > Literal[value=/[A-Za-z]/]',
                ].map((selector) => ({ selector, message: 'Take user-facing text from t().' })),
            ],
        },
    },
    {
        files: ['src/**/*.test.tsx'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        'CallExpression[callee.name="expect"] > AwaitExpression > CallExpression[callee.property.name=/^find(All)?By/]',
                    message:
                        'React can replace the element before expect() runs. Use expectOnScreen or waitFor.',
                },
            ],
        },
    },
    {
        files: ['e2e/**'],
        rules: {
            // A Playwright fixture must destructure its first parameter, and it calls `use`.
            'no-empty-pattern': 'off',
            'react-hooks/rules-of-hooks': 'off',
        },
    },
]);
