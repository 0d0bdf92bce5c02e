import type { ExpoConfig } from 'expo/config';
import {
    CodeGenerator,
    type ConfigPlugin,
    withAppBuildGradle,
    withAppDelegate,
    withXcodeProject,
} from 'expo/config-plugins';

import { version } from './package.json';

const DARK_BACKGROUND = '#0a0a0a';
const LIGHT_BACKGROUND = '#ffffff';
const LOGO_PATH = './assets/logo.png';
const SOURCE_MAP_DIRECTORY = 'source-maps';

const CAMERA_PERMISSION_TEXTS = {
    en: 'Solemap uses the camera only to scan the QR code on the kiosk.',
    de: 'Solemap nutzt die Kamera nur, um den QR-Code am Kiosk zu scannen.',
    es: 'Solemap usa la cámara solo para escanear el código QR del quiosco.',
    ko: 'Solemap은 키오스크의 QR 코드를 스캔할 때만 카메라를 사용합니다.',
};

// Firebase's RNFBUtilsModule and expo-file-system link PhotoKit. The app calls neither path, but
// the App Store can refuse a binary that references it without a purpose string (ITMS-90683).
const PHOTO_PERMISSION_TEXTS: Record<string, string> = {
    en: 'Solemap does not read your photos. Software that it includes requires this notice.',
    de: 'Solemap liest deine Fotos nicht. Enthaltene Software erfordert diesen Hinweis.',
    es: 'Solemap no lee tus fotos. El software que incluye requiere este aviso.',
    ko: 'Solemap은 사진을 읽지 않습니다. 앱에 포함된 소프트웨어 때문에 필요한 안내입니다.',
};

const INTER_FONTS = ['400Regular', '500Medium', '600SemiBold', '700Bold', '800ExtraBold'].map(
    (variant) => ({
        path: `@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`,
        weight: Number.parseInt(variant, 10),
    }),
);

/** What the server or Crashlytics receives, in Apple's categories. */
const COLLECTED_DATA_TYPES = [
    'EmailAddress',
    'Name',
    'UserID',
    'Health', // Body weight
    'Fitness', // Sets and their measurements
    'OtherUserContent', // Coach notes
    'CrashData',
    'OtherDiagnosticData',
];

/** Apple's reason codes, as the privacy manifests of React Native and Expo's modules give them. */
const ACCESSED_API_REASONS = {
    DiskSpace: ['85F4.1', 'E174.1'],
    FileTimestamp: ['3B52.1', 'C617.1'],
    SystemBootTime: ['35F9.1'],
    UserDefaults: ['CA92.1'],
};

/** react-native-mmkv keeps its files in Documents/mmkv, which iOS backs up by default. */
const BACKUP_EXCLUSION_SWIFT = `\
    var mmkvDirectory = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: mmkvDirectory, withIntermediateDirectories: true)
    try? mmkvDirectory.setResourceValues(resourceValues)`;

const withBackupExclusion: ConfigPlugin = (expoConfig) =>
    withAppDelegate(expoConfig, (modConfig) => {
        modConfig.modResults.contents = CodeGenerator.mergeContents({
            tag: 'backup-exclusion',
            src: modConfig.modResults.contents,
            newSrc: BACKUP_EXCLUSION_SWIFT,
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: '//',
        }).contents;
        return modConfig;
    });

const assertHttpsUrl = (name: string, url = ''): void => {
    if (!url.startsWith('https://') || !URL.canParse(url)) {
        throw new Error(`${name} must be an https:// URL in a release build, but is "${url}".`);
    }
};

const appIdentifier = process.env.APP_IDENTIFIER || 'app.solemap';
const buildNumber = process.env.APP_BUILD_NUMBER || '1';
if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`APP_BUILD_NUMBER must be a positive integer, but is "${buildNumber}".`);
}

/** Relative to the repository root, and outside what `expo prebuild --clean` deletes. */
const getSourceMapPath = (platform: string): string =>
    `${SOURCE_MAP_DIRECTORY}/${platform}-${version}-${buildNumber}.map`;

/** Xcode's bundle phase writes a source map only if SOURCEMAP_FILE is set. */
const IOS_BUNDLE_SCRIPT = `\
mkdir -p "$PROJECT_ROOT/${SOURCE_MAP_DIRECTORY}"
export SOURCEMAP_FILE="$PROJECT_ROOT/${getSourceMapPath('ios')}"`;

const withIosBundlePhase: ConfigPlugin = (expoConfig) =>
    withXcodeProject(expoConfig, (modConfig) => {
        const phase = modConfig.modResults.pbxItemByComment(
            'Bundle React Native code and images',
            'PBXShellScriptBuildPhase',
        );
        const { contents } = CodeGenerator.mergeContents({
            tag: 'source-map',
            src: JSON.parse(phase.shellScript),
            newSrc: IOS_BUNDLE_SCRIPT,
            anchor: /export PROJECT_ROOT=/,
            offset: 1,
            comment: '#',
        });
        phase.shellScript = JSON.stringify(contents);
        return modConfig;
    });

/** The task's inputs omit the environment, so Gradle would reuse a bundle with stale settings. */
const ANDROID_BUNDLE_SCRIPT = `\
tasks.matching { it.name == "createBundleReleaseJsAndAssets" }.configureEach { task ->
    task.outputs.upToDateWhen { false }
    def generatedMap = file("build/generated/sourcemaps/react/release/index.android.bundle.map")
    def archivedMap = file("../../${getSourceMapPath('android')}")
    task.doLast {
        archivedMap.parentFile.mkdirs()
        archivedMap.bytes = generatedMap.bytes
    }
}`;

const withAndroidBundleTask: ConfigPlugin = (expoConfig) =>
    withAppBuildGradle(expoConfig, (modConfig) => {
        modConfig.modResults.contents = CodeGenerator.mergeContents({
            tag: 'bundle-task',
            src: modConfig.modResults.contents,
            newSrc: ANDROID_BUNDLE_SCRIPT,
            anchor: /^dependencies \{/,
            offset: 0,
            comment: '//',
        }).contents;
        return modConfig;
    });

const config: ExpoConfig = {
    name: process.env.APP_NAME || 'Solemap',
    slug: 'solemap',
    scheme: 'solemap',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    experiments: { typedRoutes: true },
    locales: Object.fromEntries(
        Object.entries(CAMERA_PERMISSION_TEXTS).map(([language, text]) => [
            language,
            {
                ios: {
                    NSCameraUsageDescription: text,
                    NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXTS[language],
                },
            },
        ]),
    ),
    ios: {
        bundleIdentifier: appIdentifier,
        buildNumber,
        appleTeamId: process.env.APPLE_TEAM_ID || undefined,
        googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            CFBundleAllowMixedLocalizations: true,
            NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXTS.en,
        },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
                NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
                NSPrivacyCollectedDataTypeLinked: true,
                NSPrivacyCollectedDataTypeTracking: false,
                NSPrivacyCollectedDataTypePurposes: [
                    'NSPrivacyCollectedDataTypePurposeAppFunctionality',
                ],
            })),
            NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
                ([category, reasons]) => ({
                    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
                    NSPrivacyAccessedAPITypeReasons: reasons,
                }),
            ),
        },
    },
    android: {
        package: appIdentifier,
        versionCode: Number(buildNumber),
        googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
        adaptiveIcon: {
            foregroundImage: LOGO_PATH,
            monochromeImage: LOGO_PATH,
            backgroundColor: DARK_BACKGROUND,
        },
        // From Android 12, device-to-device transfer ignores this flag. It follows the rules of
        // expo-secure-store, which leave out the tokens and every file, MMKV's included.
        allowBackup: false,
        // Expo's project template and expo-file-system declare these.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        ['expo-router', { root: './src/routes', sitemap: false }],
        ['expo-localization', { supportedLocales: Object.keys(CAMERA_PERMISSION_TEXTS) }],
        [
            'expo-camera',
            {
                cameraPermission: CAMERA_PERMISSION_TEXTS.en,
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-font',
            {
                // iOS reads the family name, Inter, from the files.
                ios: { fonts: INTER_FONTS.map(({ path }) => path) },
                android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }] },
            },
        ],
        [
            'expo-splash-screen',
            {
                image: LOGO_PATH,
                imageWidth: 240,
                backgroundColor: LIGHT_BACKGROUND,
                dark: { image: LOGO_PATH, backgroundColor: DARK_BACKGROUND },
            },
        ],
        '@react-native-firebase/app',
        '@react-native-firebase/crashlytics',
        [
            'expo-build-properties',
            {
                ios: {
                    // Firebase comes through Swift Package Manager, which requires this.
                    useFrameworks: 'dynamic',
                    // Built with Xcode 27, an app without the scene life cycle aborts at launch.
                    enableSceneSupport: true,
                },
            },
        ],
    ],
};

// Expo sets NODE_ENV to "production" when it bundles a release, from Xcode and Gradle too. By then
// it has already loaded this module, so the check belongs in the function.
const getConfig = (): ExpoConfig => {
    if (process.env.NODE_ENV === 'production') {
        assertHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
        assertHttpsUrl(
            'EXPO_PUBLIC_PRIVACY_POLICY_URL',
            process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
        );
    }
    return withAndroidBundleTask(withIosBundlePhase(withBackupExclusion({ ...config })));
};

export default getConfig;
