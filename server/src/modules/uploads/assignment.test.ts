import { describe, expect, it } from 'vitest';

import { getInstant, setUpServer, STORAGE_KINDS } from '../../../testing';
import { startTimeline } from '../../../testing/timeline';
import { DAY_MS, MINUTE_MS } from '../../time';

const REFUSED = '409 pairing_ended';
const BOTH_ASKED = 'asked user, asked otherUser';
const UNSTAMPED = { pairingId: null, mode: null, exercise: null, loadKg: null };

describe.each(STORAGE_KINDS)('the assignment of sets on %s storage', (kind) => {
    const startServer = setUpServer(kind);
    const startPairing = async () => startTimeline(await startServer());

    it('keeps recording for a user who rescans an offline kiosk', async () => {
        const { user, kiosk, advanceTo, assignSetAt } = await startPairing();
        await advanceTo(0.5);
        await user.scanKiosk(kiosk, {});
        await advanceTo(8);

        expect(await assignSetAt(2)).toBe('user');
        expect(await assignSetAt(5, { recordedAt: null })).toBe('user');
        expect((await user.pollWorkout()).sessions).toMatchObject([{ totalVolumeKg: 600 }]);
    });

    it('keeps the stamp for 5 s after a takeover, and then asks both users', async () => {
        const { otherUser, kiosk, advanceTo, assignSetAt } = await startPairing();
        await advanceTo(1);
        await otherUser.scanKiosk(kiosk);
        await advanceTo(30);

        expect(await assignSetAt(0.5)).toBe('user');
        expect(await assignSetAt(1 + 5 / 60)).toBe('user');
        expect(await assignSetAt(1 + 5.001 / 60)).toBe(BOTH_ASKED);
        expect(await assignSetAt(2, { recordedAt: null })).toBe(BOTH_ASKED);
        expect(await assignSetAt(20)).toBe('asked otherUser');
    });

    it('asks both users about a set from before the takeover that it is stamped for', async () => {
        const { otherUser, kiosk, advanceTo, assignSetAt } = await startPairing();
        await advanceTo(1);
        const { id } = await otherUser.scanKiosk(kiosk);

        expect(await assignSetAt(0.5, { pairingId: id })).toBe(BOTH_ASKED);
        expect(await assignSetAt(1 - 5 / 60, { pairingId: id })).toBe('otherUser');
    });

    it('asks about the sets that follow an expiry, however long the outage', async () => {
        const { advanceTo, assignSetAt } = await startPairing();
        await advanceTo(90);

        const owners = [];
        for (let minute = 0; minute < 90; minute += 3) owners.push(await assignSetAt(minute));

        expect(owners).toEqual([...Array(4).fill('user'), ...Array(26).fill('asked user')]);
    });

    it('stores a set that arrives 8 days late', async () => {
        const { user, pairingPath, advanceTo, assignSetAt } = await startPairing();
        await advanceTo(5);
        await user.delete(pairingPath);
        await advanceTo(8 * 24 * 60);

        expect(await assignSetAt(4)).toBe('user');
    });

    it('asks about a set between an expiry and the next scan, and not about one after it', async () => {
        const { user, kiosk, advanceTo, assignSetAt, listSets } = await startPairing();
        await advanceTo(15);
        await user.scanKiosk(kiosk, {});
        await advanceTo(17);

        expect(await assignSetAt(10)).toBe('asked user');
        expect(await assignSetAt(16)).toBe('user');
        expect(await listSets()).toMatchObject([{ loadKg: 60 }]);
    });

    it.each([
        { recordedAt: null },
        { recordedAt: '1970-01-01T00:03:00Z' },
        { recordedAt: '0000-01-01T00:00:00+14:00' },
        { recordedAt: '2036-01-01T00:00:00Z' },
        { isTimeEstimated: true },
    ])('trusts the stamp of a set with %j only while its pairing is open', async (fields) => {
        const { user, pairingPath, readStatus, advanceTo, assignSetAt } = await startPairing();
        await advanceTo(2);
        expect(await assignSetAt(1, fields)).toBe('user');

        await user.delete(pairingPath);
        await readStatus();
        await advanceTo(60);

        expect(await assignSetAt(30, fields)).toBe('asked user');
    });

    it('loses no set of an offline kiosk whose clock is 5 minutes fast', async () => {
        const { user, pairingPath, readStatus, advanceTo, assignSetAt } = await startPairing();
        await advanceTo(6);
        await user.delete(pairingPath);
        await advanceTo(20);
        await readStatus();

        const owners = [];
        for (const minute of [0.5, 2, 4, 5.9]) owners.push(await assignSetAt(minute + 5));

        expect(owners).toEqual(['user', 'asked user', 'asked user', 'asked user']);
    });

    it('refuses a set from 10 minutes after the end, unless someone else is paired', async () => {
        const { user, otherUser, kiosk, pairingPath, advanceTo, assignSetAt } =
            await startPairing();
        await user.delete(pairingPath);
        await advanceTo(20);
        await otherUser.scanKiosk(kiosk);

        expect(await assignSetAt(9.99)).toBe('asked user');
        expect(await assignSetAt(10)).toBe(REFUSED);
        expect(await assignSetAt(20)).toBe(BOTH_ASKED);
    });

    it('refuses a set that starts after the kiosk has read the end', async () => {
        const { user, pairingPath, readStatus, advanceTo, assignSetAt } = await startPairing();
        await user.delete(pairingPath);
        await readStatus();
        await advanceTo(1);

        expect(await assignSetAt(5 / 60)).toBe('user');
        expect(await assignSetAt(6 / 60)).toBe(REFUSED);
    });

    it('assigns a set without a stamp by its time', async () => {
        const { readStatus, advanceTo, assignSetAt } = await startPairing();
        await advanceTo(20);
        await readStatus();
        await advanceTo(30);

        expect(await assignSetAt(-1, UNSTAMPED)).toBe(REFUSED);
        expect(
            await assignSetAt(0, { ...UNSTAMPED, recordedAt: '0000-01-01T00:00:00+14:00' }),
        ).toBe('asked user');
        expect(await assignSetAt(1, UNSTAMPED)).toBe('user');
        expect(await assignSetAt(15, UNSTAMPED)).toBe('asked user');
        expect(await assignSetAt(25, UNSTAMPED)).toBe(REFUSED);
        expect(await assignSetAt(25, { ...UNSTAMPED, isTimeEstimated: true })).toBe('asked user');
    });

    it('asks the previous user too about a set without stamp or time that a scan overtakes', async () => {
        const { otherUser, kiosk, advanceTo, assignSetAt } = await startPairing();
        await advanceTo(60);
        await otherUser.scanKiosk(kiosk);
        const fields = { ...UNSTAMPED, isTimeEstimated: true };
        expect(await assignSetAt(1, fields)).toBe(BOTH_ASKED);

        await advanceTo(71);
        expect(await assignSetAt(61, fields)).toBe('asked otherUser');
    });

    it('ends a pairing as of the time at which an offline kiosk ended it', async () => {
        const { user, kiosk, pairingPath, advanceTo, assignSetAt } = await startPairing();
        await advanceTo(20);

        await kiosk.delete(`/kiosk${pairingPath}?endedAt=${getInstant(2 * MINUTE_MS)}`);

        expect((await user.pollWorkout()).pairing).toMatchObject({
            endReason: 'kiosk',
            endedAt: getInstant(2 * MINUTE_MS),
        });
        expect(await assignSetAt(1)).toBe('user');
        expect(await assignSetAt(3, UNSTAMPED)).toBe(REFUSED);
    });

    it('ends a rescan that an offline kiosk had not read, unless it follows the unlink', async () => {
        const { user, kiosk, pairingPath, advanceTo } = await startPairing();
        await advanceTo(1);
        await user.scanKiosk(kiosk);
        await advanceTo(3);

        for (const [minute, state] of [
            [0.9, 'active'],
            [2, 'ended'],
        ]) {
            await kiosk.delete(`/kiosk${pairingPath}?endedAt=${getInstant(minute * MINUTE_MS)}`);
            expect((await user.pollWorkout()).pairing.state).toBe(state);
        }
    });

    it('ends an unread rescan as of the unlink after its user has scanned elsewhere', async () => {
        const { user, kiosk, createKiosk, pairingPath, advanceTo, assignSetAt } =
            await startPairing();
        await advanceTo(1);
        await user.scanKiosk(kiosk);
        await advanceTo(5);
        await user.scanKiosk(await createKiosk());

        await kiosk.delete(`/kiosk${pairingPath}?endedAt=${getInstant(2 * MINUTE_MS)}`);

        expect(await assignSetAt(1.5)).toBe('user');
        expect(await assignSetAt(3, UNSTAMPED)).toBe(REFUSED);
    });

    it('assigns a set that is stamped for an erased account by its time alone', async () => {
        const { user, otherUser, kiosk, clock, services, postSetAt, advanceTo, listSets } =
            await startPairing();
        await advanceTo(2);
        await otherUser.scanKiosk(kiosk, { mode: 'deadlift', loadKg: 140 });
        await user.post('/me/deletion');
        clock.advanceTime(8 * DAY_MS);
        await services.maintenance.runCleanup();
        await otherUser.refreshTokens();

        expect((await postSetAt(1)).status).toBe(404);
        expect((await postSetAt(3, { recordedAt: null })).status).toBe(404);
        expect((await postSetAt(3)).status).toBe(201);
        expect(await listSets(otherUser)).toMatchObject([{ exercise: 'deadlift', loadKg: 140 }]);
    });

    it("refuses the stamp of another kiosk's pairing", async () => {
        const { otherUser, createKiosk, assignSetAt } = await startPairing();
        const { id } = await otherUser.scanKiosk(await createKiosk());

        expect(await assignSetAt(0, { pairingId: id })).toBe('404 not_found');
    });

    it.each([
        ['never', Infinity],
        ['every 21 minutes', 21],
    ])(
        'counts only the first 10 minutes of a forgotten pairing whose phone polls %s',
        async (_, intervalMinutes) => {
            const { user, postSetAt, listUnconfirmedIds, advanceTo, listSets } =
                await startPairing();
            await postSetAt(0, { bodyMassKg: 80 });

            for (let minute = 3; minute <= 90; minute += 3) {
                await advanceTo(minute);
                if (minute % intervalMinutes === 0) await user.pollWorkout();
                await postSetAt(minute, { bodyMassKg: 95 });
            }

            expect(await listSets()).toHaveLength(1 + 3);
            expect(await listUnconfirmedIds(user)).toHaveLength(27);
        },
    );

    const startAbsence = async (weighedFields = {}) => {
        const timeline = await startPairing();
        await timeline.advanceTo(9);
        await timeline.postSetAt(9, weighedFields);
        await timeline.advanceTo(15);
        return timeline;
    };

    it("judges a late set by the phone's last heartbeat before it", async () => {
        const { user, assignSetAt } = await startAbsence();
        await user.pollWorkout();

        expect(await assignSetAt(15)).toBe('user');
        expect(await assignSetAt(10.01)).toBe('asked user');
        expect(await assignSetAt(10)).toBe('user');
    });

    it('stops asking once the phone is back and every question is answered', async () => {
        const { user, postSetAt, listUnconfirmedIds, assignSetAt } = await startAbsence();
        await postSetAt(14);
        await user.pollWorkout();
        expect(await assignSetAt(15)).toBe('asked user');

        for (const id of await listUnconfirmedIds(user)) {
            await user.delete(`/unconfirmed-sets/${id}`);
        }

        expect(await assignSetAt(15)).toBe('user');
    });

    it('asks nothing while the lifter weighs the same, within 2 kg and 2% of the load', async () => {
        const { assignSetAt } = await startAbsence({ systemMassKg: 140 });

        for (const [fields, expected] of [
            [{ bodyMassKg: 83.3 }, 'asked user'],
            [{ bodyMassKg: 83.2, systemMassKg: 200 }, 'user'],
            [{ systemMassKg: 136.8 }, 'user'],
            [{ systemMassKg: 136.7 }, 'asked user'],
            [{ systemMassKg: 286, loadKg: 200 }, 'user'],
            [{ bodyMassKg: 80, hasSensorFault: true }, 'asked user'],
            [{}, 'asked user'],
        ]) {
            expect(await assignSetAt(15, fields), JSON.stringify(fields)).toBe(expected);
        }
    });

    it('asks about another weight after the phone is back, until the user confirms it', async () => {
        const { user, listUnconfirmedIds, assignSetAt } = await startAbsence({ bodyMassKg: 80 });
        await user.pollWorkout();
        expect(await assignSetAt(15, { bodyMassKg: 80 })).toBe('user');
        expect(await assignSetAt(15, { bodyMassKg: 95 })).toBe('asked user');

        await user.post(`/unconfirmed-sets/${await listUnconfirmedIds(user)}/confirm`);

        expect(await assignSetAt(15, { bodyMassKg: 95 })).toBe('user');
    });

    it("takes the user's weight from their unanswered sets after an offline takeover", async () => {
        const { otherUser, kiosk, advanceTo, assignSetAt } = await startPairing();
        const { id: pairingId } = await otherUser.scanKiosk(kiosk);
        await advanceTo(9);
        expect(await assignSetAt(1, { bodyMassKg: 80 })).toBe(BOTH_ASKED);
        expect(await assignSetAt(9, { pairingId, bodyMassKg: 95 })).toBe('otherUser');
        await advanceTo(12);

        expect(await assignSetAt(12, { pairingId, bodyMassKg: 95 })).toBe('asked otherUser');
    });

    it('keeps a pairing open without its phone for as long as the same lifter trains', async () => {
        const { advanceTo, assignSetAt } = await startPairing();
        for (let minute = 0; minute <= 120; minute += 8) {
            await advanceTo(minute);
            expect(await assignSetAt(minute, { bodyMassKg: 80 })).toBe('user');
        }
    });
});
