import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { getResetCode, startMailbox } from '../../../../dev/mailbox/mailbox';
import { getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { DAY_MS, MINUTE_MS } from '../../time';

const NEW_PASSWORD = 'x'.repeat(12);
const REFUSED = '400 invalid_reset_code';

let mailbox;
beforeAll(async () => {
    mailbox = await startMailbox();
});
afterAll(() => mailbox.close());

const requestMail = async (user, headers) => {
    await user.post('/auth/password-resets', { email: user.email }, { headers });
    return mailbox.takeMail(user.email);
};
const requestCode = async (user) => getResetCode(await requestMail(user));
const confirmReset = ({ post, email }, resetCode) =>
    getOutcome(post('/auth/password-resets/confirm', { email, resetCode, password: NEW_PASSWORD }));
const postLogin = ({ post, email }, password, remoteAddress) =>
    getOutcome(post('/auth/login', { email, password }, { remoteAddress }));

describe.each(STORAGE_KINDS)('passwords on %s storage', (kind) => {
    const startServerWithoutMail = setUpServer(kind);
    const startServer = () => startServerWithoutMail({ mailer: mailbox.mailer });

    it('changes the password, and revokes the other families and a mailed code', async () => {
        const { user, logIn } = await startServer();
        const secondPhone = await logIn(user);
        const resetCode = await requestCode(user);

        const response = user.put('/me/password', {
            currentPassword: user.password,
            password: NEW_PASSWORD,
        });

        expect(await getOutcome(response)).toBe('204');
        expect(await getOutcome(user.get('/me'))).toBe('200');
        expect(await getOutcome(secondPhone.get('/me'))).toBe('401 unauthorized');
        expect(await postLogin(user, user.password)).toBe('401 invalid_credentials');
        expect(await postLogin(user, NEW_PASSWORD)).toBe('200');
        expect(await confirmReset(user, resetCode)).toBe(REFUSED);
    });

    it('answers a wrong current password with 403, and counts it as a failed login', async () => {
        const { user } = await startServer();
        const fields = { currentPassword: 'wrong', password: NEW_PASSWORD };
        for (let count = 0; count < 10; count++) {
            expect(await getOutcome(user.put('/me/password', fields))).toBe(
                '403 invalid_credentials',
            );
        }
        expect(await getOutcome(user.put('/me/password', fields))).toBe('429 rate_limited');
    });

    it('resets the password once with a mailed code, however it is typed', async () => {
        const { user } = await startServer();
        const typedCode = ` ${(await requestCode(user)).toLowerCase().replace('-', ' ')}`;

        const outcomes = await Promise.all([1, 2].map(() => confirmReset(user, typedCode)));

        expect(outcomes.sort()).toEqual(['204', REFUSED]);
        expect(await getOutcome(user.get('/me'))).toBe('401 unauthorized');
        expect(await postLogin(user, NEW_PASSWORD)).toBe('200');
    });

    it.each([
        [15 * MINUTE_MS - 1, '204'],
        [15 * MINUTE_MS, REFUSED],
    ])('answers a code that is %i ms old with %s', async (ageMs, expected) => {
        const { user, clock } = await startServer();
        const resetCode = await requestCode(user);
        clock.advanceTime(ageMs);
        expect(await confirmReset(user, resetCode)).toBe(expected);
    });

    it.each([
        [4, '204'],
        [5, REFUSED],
    ])('answers the right code after %i wrong ones with %s', async (failureCount, expected) => {
        const { user } = await startServer();
        const resetCode = await requestCode(user);
        await Promise.all(Array.from({ length: failureCount }, () => confirmReset(user, 'wrong')));
        expect(await confirmReset(user, resetCode)).toBe(expected);
    });

    it("refuses a replaced code and another user's code", async () => {
        const { user, signUp } = await startServer();
        const replacedCode = await requestCode(user);
        const resetCode = await requestCode(user);

        expect(await confirmReset(user, replacedCode)).toBe(REFUSED);
        expect(await confirmReset(await signUp(), resetCode)).toBe(REFUSED);
        expect(await confirmReset(user, resetCode)).toBe('204');
    });

    it('accepts 3 requests an hour for any e-mail, and mails only a registered one', async () => {
        const { app, anonymous, user } = await startServer();
        for (const email of [user.email, 'unknown@example.com']) {
            for (const expected of ['202', '202', '202', '429 rate_limited']) {
                expect(await getOutcome(anonymous.post('/auth/password-resets', { email }))).toBe(
                    expected,
                );
            }
        }
        await app.close();
        expect(mailbox.mails.splice(0).map(({ to }) => to)).toEqual(Array(3).fill(user.email));
    });

    it('clears the failed logins of every address at a reset', async () => {
        const { user } = await startServer();
        for (let count = 0; count < 10; count++) await postLogin(user, 'wrong', '192.0.2.1');
        expect(await postLogin(user, user.password, '192.0.2.1')).toBe('429 rate_limited');

        await confirmReset(user, await requestCode(user));

        expect(await postLogin(user, NEW_PASSWORD, '192.0.2.1')).toBe('200');
    });

    it('refuses a code that was mailed before the e-mail changed', async () => {
        const { user } = await startServer();
        const resetCode = await requestCode(user);
        const renamedUser = { ...user, email: 'new@example.com' };

        await user.post('/me/email', { email: renamedUser.email, currentPassword: user.password });

        expect(await confirmReset(user, resetCode)).toBe(REFUSED);
        expect(await confirmReset(renamedUser, resetCode)).toBe(REFUSED);
        expect(await confirmReset(renamedUser, await requestCode(renamedUser))).toBe('204');
    });

    it('mentions a pending deletion in the mail and at the login after the reset', async () => {
        const { user } = await startServer();
        expect((await requestMail(user)).text).not.toContain('deletion');
        await user.post('/me/deletion');

        const mail = await requestMail(user);

        expect(mail.text).toContain('Your account is scheduled for deletion');
        expect(await confirmReset(user, getResetCode(mail))).toBe('204');
        expect(await postLogin(user, NEW_PASSWORD)).toBe('403 deletion_pending');
    });

    it('treats an account whose erasure is due as unknown', async () => {
        const { user, clock, services } = await startServer();
        await user.post('/me/deletion');
        clock.advanceTime(7 * DAY_MS - 1);
        const resetCode = await requestCode(user);
        clock.advanceTime(1);

        expect(await confirmReset(user, resetCode)).toBe(REFUSED);
        expect(await services.passwords.createResetCode(user.email, '192.0.2.1')).toBeNull();
    });

    it.each([
        ['a logout', (user) => user.post('/auth/logout', user.tokens)],
        [
            'a password change',
            ({ put, password }) => put('/me/password', { currentPassword: password, password }),
        ],
        ['a reset', async (user) => confirmReset(user, await requestCode(user))],
        ['a deletion request', (user) => user.post('/me/deletion')],
        [
            'the reuse of a refresh token',
            async (user) => {
                const { refreshToken } = user.tokens;
                await user.refreshTokens();
                await user.refreshTokens();
                await user.post('/auth/refresh', { refreshToken });
            },
        ],
    ])('publishes the revocation at %s', async (_, revokeTokens) => {
        const { user, storage } = await startServer();
        const publishChange = vi.spyOn(storage.changeNotifier, 'publishChange');
        onTestFinished(() => publishChange.mockRestore());

        await revokeTokens(user);

        expect(publishChange.mock.calls).toEqual([[user.id]]);
    });

    it('answers mail_unavailable without a mailer', async () => {
        const { user } = await startServerWithoutMail({ logLevel: 'silent' });
        const response = user.post('/auth/password-resets', { email: user.email });
        expect(await getOutcome(response)).toBe('503 mail_unavailable');
    });
});

describe('the reset mail', () => {
    const startServer = setUpServer('in-memory');

    it.each([
        ['de-CH', 'Dein Solemap-Code zum Zurücksetzen'],
        ['fr, en;q=0.5, ES;q=0.8', 'Tu código de restablecimiento de Solemap'],
        ['ko', 'Solemap 비밀번호 재설정 코드'],
        ['ja, de;q=0', 'Your Solemap reset code'],
    ])('follows Accept-Language: %s', async (acceptLanguage, expected) => {
        const { user } = await startServer({ mailer: mailbox.mailer });
        const mail = await requestMail(user, { 'accept-language': acceptLanguage });
        expect(mail.subject).toBe(expected);
    });
});
