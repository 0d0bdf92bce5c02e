import type { ExpoConfig } from 'expo/config';

/** Only Metro reads this config: a development build is compiled from the root project. */
const config: ExpoConfig = {
    name: 'Solemap',
    slug: 'solemap',
    scheme: 'solemap',
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single' },
    plugins: [['expo-router', { sitemap: false }]],
};

export default config;
