import 'react-native-get-random-values';
import 'intl-pluralrules';
import '@expo/metro-runtime';
import '../../unistyles';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { FC } from 'react';
import { Linking, Platform } from 'react-native';

import { initializeApp } from '@/initialize-app';
import { secureTokenStore } from '@/services/secure-token-store';

import { openBrowserSettings, prepareBrowser } from './browser-environment';
import { browserTokenStore } from './browser-token-store';

declare global {
    /** Set by the browser tests, each of which starts an API server on its own port. */
    var SOLEMAP_API_URL: string | undefined;
}

const apiUrl = globalThis.SOLEMAP_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; start the app with "npm run dev"');

const isBrowser = Platform.OS === 'web';
if (isBrowser) prepareBrowser();

initializeApp({
    apiUrl,
    privacyPolicyUrl:
        process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || 'https://solemap.example/privacy',
    tokenStore: isBrowser ? browserTokenStore : secureTokenStore,
    crashReporter: { setUserId: () => {}, recordError: () => {} },
    openSystemSettings: isBrowser
        ? openBrowserSettings
        : (): Promise<void> => Linking.openSettings(),
});

const routeContext = require.context('../../src/routes');
const DevRoot: FC = () => <ExpoRoot context={routeContext} />;

registerRootComponent(DevRoot);
