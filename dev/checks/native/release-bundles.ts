import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PLACEHOLDER_URLS, runExpo } from './run-expo';

/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

export const BUNDLE_FORMAT = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';

const DEVELOPMENT_SOURCE_PATTERN =
    /^\/(dev|e2e|bench|server|kiosk)\/|\/node_modules\/(react-native-web|barcode-detector)\//;

const REFUSED_URLS = [
    ['EXPO_PUBLIC_API_URL', ''],
    ['EXPO_PUBLIC_API_URL', 'http://api.solemap.example'],
    ['EXPO_PUBLIC_PRIVACY_POLICY_URL', ''],
] as const;

export const checkUrlRefusal = (outputDirectory: string): void => {
    const commands = [
        ['export', '--output-dir', outputDirectory],
        // What Xcode and Gradle run for a release.
        ['export:embed', '--dev', 'false', '--bundle-output', join(outputDirectory, 'main.js')],
    ];
    for (const command of commands) {
        for (const [name, url] of REFUSED_URLS) {
            assert.throws(
                () => runExpo([...command, '--platform', 'ios'], { urls: { [name]: url } }),
                new RegExp(`${name} must be an https:// URL`),
            );
        }
    }
};

/** Bundles again with one setting changed, while Metro's cache holds the previous value. */
export const checkChangedSettings = (outputDirectory: string): void => {
    const bundlePath = join(outputDirectory, 'settings.js');
    const changes = Object.keys(PLACEHOLDER_URLS).map((name) => ({
        [name]: 'https://changed.solemap.example',
    }));
    for (const urls of [{}, ...changes]) {
        runExpo(
            [
                ...['export:embed', '--dev', 'false', '--platform', 'ios'],
                ...[
                    '--entry-file',
                    join(__dirname, 'settings-entry.ts'),
                    '--bundle-output',
                    bundlePath,
                ],
            ],
            { urls },
        );
        assert.deepEqual(
            readFileSync(bundlePath, 'utf8').match(/https:[^"']*solemap\.example[^"']*/g),
            Object.values({ ...PLACEHOLDER_URLS, ...urls }),
        );
    }
};

/** Exports the production entry and returns the bundle's path. */
export const exportBundle = (
    platform: string,
    outputDirectory: string,
    flags: string[] = [],
): string => {
    runExpo([
        'export',
        ...['--platform', platform, '--output-dir', outputDirectory, ...flags],
        ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ]);
    const { fileMetadata } = JSON.parse(
        readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'),
    );
    return join(outputDirectory, fileMetadata[platform].bundle);
};

/** Checks what goes into a store build's bundle, and returns a line with its size. */
export const checkReleaseBundle = (platform: string, outputDirectory: string): string => {
    const bundlePath = exportBundle(platform, outputDirectory, ['--source-maps']);
    const bundle = readFileSync(bundlePath);
    const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

    assert.ok(sources.includes('/index.ts'), 'The bundle lacks the production entry.');
    assert.ok(sources.includes('/src/routes/_layout.tsx'), 'The bundle lacks the routes.');
    assert.ok(
        sources.includes('/node_modules/react/compiler-runtime.js'),
        'The bundle lacks the runtime of React Compiler.',
    );
    assert.equal(sources.filter((source) => source.includes('/react-hook-form/')).length, 1);
    for (const [name, url] of Object.entries(PLACEHOLDER_URLS)) {
        assert.ok(bundle.includes(url), `The bundle lacks ${name}.`);
    }
    assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
    );

    return `${(bundle.length / 1e6).toFixed(2)} MB of ${BUNDLE_FORMAT}, ${sources.length} modules`;
};
