import { type Href, router } from 'expo-router';

import { useAuthStore } from '@/stores/auth';

export const getStartPath = (): Href => (useAuthStore.getState().userId ? '/' : '/sign-in');

/** A screen that a link opened may have no screen behind it. */
export const navigateBack = (): void =>
    router.canGoBack() ? router.back() : router.replace(getStartPath());
