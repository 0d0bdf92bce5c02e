import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { version } from '../../../package.json';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Protection level "normal": Android grants these at installation, without a prompt. */
const INSTALL_TIME_PERMISSIONS = [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
];

/** With an `include`, Android copies nothing else; MMKV's caches are in the `file` domain. */
const EXPECTED_BACKUP_RULES = {
    include: [{ $: { domain: 'sharedpref', path: '.' } }],
    exclude: [{ $: { domain: 'sharedpref', path: 'SecureStore' } }],
};

interface GradleModule {
    sourceDir: string;
}

const queryAutolinking = <Result>(command: string): Result =>
    JSON.parse(
        execFileSync(
            'npx',
            ['expo-modules-autolinking', command, '--platform', 'android', '--json'],
            { encoding: 'utf8' },
        ),
    );

const listLibraryDirectories = (): string[] => {
    const { modules } = queryAutolinking<{ modules: { projects: GradleModule[] }[] }>('resolve');
    const { dependencies } = queryAutolinking<{
        dependencies: Record<string, { platforms: { android: GradleModule } }>;
    }>('react-native-config');
    return [
        ...modules.flatMap(({ projects }) => projects),
        ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ].map(({ sourceDir }) => sourceDir);
};

const findSourceFiles = (moduleDirectories: string[], relativePath: string): string[] =>
    moduleDirectories
        .map((directory) => join(directory, 'src/main', relativePath))
        .filter((path) => existsSync(path));

/** Follows Gradle's manifest merger: every module's permissions, less those marked for removal. */
const mergePermissions = (manifests: AndroidConfig.Manifest.AndroidManifest[]): string[] => {
    const entries = manifests.flatMap(({ manifest }) => [
        ...(manifest['uses-permission'] ?? []),
        ...(manifest['uses-permission-sdk-23'] ?? []),
    ]);
    const names = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries) {
        if ($['tools:node'] === 'remove') names.delete($['android:name']);
    }
    return [...names];
};

export const checkAndroidProject = async (projectDirectory: string): Promise<void> => {
    const moduleDirectories = [join(projectDirectory, 'app'), ...listLibraryDirectories()];
    const manifests = await Promise.all(
        findSourceFiles(moduleDirectories, 'AndroidManifest.xml').map(readAndroidManifestAsync),
    );
    assert.deepEqual(
        mergePermissions(manifests).filter((name) => !INSTALL_TIME_PERMISSIONS.includes(name)),
        ['android.permission.CAMERA'],
    );

    // From Android 11, an app sees no text-to-speech engine without this query.
    assert.match(
        JSON.stringify(manifests.map(({ manifest }) => manifest.queries)),
        /"android\.intent\.action\.TTS_SERVICE"/,
    );

    const [appManifest] = manifests;
    assert.ok(AndroidConfig.Scheme.hasScheme('solemap', appManifest), 'No solemap:// filter.');

    const application = getMainApplicationOrThrow(appManifest).$;
    assert.equal(application['android:allowBackup'], 'false', 'android:allowBackup is not false.');
    const [rulesPath] = findSourceFiles(
        moduleDirectories,
        `res/${application['android:dataExtractionRules']?.replace('@', '')}.xml`,
    );
    assert.ok(rulesPath, 'android:dataExtractionRules names no resource.');
    assert.deepEqual(structuredClone(await XML.readXMLAsync({ path: rulesPath })), {
        'data-extraction-rules': {
            'cloud-backup': [EXPECTED_BACKUP_RULES],
            'device-transfer': [EXPECTED_BACKUP_RULES],
        },
    });

    const [fontFamilyPath] = findSourceFiles(moduleDirectories, 'res/font/xml_inter.xml');
    const fontWeights = readFileSync(fontFamilyPath, 'utf8').match(/(?<=fontWeight=")\d+/g);
    assert.deepEqual(fontWeights, ['400', '500', '600', '700', '800']);

    const buildScript = readFileSync(join(projectDirectory, 'app/build.gradle'), 'utf8');
    assert.match(buildScript, /createBundleReleaseJsAndAssets.+\n.+upToDateWhen \{ false \}/);
    assert.ok(
        buildScript.includes(`/source-maps/android-${version}-1.map`),
        'app/build.gradle does not archive the source map.',
    );
};
