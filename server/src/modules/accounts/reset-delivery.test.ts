import { beforeEach, describe, expect, it, vi } from 'vitest';

import { getResetCode } from '../../../../dev/mailbox/mailbox';
import { getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { MINUTE_MS } from '../../time';
import { deliverResetCode } from './reset-delivery';

const sleep = vi.hoisted(() => vi.fn());
vi.mock('node:timers/promises', async (importOriginal) => ({
    ...(await importOriginal()),
    setTimeout: sleep,
}));
beforeEach(() => void sleep.mockReset());

const createFailingMailer = (error = { code: 'ESOCKET' }) => ({
    sendMail: vi.fn().mockRejectedValue(error),
    checkConnection: vi.fn().mockRejectedValue(error),
});

describe.each(STORAGE_KINDS)('reset mail while SMTP fails, on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    it('costs no attempt for any e-mail, and delivers the last code afterward', async () => {
        const mailer = createFailingMailer();
        const { app, user, storage } = await startServer({ mailer, logLevel: 'silent' });
        let resumeRetries;
        sleep.mockReturnValue(new Promise((resolve) => (resumeRetries = resolve)));
        const refundPoint = vi.spyOn(storage.rateLimiter, 'refundPoint');

        for (const email of Array(4).fill([user.email, 'unknown@example.com']).flat()) {
            refundPoint.mockClear();
            expect(await getOutcome(user.post('/auth/password-resets', { email }))).toBe('202');
            await vi.waitFor(() => expect(refundPoint).toHaveResolved(), 20_000);
        }
        mailer.sendMail.mockReset().mockResolvedValue(undefined);
        resumeRetries();

        await vi.waitFor(() => expect(mailer.sendMail).toHaveBeenCalled(), 20_000);
        const resetCode = getResetCode(mailer.sendMail.mock.calls[0][0]);
        const confirmation = user.post('/auth/password-resets/confirm', { ...user, resetCode });
        expect(await getOutcome(confirmation)).toBe('204');
        await app.close();
        expect(mailer.sendMail).toHaveBeenCalledOnce();
    });

    it.each([
        ['until the code expires', { responseCode: 451 }, 34, 15 * MINUTE_MS + 1000],
        ['never after a permanent refusal', { responseCode: 550 }, 1, 0],
    ])('retries %s', async (_, error, expectedAttemptCount, expectedDurationMs) => {
        const mailer = createFailingMailer(error);
        const { app, user, clock, services } = await startServer({ logLevel: 'silent' });
        const { passwords } = services;
        const startedAt = clock.now();
        sleep.mockImplementation(async (delayMs) => clock.advanceTime(delayMs));
        const code = await passwords.createResetCode(user.email, '192.0.2.1');

        await deliverResetCode(
            { mailer, passwords, log: app.log, signal: new AbortController().signal },
            { email: user.email, language: 'en', code },
        );

        expect(mailer.sendMail).toHaveBeenCalledTimes(expectedAttemptCount);
        expect(clock.now() - startedAt).toBe(expectedDurationMs);
    });
});
