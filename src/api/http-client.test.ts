import { inspect } from 'node:util';

import { FAULTS } from '@solemap/dev/app/testing';
import { onlineManager } from '@tanstack/react-query';
import { type AxiosAdapter, getAdapter } from 'axios';

import { changePassword, createAccount, updateUser } from './accounts';
import { signOut } from './auth-session';
import { probeServer } from './connectivity';
import { publicClient } from './http-client';
import { fetchPackedFrames, fetchSet, updateSession } from './records';
import { startHeadlessApp, UNKNOWN_ID } from './testing/headless-app';

describe('online status', () => {
    test.each([
        { faultName: 'reset', isOnline: false },
        { faultName: 'badGateway', isOnline: false },
        { faultName: 'htmlPage', isOnline: false },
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
        const expectTimeout = (config = {}) =>
            expect(publicClient.get('/health', { timeout: 1, ...config })).rejects.toThrow(
                'code=network',
            );
        const completeLaterCallFirst: AxiosAdapter = async (config) => {
            await updateUser({});
            return getAdapter('http')(config);
        };

        await expectTimeout({ adapter: completeLaterCallFirst });
        expect(onlineManager.isOnline()).toBe(true);

        await expectTimeout();
        expect(onlineManager.isOnline()).toBe(false);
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
