import { describe, expect, it } from 'vitest';

import { getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { DAY_MS, MINUTE_MS } from '../../time';

describe.each(STORAGE_KINDS)('tokens on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    it('expires an access token after 15 minutes', async () => {
        const { user, clock } = await startServer();
        clock.advanceTime(15 * MINUTE_MS - 1);
        expect(await getOutcome(user.get('/me'))).toBe('200');
        clock.advanceTime(1);
        expect(await getOutcome(user.get('/me'))).toBe('401 unauthorized');
    });

    it('expires a refresh token 90 days after it was issued', async () => {
        const { user, clock, advanceTime } = await startServer();
        await advanceTime(90 * DAY_MS - 1, user);
        await advanceTime(90 * DAY_MS - 1, user);
        expect(await getOutcome(user.get('/me'))).toBe('200');
        clock.advanceTime(90 * DAY_MS);
        expect(await getOutcome(user.post('/auth/refresh', user.tokens))).toBe('401 invalid_token');
    });

    it.each([0, 2])(
        'continues from response %i of three refreshes with one token',
        async (index) => {
            const { user } = await startServer();
            const responses = await Promise.all(
                [1, 2, 3].map(() => user.post('/auth/refresh', user.tokens)),
            );

            expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
            expect(await getOutcome(user.post('/auth/refresh', responses[index].body))).toBe('200');
        },
    );

    it.each(['parent', 'sibling'])(
        'revokes the family when the %s of a used token is presented',
        async (relation) => {
            const { user, logIn } = await startServer();
            const secondPhone = await logIn(user);
            const parent = { ...user.tokens };
            const sibling = (await user.post('/auth/refresh', parent)).body;
            await user.refreshTokens();
            await user.refreshTokens();

            const reuse = user.post('/auth/refresh', { parent, sibling }[relation]);

            expect(await getOutcome(reuse)).toBe('401 invalid_token');
            expect(await getOutcome(user.get('/me'))).toBe('401 unauthorized');
            expect(await getOutcome(user.post('/auth/refresh', user.tokens))).toBe(
                '401 invalid_token',
            );
            expect(await getOutcome(secondPhone.get('/me'))).toBe('200');
        },
    );

    it('ends at logout only the pairing that the same family created', async () => {
        const { user, kiosk, logIn } = await startServer();
        const secondPhone = await logIn(user);
        const { id } = await user.scanKiosk(kiosk);

        await secondPhone.post('/auth/logout', secondPhone.tokens);
        expect(await getOutcome(secondPhone.get('/me'))).toBe('401 unauthorized');
        expect((await user.pollWorkout()).pairing).toMatchObject({ id, state: 'active' });

        await user.post('/auth/logout', user.tokens);
        const { pairing } = await (await logIn(user)).pollWorkout();
        expect(pairing).toMatchObject({ id, state: 'ended', endReason: 'user' });
    });

    it('answers 204 to a logout with an unknown token', async () => {
        const { anonymous } = await startServer();
        expect(await getOutcome(anonymous.post('/auth/logout', { refreshToken: 'x' }))).toBe('204');
    });
});
