import { FAULTS } from '@solemap/dev/app/testing';
import { createAccount } from '@solemap/dev/testing/account';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { CanceledError } from 'axios';

import { accountStorage, clearUserStorage } from '@/storage';
import { useAuthStore } from '@/stores/auth';

import { fetchUser, updateUser } from './accounts';
import { restoreAuthSession, sendPublicRequest, signOut, startAuthSession } from './auth-session';
import { probeServer } from './connectivity';
import { createPairing } from './pairings';
import { deleteSet } from './records';
import { signInAs, startHeadlessApp, UNKNOWN_ID } from './testing/headless-app';

const REFRESH_ROUTE = 'POST /auth/refresh';

const getUser = () => fetchUser(new AbortController().signal);
const getUserId = () => useAuthStore.getState().userId;

describe('token refresh', () => {
    test('five calls that meet a 401 share one refresh, and each is replayed', async () => {
        const { account, gateway, expireAccessToken } = await startHeadlessApp();
        expireAccessToken();

        const users = await Promise.all(Array.from({ length: 5 }, getUser));

        expect(users).toEqual(Array(5).fill(account.user));
        expect(gateway.countRequests(REFRESH_ROUTE)).toBe(1);
        expect(gateway.countRequests('GET /me')).toBe(10);
    });

    test('a 401 that arrives after the refresh is replayed with its body', async () => {
        const { gateway, expireAccessToken } = await startHeadlessApp();
        expireAccessToken();
        const heldRequest = gateway.holdRequest('PATCH /me');
        const update = updateUser({ displayName: 'Lifter' });
        const releaseRequest = await heldRequest;

        await getUser();
        releaseRequest();

        expect(await update).toMatchObject({ displayName: 'Lifter' });
        expect(gateway.countRequests(REFRESH_ROUTE)).toBe(1);
    });

    test.each([
        'reset',
        'badGateway',
        'htmlPage',
        'emptyBody',
        'foreignJson',
        'unavailable',
    ] as const)(
        'the fault "%s" keeps the tokens, and the next call refreshes again',
        async (faultName) => {
            const { account, gateway, services, expireAccessToken } = await startHeadlessApp();
            const tokens = await services.tokenStore.loadTokens();
            expireAccessToken();
            gateway.injectFault(FAULTS[faultName], REFRESH_ROUTE);

            await expect(getUser()).rejects.toThrow(`${REFRESH_ROUTE} failed`);

            expect(await services.tokenStore.loadTokens()).toEqual(tokens);
            gateway.clearFault();
            expect(await getUser()).toEqual(account.user);
        },
    );

    test('a refusal signs out with a notice', async () => {
        const { server, services } = await startHeadlessApp();
        server.clock.advanceTime(91 * 24 * 3_600_000);

        await expect(getUser()).rejects.toThrow(CanceledError);

        expect(useAuthStore.getState()).toMatchObject({
            userId: null,
            signOutNotice: { kind: 'sessionEnded' },
        });
        await waitFor(async () => expect(await services.tokenStore.loadTokens()).toBeNull());
    });
});

describe('token store', () => {
    test('a read error is not a sign-out', async () => {
        const { account, services } = await startHeadlessApp();
        restoreAuthSession();
        services.tokenStore.loadTokens.mockRejectedValueOnce(new Error('The keychain is locked'));

        await expect(getUser()).rejects.toThrow('The keychain is locked');

        expect(getUserId()).toBe(account.user.id);
        expect(await getUser()).toEqual(account.user);
    });

    test('a write error during a refresh is not a sign-out', async () => {
        const { account, services, expireAccessToken } = await startHeadlessApp();
        expireAccessToken();
        services.tokenStore.saveTokens.mockRejectedValueOnce(new Error('The keychain is locked'));

        await expect(getUser()).rejects.toThrow('The keychain is locked');

        restoreAuthSession();
        expect(await getUser()).toEqual(account.user);
    });

    test('tokens that outlive a reinstall are revoked and sign no one in', async () => {
        const { gateway, services } = await startHeadlessApp();
        clearUserStorage();

        restoreAuthSession();

        expect(getUserId()).toBeNull();
        await waitFor(() => expect(gateway.countRequests('POST /auth/logout')).toBe(1));
        expect(await services.tokenStore.loadTokens()).toBeNull();
    });

    test('saved data that is restored without its tokens is cleared', async () => {
        const { services } = await startHeadlessApp();
        await services.tokenStore.clearTokens();
        restoreAuthSession();

        await expect(getUser()).rejects.toThrow(CanceledError);

        expect(accountStorage.getAllKeys()).toEqual([]);
    });
});

describe('sign-out', () => {
    test('is immediate offline, and ends the pairing once the network returns', async () => {
        const { account, gateway, kiosk } = await startHeadlessApp();
        await createPairing({ nonce: (await kiosk.createNonce()).nonce, mode: 'squat' });
        gateway.injectFault(FAULTS.reset);

        signOut();

        expect(getUserId()).toBeNull();
        await probeServer();
        expect(onlineManager.isOnline()).toBe(false);
        gateway.clearFault();
        await probeServer();
        await waitFor(async () =>
            expect((await account.api.get('/pairings/active')).data.pairing).toBeNull(),
        );
    });

    test.each([false, true])(
        'offline is completed by the next launch (another user has signed in: %s)',
        async (hasNextUser) => {
            const { account, gateway, kiosk, server, services } = await startHeadlessApp();
            const { refreshToken } = (await services.tokenStore.loadTokens())!;
            await createPairing({ nonce: (await kiosk.createNonce()).nonce, mode: 'squat' });
            gateway.injectFault(FAULTS.emptyBody, 'POST /auth/logout');
            signOut();
            if (hasNextUser) await signInAs(await createAccount(server, 'next@solemap.test'));
            await waitFor(() => expect(gateway.countRequests('POST /auth/logout')).toBe(1));
            expect((await account.api.get('/pairings/active')).data.pairing.state).toBe('active');
            gateway.clearFault();

            restoreAuthSession();

            await waitFor(async () =>
                expect(await services.tokenStore.loadPendingRevocations()).toEqual([]),
            );
            expect((await account.api.get('/pairings/active')).data.pairing).toBeNull();
            await expect(
                sendPublicRequest({ method: 'POST', url: '/auth/refresh', data: { refreshToken } }),
            ).rejects.toThrow('code=invalid_token');
            expect(getUserId() !== null).toBe(hasNextUser);
        },
    );

    test.each([
        { outcome: 'response', route: 'GET /me', sendRequest: getUser },
        {
            outcome: 'refusal',
            route: `DELETE /sets/${UNKNOWN_ID}`,
            sendRequest: () => deleteSet(UNKNOWN_ID),
        },
        { outcome: 'refresh', route: REFRESH_ROUTE, sendRequest: getUser },
    ])('keeps a late $outcome from the next account', async ({ route, sendRequest }) => {
        const { gateway, server, services, expireAccessToken } = await startHeadlessApp();
        const nextAccount = await createAccount(server, 'next@solemap.test');
        if (route === REFRESH_ROUTE) expireAccessToken();
        const heldRequest = gateway.holdRequest(route);
        const lateCall = sendRequest();
        const releaseRequest = await heldRequest;
        // The logout is lost, so the server still honors the held request.
        gateway.injectFault((response) => response.writeHead(204).end(), 'POST /auth/logout');

        signOut();
        await signInAs(nextAccount);
        releaseRequest();

        await expect(lateCall).rejects.toThrow(CanceledError);
        expect(services.crashReporter.recordError).not.toHaveBeenCalled();
        restoreAuthSession();
        expect(await getUser()).toEqual(nextAccount.user);
    });

    test('with a slow token store, leaves the tokens of the next sign-in', async () => {
        const { account, services } = await startHeadlessApp();
        const tokens = await account.createTokens();
        services.tokenStore.clearTokens.mockClear();
        services.tokenStore.loadTokens.mockImplementationOnce(
            () => new Promise((resolve) => setTimeout(resolve, 0, null)),
        );

        signOut();
        await startAuthSession({ ...tokens, user: account.user });

        await waitFor(() => expect(services.tokenStore.clearTokens).toHaveBeenCalled());
        expect(await services.tokenStore.loadTokens()).toEqual(tokens);
    });
});
