import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { getInstant, getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { RATE_LIMITS } from '../../rate-limiter';
import { DAY_MS, MINUTE_MS } from '../../time';

describe.each(STORAGE_KINDS)('accounts on %s storage', (kind) => {
    const startServer = setUpServer(kind);
    const postLogin = (user, fields, remoteAddress) =>
        getOutcome(
            user.post(
                '/auth/login',
                { email: user.email, password: user.password, ...fields },
                { remoteAddress },
            ),
        );
    const postEmail = (user, email, currentPassword = user.password) =>
        user.post('/me/email', { email, currentPassword });

    it('signs up with a trimmed, lowercase e-mail and a trimmed name', async () => {
        const { anonymous } = await startServer();
        const { status, body } = await anonymous.post('/auth/signup', {
            email: ' Lifter@Example.com ',
            password: '🏋'.repeat(128),
            displayName: ' 리프터 ',
        });

        expect(status).toBe(201);
        expect(body.user).toEqual({
            id: expect.any(String),
            email: 'lifter@example.com',
            displayName: '리프터',
            unit: 'kg',
            bodyWeightKg: null,
            focus: null,
            createdAt: getInstant(),
            deletionRequestedAt: null,
        });
    });

    it('gives an e-mail to one of two concurrent sign-ups', async () => {
        const { anonymous } = await startServer();
        const outcomes = await Promise.all(
            ['a@example.com', 'A@example.com'].map((email) =>
                getOutcome(anonymous.post('/auth/signup', { email, password: 'x'.repeat(8) })),
            ),
        );
        expect(outcomes.sort()).toEqual(['201', '409 email_taken']);
    });

    it.each([
        ['email', 'example.com'],
        ['password', 'x'.repeat(7)],
        ['password', 'x'.repeat(129)],
        ['displayName', 'x'.repeat(101)],
        ['displayName', 'a\0b'],
    ])('names an invalid %s', async (path, value) => {
        const { anonymous } = await startServer();
        const fields = { email: 'a@example.com', password: 'x'.repeat(8), [path]: value };
        expect(await anonymous.post('/auth/signup', fields)).toMatchObject({
            status: 400,
            body: { code: 'invalid_request', fields: [{ path }] },
        });
    });

    it('logs in with another letter case and another Unicode form of the password', async () => {
        const { anonymous, user } = await startServer();
        await anonymous.post('/auth/signup', {
            email: 'a@example.com',
            password: 'caf\u00e9１２３４',
        });
        expect(await postLogin(user, { email: 'A@example.com ', password: 'cafe\u03011234' })).toBe(
            '200',
        );
    });

    it('answers a wrong password and an unknown e-mail alike', async () => {
        const { user } = await startServer();
        expect(await postLogin(user, { password: 'wrong' })).toBe('401 invalid_credentials');
        expect(await postLogin(user, { email: 'a@example.com' })).toBe('401 invalid_credentials');
    });

    it('changes only the profile fields that are sent, without rounding', async () => {
        const { user } = await startServer();
        const profile = { unit: 'lb', bodyWeightKg: 225 / 2.20462, displayName: 'Lifter' };
        await user.patch('/me', { ...profile, email: 'other@example.com' });
        expect((await user.patch('/me', {})).body).toMatchObject({ ...profile, email: user.email });

        await user.patch('/me', { bodyWeightKg: null, displayName: ' ' });
        expect((await user.get('/me')).body).toMatchObject({
            unit: 'lb',
            bodyWeightKg: null,
            displayName: null,
        });
        expect(await getOutcome(user.patch('/me', { bodyWeightKg: 29.9 }))).toBe(
            '400 invalid_request',
        );
    });

    it('stores, keeps and clears the focus', async () => {
        const { user } = await startServer();
        const focus = { exercise: 'squat', measure: 'ascentLeftShare', startDay: '2026-02-28' };
        await user.patch('/me', { focus });

        expect((await user.patch('/me', { unit: 'lb' })).body.focus).toEqual(focus);
        expect(
            await user.patch('/me', { focus: { ...focus, startDay: '2026-02-29' } }),
        ).toMatchObject({
            status: 400,
            body: { fields: [{ path: 'focus.startDay' }] },
        });
        expect((await user.patch('/me', { focus: null })).body.focus).toBeNull();
    });

    it('changes the e-mail, also when the request is repeated, and signs nobody out', async () => {
        const { user, logIn } = await startServer();
        const secondPhone = await logIn(user);

        const responses = await Promise.all([1, 2].map(() => postEmail(user, ' New@Example.com ')));

        expect(responses).toMatchObject(Array(2).fill({ body: { email: 'new@example.com' } }));
        expect((await secondPhone.get('/me')).body.email).toBe('new@example.com');
        expect(await postLogin(user)).toBe('401 invalid_credentials');
        expect(await postLogin(user, { email: 'new@example.com' })).toBe('200');
    });

    it('gives an e-mail to one of two concurrent changes', async () => {
        const { user, signUp } = await startServer();
        const outcomes = await Promise.all(
            [user, await signUp()].map((actor) => getOutcome(postEmail(actor, 'a@example.com'))),
        );
        expect(outcomes.sort()).toEqual(['200', '409 email_taken']);
    });

    it('counts a wrong password in an e-mail change as a failed login', async () => {
        const { user } = await startServer();
        for (let count = 0; count < 10; count++) {
            expect(await getOutcome(postEmail(user, 'a@example.com', 'wrong'))).toBe(
                '403 invalid_credentials',
            );
        }
        expect(await getOutcome(postEmail(user, 'a@example.com'))).toBe('429 rate_limited');
        expect(await postLogin(user)).toBe('429 rate_limited');
        expect((await user.get('/me')).body.email).toBe(user.email);
    });

    it('revokes every token and ends the pairing at a deletion request', async () => {
        const { user, kiosk, logIn } = await startServer();
        const secondPhone = await logIn(user);
        await secondPhone.scanKiosk(kiosk);

        expect(await user.post('/me/deletion')).toMatchObject({
            status: 202,
            body: { erasureAt: getInstant(7 * DAY_MS) },
        });

        expect(await getOutcome(secondPhone.get('/me'))).toBe('401 unauthorized');
        expect(await getOutcome(user.post('/auth/refresh', user.tokens))).toBe('401 invalid_token');
        expect((await kiosk.get('/kiosk/pairing')).body.pairing).toBeNull();
    });

    it('restores the account and its sets at a login with cancelDeletion', async () => {
        const { user, kiosk, clock, services, logIn } = await startServer();
        const { setId } = await kiosk.storeSet((await user.scanKiosk(kiosk)).id);
        await user.post('/me/deletion');
        clock.advanceTime(7 * DAY_MS - 1);
        await services.maintenance.runCleanup();

        expect(await postLogin(user)).toBe('403 deletion_pending');
        expect(await postLogin(user, { password: 'wrong', cancelDeletion: true })).toBe(
            '401 invalid_credentials',
        );
        expect(await postLogin(user, { cancelDeletion: true })).toBe('200');

        clock.advanceTime(DAY_MS);
        await services.maintenance.runCleanup();
        expect(await getOutcome((await logIn(user)).get(`/sets/${setId}`))).toBe('200');
    });

    it('does not restore an account whose erasure is due', async () => {
        const { user, clock } = await startServer();
        await user.post('/me/deletion');
        clock.advanceTime(7 * DAY_MS);
        expect(await postLogin(user, { cancelDeletion: true })).toBe('401 invalid_credentials');
    });

    it.each([
        [
            'a sign-up',
            ({ post, password }, email) => post('/auth/signup', { email, password }),
            '201',
        ],
        ['an e-mail change', postEmail, '200'],
    ])('frees an e-mail for %s on day 7, before the cleanup', async (_, claimEmail, expected) => {
        const { user, clock, services, signUp } = await startServer();
        await user.post('/me/deletion');
        clock.advanceTime(7 * DAY_MS - 1);
        const otherUser = await signUp();
        expect(await getOutcome(claimEmail(otherUser, user.email))).toBe('409 email_taken');

        clock.advanceTime(1);
        expect(await getOutcome(claimEmail(otherUser, user.email))).toBe(expected);

        expect(await services.maintenance.runCleanup()).toEqual({ erasedUserCount: 1 });
        expect(await postLogin(otherUser, { email: user.email })).toBe('200');
    });

    it.each([
        [(index) => `2001:db8:0:1::${index}`, '2001:DB8:0:1:ffff::', '2001:db8:0:2::1'],
        [() => '::ffff:192.0.2.1', '192.0.2.1', '::ffff:192.0.2.2'],
    ])(
        'counts an IPv6 /64 or an IPv4 address as one client (%#)',
        async (getAddress, sameClient, otherClient) => {
            const { user } = await startServer();
            for (let index = 0; index < 10; index++) {
                await postLogin(user, { password: 'wrong' }, getAddress(index));
            }
            expect(await postLogin(user, {}, sameClient)).toBe('429 rate_limited');
            expect(await postLogin(user, {}, otherClient)).toBe('200');
        },
    );

    it('limits failed logins to 10 in 5 minutes per e-mail and address', async () => {
        const { user, signUp } = await startServer();
        const outcomes = await Promise.all(
            Array.from({ length: 12 }, () => postLogin(user, { password: 'wrong' })),
        );

        expect(outcomes.filter((outcome) => outcome === '429 rate_limited')).toHaveLength(2);
        expect(await postLogin(user)).toBe('429 rate_limited');
        expect(await postLogin(user, {}, '192.0.2.1')).toBe('200');
        expect(await postLogin(await signUp())).toBe('200');

        vi.setSystemTime(Date.now() + 5 * MINUTE_MS);
        onTestFinished(() => vi.useRealTimers());
        expect(await postLogin(user)).toBe('200');
    });

    it('limits failed logins to 100 per e-mail across addresses, registered or not', async () => {
        const { user } = await startServer();
        const fields = { email: 'unknown@example.com' };
        for (let index = 0; index < 100; index++) {
            expect(await postLogin(user, fields, `192.0.2.${index}`)).toBe(
                '401 invalid_credentials',
            );
        }
        expect(await postLogin(user, fields)).toBe('429 rate_limited');
    });

    it('limits sign-ups per address', async () => {
        const { anonymous, storage } = await startServer();
        const remoteAddress = '192.0.2.1';
        const postSignUp = (email) =>
            anonymous.post('/auth/signup', { email, password: 'x'.repeat(8) }, { remoteAddress });
        for (let count = 1; count < RATE_LIMITS.signUpsPerAddress.points; count++) {
            await storage.rateLimiter.consumePoint('signUpsPerAddress', remoteAddress);
        }

        expect(await getOutcome(postSignUp('a@example.com'))).toBe('201');
        const refusal = await postSignUp('b@example.com');
        expect(await getOutcome(refusal)).toBe('429 rate_limited');
        expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(3000);
    });
});
