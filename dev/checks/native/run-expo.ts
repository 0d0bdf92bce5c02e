import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** The addresses that a release build requires. */
export const PLACEHOLDER_URLS = {
    EXPO_PUBLIC_API_URL: 'https://api.solemap.example',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://solemap.example/privacy',
};

interface ExpoOptions {
    cwd?: string;
    urls?: Partial<typeof PLACEHOLDER_URLS>;
}

/** Runs the Expo CLI with placeholder settings. A failure throws with the command's stderr. */
export const runExpo = (commandArguments: string[], { cwd, urls }: ExpoOptions = {}): void => {
    execFileSync('npx', ['expo', ...commandArguments], {
        cwd,
        stdio: 'pipe',
        encoding: 'utf8',
        env: {
            ...process.env,
            EXPO_NO_DOTENV: '1',
            EXPO_OFFLINE: '1',
            ...PLACEHOLDER_URLS,
            ...urls,
            APP_NAME: 'Solemap',
            APP_BUILD_NUMBER: '1',
            GOOGLE_SERVICES_JSON: resolve('dev/firebase/placeholder-android.json'),
            GOOGLE_SERVICES_PLIST: resolve('dev/firebase/placeholder-ios.plist'),
        },
    });
};
