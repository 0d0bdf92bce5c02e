import { gunzipSync } from 'node:zlib';

import { analyzeSet, encodeFrames, toFrameChannels, toFrames, toSessionSet } from '@solemap/core';
import { describe, expect, it } from 'vitest';

import { generateSet } from '../../../../dev/sets/generate-set';
import { getInstant, getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { DAY_MS, MINUTE_MS } from '../../time';

describe.each(STORAGE_KINDS)('records on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    /** Uploads one set for each entry, in order; `offsetMs` gives its `recordedAt`. */
    const startWithSets = async (...entries) => {
        const server = await startServer();
        const { id } = await server.user.scanKiosk(server.kiosk);
        server.clock.advanceTime(MINUTE_MS);
        const receipts = [];
        for (const { offsetMs = 0, ...fields } of entries) {
            receipts.push(
                await server.kiosk.storeSet(id, { ...fields, recordedAt: getInstant(offsetMs) }),
            );
        }
        return { ...server, ...receipts[0], receipts };
    };

    it('numbers sets by recordedAt, then arrival, alike on every route', async () => {
        const { user, sessionId, setId } = await startWithSets(
            { offsetMs: 2000, loadKg: 20 },
            { offsetMs: 2000, loadKg: 30 },
            { offsetMs: 1001, loadKg: 10 },
        );

        const { sets } = (await user.get(`/sessions/${sessionId}/sets`)).body;

        expect(sets.map(({ index, loadKg }) => `${index}: ${loadKg}`)).toEqual([
            '1: 10',
            '2: 20',
            '3: 30',
        ]);
        expect((await user.get('/sets')).body.sets).toEqual(sets.toReversed());
        expect((await user.get(`/sets/${setId}?frames=false`)).body).toEqual(sets[1]);
        expect((await user.get(`/sessions/${sessionId}`)).body).toMatchObject({
            kioskName: 'Rack 1',
            startedAt: getInstant(1001),
            endedAt: null,
            setCount: 3,
            totalVolumeKg: 300,
            sets: sets.map(toSessionSet),
        });
    });

    it('lists whole sessions that have a set in [from, to), newest first', async () => {
        const { user } = await startWithSets(
            { offsetMs: 2000, mode: 'pt' },
            { offsetMs: 1000 },
            { offsetMs: 3000 },
        );
        const listSessions = async (fromMs, toMs) => {
            const { body } = await user.get(
                `/sessions?from=${getInstant(fromMs)}&to=${getInstant(toMs)}`,
            );
            return body.sessions.map(({ mode, setCount }) => `${setCount} ${mode}`);
        };

        expect(await listSessions(0, 400 * DAY_MS)).toEqual(['1 pt', '2 squat']);
        expect(await listSessions(0, 1000)).toEqual([]);
        expect(await listSessions(1001, 3000)).toEqual(['1 pt']);
        expect(await listSessions(3000, 3001)).toEqual(['2 squat']);
    });

    it.each([
        [`/sessions?from=${getInstant()}`, 'to'],
        [`/sessions?from=${getInstant()}&to=${getInstant(400 * DAY_MS + 1)}`, 'to'],
        [`/sessions?from=${getInstant()}&to=${getInstant(-1)}`, 'to'],
        ['/sessions?from=0000-01-01T00:00:00Z&to=0000-01-02T00:00:00Z', 'from'],
        ['/sessions?from=9999-12-31T00:00:00Z&to=9999-12-31T23:00:00-05:00', 'to'],
        ['/sets?limit=0', 'limit'],
        ['/sets?limit=101', 'limit'],
    ])('refuses GET %s', async (url, path) => {
        const { user } = await startServer();
        expect((await user.get(url)).body.fields[0].path).toBe(path);
    });

    it('lists 5 recent sets by default, and filters by exercise before the limit', async () => {
        const { user, setId } = await startWithSets({ mode: 'deadlift' }, ...Array(5).fill({}));
        expect((await user.get('/sets')).body.sets).toHaveLength(5);
        expect((await user.get('/sets?limit=1&exercise=deadlift')).body.sets).toMatchObject([
            { id: setId },
        ]);
    });

    it('returns frames as JSON, packed and gzipped, which reproduce the analysis', async () => {
        const measurement = generateSet({ seed: 1 });
        const channels = toFrameChannels(measurement.frames);
        const { user, setId } = await startWithSets(measurement);

        const set = (await user.get(`/sets/${setId}`)).body;
        const plain = await user.get(`/sets/${setId}/frames`);
        const gzipped = await user.get(`/sets/${setId}/frames`, { 'accept-encoding': 'br, gzip' });

        expect(set.frames).toEqual(toFrames(channels));
        expect(set.analysis).toEqual(analyzeSet(toFrameChannels(set.frames), set.repBoundaries));
        expect(plain.headers['content-type']).toBe('application/octet-stream');
        expect(plain.bytes.equals(encodeFrames(channels))).toBe(true);
        expect(gzipped.headers['content-encoding']).toBe('gzip');
        expect(gunzipSync(gzipped.bytes).equals(plain.bytes)).toBe(true);
    });

    it('corrects a set without rounding, and the session follows', async () => {
        const { user, setId, sessionId } = await startWithSets({});
        const changes = { loadKg: 225 / 2.20462, exercise: 'deadlift', isWarmup: true };
        const volumeKg = changes.loadKg * 5;

        expect((await user.patch(`/sets/${setId}`, changes)).body).toMatchObject({
            ...changes,
            volumeKg,
        });

        expect((await user.patch(`/sets/${setId}`, {})).body).toMatchObject(changes);
        expect((await user.get(`/sessions/${sessionId}`)).body).toMatchObject({
            totalVolumeKg: volumeKg,
            sets: [changes],
        });
    });

    it('recalculates a session when a set is deleted, and deletes it with its last', async () => {
        const { user, sessionId, receipts, dumpTables } = await startWithSets(
            { loadKg: 60 },
            { loadKg: 40, offsetMs: 1000 },
        );

        expect(await getOutcome(user.delete(`/sets/${receipts[0].setId}`))).toBe('204');
        expect((await user.get(`/sessions/${sessionId}`)).body).toMatchObject({
            totalVolumeKg: 200,
            startedAt: getInstant(1000),
            sets: [{ index: 1 }],
        });

        await user.delete(`/sets/${receipts[1].setId}`);
        expect(await getOutcome(user.get(`/sessions/${sessionId}`))).toBe('404 not_found');
        expect(await dumpTables()).toMatchObject({ sessions: [], sets: [], setFrames: [] });
    });

    it('deletes a session with its sets and frames', async () => {
        const { user, sessionId, dumpTables } = await startWithSets({}, {});
        expect(await getOutcome(user.delete(`/sessions/${sessionId}`))).toBe('204');
        expect(await dumpTables()).toMatchObject({ sessions: [], sets: [], setFrames: [] });
    });

    it('keeps a coach note of up to 500 code points on a PT session only', async () => {
        const { user, kiosk, sessionId, receipts } = await startWithSets({ mode: 'pt' }, {});
        const patchNote = (coachNote, id = sessionId) =>
            user.patch(`/sessions/${id}`, { coachNote });
        const note = '🏋'.repeat(500);

        await patchNote(note);
        expect(await getOutcome(patchNote(`${note}x`))).toBe('400 invalid_request');
        await kiosk.storeSet((await user.pollWorkout()).pairing.id, { mode: 'pt' });

        expect((await user.get(`/sessions/${sessionId}`)).body.coachNote).toBe(note);
        for (const emptyNote of [null, '', ' \n']) {
            expect((await patchNote(emptyNote)).body.coachNote).toBeNull();
        }
        expect(await getOutcome(patchNote('a', receipts[1].sessionId))).toBe('409 not_pt_mode');
    });

    it('refuses a coach note whose base is outdated, and accepts a repeat', async () => {
        const { user, kiosk } = await startServer();
        const { sessionId } = await kiosk.storeSet(
            (await user.scanKiosk(kiosk, { mode: 'pt' })).id,
        );
        const patchNote = (baseCoachNote, coachNote) =>
            getOutcome(user.patch(`/sessions/${sessionId}`, { baseCoachNote, coachNote }));

        expect(await patchNote('', 'Knees out')).toBe('200');
        expect(await patchNote(null, 'Knees out')).toBe('200');
        const outcomes = await Promise.all(
            ['Slower', 'Deeper'].map((note) => patchNote('Knees out', note)),
        );
        expect(outcomes.sort()).toEqual(['200', '409 coach_note_changed']);
    });
});
