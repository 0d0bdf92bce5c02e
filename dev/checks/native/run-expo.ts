import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

/** The addresses that a release build requires. */
export const PLACEHOLDER_URLS = {
    EXPO_PUBLIC_API_URL: 'https://api.solemap.example',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://solemap.example/privacy',
};

// Metro caches modules in TMPDIR with EXPO_PUBLIC_ values inlined. A separate directory keeps the
// placeholder address out of the cache that real builds read.
const CACHE_DIRECTORY = join(tmpdir(), 'solemap-native-cache');

interface ExpoOptions {
    cwd?: string;
    urls?: Partial<typeof PLACEHOLDER_URLS>;
}

/** Runs the Expo CLI with placeholder settings. A failure throws with the command's stderr. */
export const runExpo = (commandArguments: string[], { cwd, urls }: ExpoOptions = {}): void => {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    execFileSync('npx', ['expo', ...commandArguments], {
        cwd,
        stdio: 'pipe',
        encoding: 'utf8',
        env: {
            ...process.env,
            TMPDIR: CACHE_DIRECTORY,
            EXPO_NO_DOTENV: '1',
            EXPO_OFFLINE: '1',
            ...PLACEHOLDER_URLS,
            ...urls,
            APP_NAME: 'Solemap',
            GOOGLE_SERVICES_JSON: resolve('dev/firebase/placeholder-android.json'),
            GOOGLE_SERVICES_PLIST: resolve('dev/firebase/placeholder-ios.plist'),
        },
    });
};
