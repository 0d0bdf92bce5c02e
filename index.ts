import 'react-native-get-random-values';
import 'intl-pluralrules';
import './unistyles';
import 'expo-router/entry';

import { Linking } from 'react-native';

import { initializeApp } from '@/initialize-app';
import { createCrashlyticsReporter } from '@/services/crashlytics-reporter';
import { secureTokenStore } from '@/services/secure-token-store';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');

initializeApp({
    apiUrl,
    // Only a development build can lack it.
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '',
    tokenStore: secureTokenStore,
    crashReporter: createCrashlyticsReporter(),
    openSystemSettings: () => Linking.openSettings(),
});
