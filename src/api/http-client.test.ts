import { inspect } from 'node:util';

import { FAULTS } from '@solemap/dev/app/testing';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { changePassword, createAccount, updateUser } from './accounts';
import { sendRequest, signOut } from './auth-session';
import { probeServer } from './connectivity';
import { INACTIVITY_TIMEOUT_MS } from './http-client';
import { fetchPackedFrames, fetchSet, updateSession } from './records';
import { startHeadlessApp, UNKNOWN_ID } from './testing/headless-app';

const REAL_TIMERS = { setTimeout, clearTimeout };
afterEach(() => void Object.assign(globalThis, REAL_TIMERS));

/** Testing Library would take a Jest spy on `setTimeout` for fake timers. */
const captureTimeouts = () => {
    const timeouts: { callback: () => void; isActive: boolean }[] = [];
    Object.assign(globalThis, {
        setTimeout: (callback: () => void, delayMs: number, ...args: unknown[]) =>
            delayMs === INACTIVITY_TIMEOUT_MS
                ? timeouts[timeouts.push({ callback, isActive: true }) - 1]
                : REAL_TIMERS.setTimeout(callback, delayMs, ...args),
        clearTimeout: (timer: never) => {
            const timeout = timeouts.find((item) => item === timer);
            if (timeout) timeout.isActive = false;
            else REAL_TIMERS.clearTimeout(timer);
        },
    });
    return {
        listActiveStates: () => timeouts.map(({ isActive }) => isActive),
        expireAll: () => timeouts.forEach(({ callback, isActive }) => isActive && callback()),
    };
};

describe('online status', () => {
    test.each([
        { faultName: 'reset', isOnline: false },
        { faultName: 'badGateway', isOnline: false },
        { faultName: 'htmlPage', isOnline: false },
        { faultName: 'emptyBody', isOnline: false },
        { faultName: 'unavailable', isOnline: true },
    ] as const)('is $isOnline after the fault $faultName', async ({ faultName, isOnline }) => {
        const { gateway } = await startHeadlessApp();
        onlineManager.setOnline(!isOnline);
        gateway.injectFault(FAULTS[faultName]);

        await probeServer();

        expect(onlineManager.isOnline()).toBe(isOnline);
    });

    test('is false after a timeout, unless the server has answered a later call', async () => {
        const { gateway } = await startHeadlessApp();
        gateway.injectFault(FAULTS.silence, 'GET /health');
        const timeouts = captureTimeouts();
        const earlierProbe = probeServer();

        await updateUser({});
        timeouts.expireAll();
        await earlierProbe;
        expect(onlineManager.isOnline()).toBe(true);

        const laterProbe = probeServer();
        timeouts.expireAll();
        await laterProbe;
        expect(onlineManager.isOnline()).toBe(false);
    });
});

describe('responses', () => {
    test.each([
        { status: 404, expectedCode: 'refused' },
        { status: 429, expectedCode: 'rate_limited' },
        { status: 507, expectedCode: 'unavailable' },
    ])(
        'an unknown code with status $status is $expectedCode, and online',
        async ({ status, expectedCode }) => {
            const { gateway } = await startHeadlessApp();
            gateway.injectFault((response) =>
                response.writeHead(status).end('{"code":"new_code","message":""}'),
            );

            await expect(fetchSet(UNKNOWN_ID)).rejects.toMatchObject({ code: expectedCode });
            await expect(fetchPackedFrames(UNKNOWN_ID)).rejects.toMatchObject({
                code: expectedCode,
            });

            expect(onlineManager.isOnline()).toBe(true);
        },
    );

    test.each(['emptyBody', 'htmlPage', 'foreignJson'] as const)(
        'the fault %s is no success',
        async (faultName) => {
            const { gateway } = await startHeadlessApp();
            gateway.injectFault(FAULTS[faultName]);

            await expect(fetchSet(UNKNOWN_ID)).rejects.toThrow('status=200');
            await expect(fetchPackedFrames(UNKNOWN_ID)).rejects.toThrow('status=200');
            await expect(
                sendRequest({ method: 'DELETE', url: `/sets/${UNKNOWN_ID}` }),
            ).rejects.toThrow('status=200');
        },
    );

    test('each chunk of a download restarts the timeout', async () => {
        const { gateway } = await startHeadlessApp();
        const timeouts = captureTimeouts();
        let endResponse = () => {};
        gateway.injectFault((response) => {
            response.setHeader('content-type', 'application/octet-stream').write(Buffer.of(1));
            endResponse = () => void response.end(Buffer.of(2));
        });

        const download = fetchPackedFrames(UNKNOWN_ID);
        await waitFor(() => expect(timeouts.listActiveStates()).toEqual([false, true]));
        endResponse();

        expect([...(await download)]).toEqual([1, 2]);
        expect(timeouts.listActiveStates()).not.toContain(true);
    });
});

describe('crash reports', () => {
    test('carry the user id until sign-out', async () => {
        const { account, services } = await startHeadlessApp();
        expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(account.user.id);
        await services.tokenStore.clearTokens();

        signOut();

        expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(null);
    });

    test('hold no token, e-mail, password, note or record id', async () => {
        const { account, services } = await startHeadlessApp();
        const { email, password } = account;
        const coachNote = 'Private coach note';
        const tokens = Object.values((await services.tokenStore.loadTokens())!);

        await Promise.allSettled([
            createAccount({ email, password }),
            changePassword({ currentPassword: 'wrong-password', password }),
            updateSession(UNKNOWN_ID, { coachNote }),
            fetchSet(coachNote),
            fetchPackedFrames(UNKNOWN_ID),
        ]);

        const errors: Error[] = services.crashReporter.recordError.mock.calls.flat();
        expect(errors.map(({ message }) => message.split(' failed')[0]).sort()).toEqual([
            'GET /sets/:id',
            'GET /sets/:id/frames',
            'PATCH /sessions/:id',
            'POST /auth/signup',
            'PUT /me/password',
        ]);
        const reportText = inspect(errors, { depth: null, showHidden: true });
        for (const secret of [
            ...tokens,
            email,
            password,
            'wrong-password',
            'Private',
            UNKNOWN_ID,
        ]) {
            expect(reportText).not.toContain(secret);
        }
    });

    test('list a repeated refusal once, and an expired access token never', async () => {
        const { services, expireAccessToken } = await startHeadlessApp();
        expireAccessToken();

        await Promise.allSettled([fetchSet(UNKNOWN_ID), fetchSet(UNKNOWN_ID)]);

        expect(services.crashReporter.recordError.mock.calls).toEqual([
            [
                expect.objectContaining({
                    message: 'GET /sets/:id failed: code=not_found status=404',
                }),
            ],
        ]);
    });

    test('list each outage once, even if some calls succeed during it', async () => {
        const { gateway, services } = await startHeadlessApp();
        const { recordError } = services.crashReporter;
        const nowSpy = jest.spyOn(Date, 'now');
        const failCallAfter = (delayMs: number) => {
            nowSpy.mockReturnValue(Date.now() + delayMs);
            return probeServer();
        };
        gateway.injectFault(FAULTS.reset, 'GET /health');

        await failCallAfter(0);
        await failCallAfter(3000);
        await failCallAfter(3_600_000);
        await updateUser({});
        await failCallAfter(3000);
        expect(recordError).toHaveBeenCalledTimes(1);

        await updateUser({});
        await failCallAfter(60_000);
        expect(recordError).toHaveBeenCalledTimes(2);
        nowSpy.mockRestore();
    });
});
