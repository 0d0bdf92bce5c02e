import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PLACEHOLDER_URLS, runExpo } from './run-expo';

/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const DEVELOPMENT_SOURCE_PATTERN =
    /^\/(dev|e2e|bench|server)\/|\/node_modules\/(react-native-web|barcode-detector)\//;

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

/** Exports the production entry, checks what went into it and returns a line with its size. */
export const checkReleaseBundle = (platform: string, outputDirectory: string): string => {
    runExpo([
        'export',
        ...['--platform', platform, '--output-dir', outputDirectory, '--source-maps'],
        ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ]);
    const readOutput = (path: string): Buffer => readFileSync(join(outputDirectory, path));
    const { fileMetadata } = JSON.parse(readOutput('metadata.json').toString());
    const bundlePath: string = fileMetadata[platform].bundle;
    const bundle = readOutput(bundlePath);
    const sources: string[] = JSON.parse(readOutput(`${bundlePath}.map`).toString()).sources;

    assert.ok(sources.includes('/index.ts'), 'The bundle lacks the production entry.');
    assert.ok(sources.includes('/src/routes/_layout.tsx'), 'The bundle lacks the routes.');
    for (const [name, url] of Object.entries(PLACEHOLDER_URLS)) {
        assert.ok(bundle.includes(url), `The bundle lacks ${name}.`);
    }
    assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
    );

    const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
    return `${(bundle.length / 1e6).toFixed(2)} MB of ${format}, ${sources.length} modules`;
};
