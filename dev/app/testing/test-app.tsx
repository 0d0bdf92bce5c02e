import type { Tokens } from '@solemap/core';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { signOut } from '@/api/auth-session';
import { initializeApp } from '@/initialize-app';
import { queryClient } from '@/queries/client';
import { accountStorage, deviceStorage } from '@/storage';
import { useAuthStore } from '@/stores/auth';

import type { FakeClock } from '../../fake-clock';
import type { DevServer } from '../../server/start-dev-server';
import { createAccount } from '../../testing/account';
import { KioskDriver } from '../../testing/kiosk-driver';

declare const startTestServer: () => Promise<DevServer & { clock: FakeClock }>;

const createServices = (apiUrl: string) => {
    let storedTokens: Tokens | null = null;
    let pendingRevocations: string[] = [];
    return {
        apiUrl,
        privacyPolicyUrl: 'https://solemap.example/privacy',
        tokenStore: {
            loadTokens: jest.fn(async () => storedTokens),
            saveTokens: jest.fn(async (tokens: Tokens) => void (storedTokens = tokens)),
            clearTokens: jest.fn(async () => void (storedTokens = null)),
            loadPendingRevocations: async () => pendingRevocations,
            savePendingRevocations: async (tokens: string[]) => void (pendingRevocations = tokens),
        },
        crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
        openSystemSettings: jest.fn(async () => {}),
    };
};

let disposeTestApp: (() => Promise<void>) | undefined;

afterEach(async () => {
    await disposeTestApp?.();
    disposeTestApp = undefined;
});

/** Starts an in-memory server with one account, for the app to launch against. */
export const createTestApp = async () => {
    const server = await startTestServer();
    const account = await createAccount(server, 'lifter@solemap.test');
    const services = createServices(server.url);
    let uninitializeApp: (() => void) | undefined;

    /** Clears the state in memory, as the end of the process would, and keeps the storage. */
    const terminateApp = async () => {
        await cleanupAsync();
        uninitializeApp?.();
        queryClient.clear();
        useAuthStore.setState(useAuthStore.getInitialState());
        onlineManager.setOnline(true);
    };

    /**
     * Starts the app at `path` on whatever it has stored, so a second call is a relaunch. With
     * `null`, the router asks the system for the launch URL, as it does on a phone.
     */
    const launch = async (path: string | null = '/') => {
        await terminateApp();
        uninitializeApp = initializeApp(services);
        await renderAsync(
            <ExpoRoot context={getMockContext('src/routes')} location={path ?? undefined} />,
        );
    };

    const launchSignedIn = async (path: string | null = '/') => {
        await services.tokenStore.saveTokens(await account.createTokens());
        accountStorage.set('userId', account.user.id);
        await launch(path);
    };

    disposeTestApp = async () => {
        await terminateApp();
        await services.tokenStore.clearTokens();
        if (uninitializeApp) signOut();
        deviceStorage.clearAll();
        await server.close();
    };

    return {
        server,
        account,
        services,
        kiosk: new KioskDriver(server.url),
        launch,
        launchSignedIn,
    };
};
