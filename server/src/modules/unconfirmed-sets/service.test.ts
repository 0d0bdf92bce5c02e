import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { getInstant, getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { startTimeline } from '../../../testing/timeline';
import { DAY_MS, MINUTE_MS } from '../../time';

describe.each(STORAGE_KINDS)('unconfirmed sets on %s storage', (kind) => {
    const startServer = setUpServer(kind);
    const startPairing = async () => startTimeline(await startServer());

    /** Stores a set that is stamped for `user`, and falls in the pairing of `otherUser`. */
    const storeContestedSet = async () => {
        const timeline = await startPairing();
        const setup = { mode: 'deadlift', loadKg: 140, utcOffsetMinutes: 60 };
        await timeline.otherUser.scanKiosk(timeline.kiosk, setup);
        await timeline.advanceTo(2);
        const uploadId = randomUUID();
        const postUpload = () => timeline.postSetAt(1, { uploadId });
        const receipt = (await postUpload()).body;
        return { ...timeline, postUpload, receipt, path: `/unconfirmed-sets/${receipt.setId}` };
    };

    it('shows only time, exercise and reps, and counts in no session', async () => {
        const { user, otherUser, receipt, listSets } = await storeContestedSet();
        const expected = { id: receipt.setId, recordedAt: getInstant(MINUTE_MS), reps: 5 };

        for (const [actor, fields] of [
            [user, { exercise: 'squat', utcOffsetMinutes: null }],
            [otherUser, { exercise: 'deadlift', utcOffsetMinutes: 60 }],
        ]) {
            const sets = [{ ...expected, ...fields }];
            expect((await actor.get('/unconfirmed-sets')).body).toEqual({ sets });
            expect(await actor.pollWorkout()).toMatchObject({
                sessions: [],
                unconfirmedSetCount: 1,
            });
            expect(await listSets(actor)).toEqual([]);
            expect(await getOutcome(actor.get(`/sets/${receipt.setId}/frames`))).toBe(
                '404 not_found',
            );
            const { body } = await actor.get(await actor.createExportPath('json'));
            expect([body.sessions, body.sets, body.unconfirmedSets]).toEqual([[], [], sets]);
        }
    });

    it("goes to the first user who confirms, with that user's setup and the same setId", async () => {
        const { user, otherUser, receipt, path, postUpload, describeOwners } =
            await storeContestedSet();
        expect(await postUpload()).toMatchObject({ status: 200, body: receipt });

        const { body: set } = await otherUser.post(`${path}/confirm`);

        expect(set).toMatchObject({ id: receipt.setId, exercise: 'deadlift', volumeKg: 700 });
        expect((await otherUser.get(`/sets/${set.id}`)).body.frames).toHaveLength(15);
        expect((await otherUser.post(`${path}/confirm`)).body).toEqual(set);
        expect(await getOutcome(user.post(`${path}/confirm`))).toBe('404 not_found');
        expect(await postUpload()).toMatchObject({
            status: 200,
            body: { setId: set.id, sessionId: set.sessionId },
        });
        expect(await describeOwners(set.id)).toBe('otherUser');
    });

    it('creates the session that the receipts name', async () => {
        const { user, receipt, postSetAt } = await storeContestedSet();
        const { setId, sessionId } = (await postSetAt(2)).body;

        await user.post(`/unconfirmed-sets/${setId}/confirm`);

        expect(sessionId).toBe(receipt.sessionId);
        expect((await user.get(`/sessions/${sessionId}`)).body.setCount).toBe(1);
    });

    it("removes only that user's question at a rejection, and a repeat restores none", async () => {
        const { user, otherUser, receipt, path, postUpload, describeOwners, dumpTables } =
            await storeContestedSet();

        expect(await getOutcome(user.delete(path))).toBe('204');
        expect(await getOutcome(user.post(`${path}/confirm`))).toBe('404 not_found');
        expect(await describeOwners(receipt.setId)).toBe('asked otherUser');

        await otherUser.delete(path);
        expect(await postUpload()).toMatchObject({ status: 200, body: receipt });
        expect(await dumpTables()).toMatchObject({ sets: [], unconfirmedSets: [] });
    });

    it('is stored once under concurrent uploads and confirmations', async () => {
        const { user, otherUser, postSetAt, describeOwners } = await storeContestedSet();
        for (let round = 0; round < 10; round++) {
            const uploadId = randomUUID();
            const uploads = await Promise.all([1, 2, 3].map(() => postSetAt(1, { uploadId })));
            expect(uploads.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
            const { setId } = uploads[0].body;

            const responses = await Promise.all(
                [user, otherUser, user, otherUser].map((actor) =>
                    actor.post(`/unconfirmed-sets/${setId}/confirm`),
                ),
            );

            const expected = { user: [200, 404, 200, 404], otherUser: [404, 200, 404, 200] };
            expect(responses.map(({ status }) => status)).toEqual(
                expected[await describeOwners(setId)],
            );
        }
    });

    it('wakes a waiting poll when a question arrives, is rejected or is taken', async () => {
        const { user, otherUser, path, postSetAt, listUnconfirmedIds } = await storeContestedSet();
        const confirmAsOtherUser = async () =>
            otherUser.post(`/unconfirmed-sets/${(await listUnconfirmedIds(user))[0]}/confirm`);

        for (const [applyChange, expectedCount] of [
            [() => postSetAt(2), 2],
            [() => user.delete(path), 1],
            [confirmAsOtherUser, 0],
        ]) {
            const { cursor } = await user.pollWorkout();
            const poll = user.get(`/pairings/active/sets?since=${cursor}&timeoutMs=3000`);
            await applyChange();
            expect((await poll).body.unconfirmedSetCount).toBe(expectedCount);
        }
    });

    it("outlives one user's erasure, and not both", async () => {
        const {
            user,
            otherUser,
            receipt,
            clock,
            services,
            postUpload,
            listUnconfirmedIds,
            dumpTables,
        } = await storeContestedSet();
        const eraseUser = async (actor) => {
            await actor.post('/me/deletion');
            clock.advanceTime(30 * DAY_MS);
            await services.maintenance.runCleanup();
            expect(JSON.stringify(await dumpTables())).not.toContain(actor.id);
        };
        await otherUser.patch(`/pairings/${(await otherUser.pollWorkout()).pairing.id}`, {
            tags: ['Belt'],
        });

        await eraseUser(user);
        await otherUser.refreshTokens();
        expect(await postUpload()).toMatchObject({ status: 200, body: receipt });
        expect(await listUnconfirmedIds(otherUser)).toEqual([receipt.setId]);

        await eraseUser(otherUser);
        expect(await dumpTables()).toMatchObject({
            unconfirmedSets: [],
            pairingChanges: [],
            tags: [],
        });
    });
});
