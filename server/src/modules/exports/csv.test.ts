import { convertToKg } from '@solemap/core';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getInstant, setUpServer, STORAGE_KINDS } from '../../../testing';
import { HOUR_MS } from '../../time';

const RELEASED_HEADER =
    'recordedAt,kioskName,mode,exercise,index,isWarmup,loadKg,reps,volumeKg,' +
    'meanShares.toe,meanShares.heel,meanShares.inner,meanShares.outer,' +
    'leftMeanShares.toe,leftMeanShares.heel,leftMeanShares.inner,leftMeanShares.outer,' +
    'rightMeanShares.toe,rightMeanShares.heel,rightMeanShares.inner,rightMeanShares.outer,' +
    'leftShare,cogPathLength,cogRangeX,cogRangeY,cogEllipseArea,flags,coachNote,sessionId,setId';

const downloadCsv = async (user, options) => {
    const { body } = await user.post('/me/exports', { format: 'csv', ...options });
    const { bytes, headers } = await user.get(new URL(body.url).pathname);
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    return bytes.toString();
};
const parseRows = (csv, delimiter = ',') => parse(csv, { bom: true, columns: true, delimiter });

describe.each(STORAGE_KINDS)('the CSV export on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    it('keeps the released columns and format without options', async () => {
        const { user, kiosk } = await startServer();
        await kiosk.storeSet((await user.scanKiosk(kiosk, { mode: 'squat', loadKg: 60.125 })).id);

        const csv = await downloadCsv(user);

        expect(csv.split('\r\n')).toEqual([`\ufeff${RELEASED_HEADER}`, expect.any(String), '']);
        expect(parseRows(csv)).toMatchObject([
            {
                recordedAt: getInstant(),
                kioskName: 'Rack 1',
                isWarmup: 'false',
                loadKg: '60.125',
                volumeKg: '300.625',
                leftShare: '0.5',
                flags: 'forefootDominant',
                coachNote: '',
            },
        ]);
    });

    it('writes decimal commas between semicolons, with tags and the newer fields', async () => {
        const { user, kiosk } = await startServer();
        const { id } = await user.scanKiosk(kiosk, { mode: 'squat', loadKg: 60.125 });
        const { setId } = await kiosk.storeSet(id, { systemMassKg: 140.5, bodyMassKg: 80 });
        await user.patch(`/sets/${setId}`, {
            tags: ['Heel 0.75', 'Belt'],
            excludedRepIndexes: [2],
        });

        const csv = await downloadCsv(user, { decimalSeparator: ',', unit: 'kg' });

        expect(csv).toContain(`\r\n60,125;240,5;kg;${getInstant()};`);
        expect(parseRows(csv, ';')).toMatchObject([
            {
                loadKg: '60,125',
                leftShare: '0,5',
                tags: 'Heel 0.75, Belt',
                reps: '4',
                excludedRepIndexes: '2',
                measuredLoadKg: '60,5',
                zoneSource: 'measured',
                hasSensorFault: 'false',
            },
        ]);
    });

    it('adds the load as it was typed in pounds', async () => {
        const { user, kiosk } = await startServer();
        const loadKg = convertToKg(225, 'lb');
        await kiosk.storeSet((await user.scanKiosk(kiosk, { mode: 'squat', loadKg })).id);

        expect(parseRows(await downloadCsv(user, { unit: 'lb' }))).toMatchObject([
            { load: '225', volume: '1125', unit: 'lb', loadKg: String(loadKg) },
        ]);
    });

    it("dates a set by its own offset, or else by the phone's zone", async () => {
        const { user, kiosk, advanceTime } = await startServer();
        await advanceTime(17 * HOUR_MS, user);
        for (const utcOffsetMinutes of [undefined, 540, -210]) {
            const { id } = await user.scanKiosk(kiosk, { mode: 'squat', utcOffsetMinutes });
            await kiosk.storeSet(id);
            await user.delete(`/pairings/${id}`);
        }

        expect(
            parseRows(await downloadCsv(user, { timeZone: 'America/Los_Angeles' })),
        ).toMatchObject([
            { localDate: '2026-03-02', localTime: '19:00:00', utcOffsetMinutes: '' },
            { localDate: '2026-03-03', localTime: '12:00:00', utcOffsetMinutes: '540' },
            { localDate: '2026-03-02', localTime: '23:30:00', utcOffsetMinutes: '-210' },
        ]);
    });
});

describe('the CSV export', () => {
    const startServer = setUpServer('in-memory');

    const createNoteExporter = async () => {
        const { user, kiosk } = await startServer();
        const { sessionId } = await kiosk.storeSet(
            (await user.scanKiosk(kiosk, { mode: 'pt' })).id,
        );
        return async (coachNote, options) => {
            await user.patch(`/sessions/${sessionId}`, { coachNote });
            return downloadCsv(user, options);
        };
    };

    it.each([
        ['timeZone', 'Europe/Atlantis'],
        ['decimalSeparator', ';'],
    ])('names an invalid %s', async (path, value) => {
        const { user } = await startServer();
        expect(await user.post('/me/exports', { format: 'csv', [path]: value })).toMatchObject({
            status: 400,
            body: { fields: [{ path }] },
        });
    });

    it.each([
        ['=1+1', "'=1+1"],
        [' =1+1', "' =1+1"],
        ['\u3000＝1+1', "'\u3000＝1+1"],
        ['-5 kg', "'-5 kg"],
        ['@SUM(A1)', "'@SUM(A1)"],
        ['무릎, "out"', '"무릎, ""out"""'],
        ['slow\n=1+1', `"slow\n'=1+1"`],
        ['a;=1+1;\t+1', `"a;'=1+1;\t'+1"`],
        ['a; -1+A1', `"a;' -1+A1"`],
        ['a;"=1+1;', `"a;'""=1+1;"`],
        ['slow; -5 kg\nthen a=b', '"slow; -5 kg\nthen a=b"'],
    ])('writes the note %j as the text cell %j', async (coachNote, expected) => {
        const exportNote = await createNoteExporter();
        expect(await exportNote(coachNote)).toContain(`,forefootDominant,${expected},`);
    });

    it.each([
        ['.', ',', /[;\t\r\n]/],
        [',', ';', /[,;\t\r\n]/],
    ])(
        'starts no trimmed cell with = for the separator %j',
        async (decimalSeparator, delimiter, anyDelimiter) => {
            const exportNote = await createNoteExporter();
            const noteArbitrary = fc.string({ unit: fc.constantFrom(...'=== \u00a0",;\t\r\n-1a') });

            await fc.assert(
                fc.asyncProperty(noteArbitrary, async (coachNote) => {
                    const csv = await exportNote(coachNote, { decimalSeparator });
                    const cells = [
                        parseRows(csv, delimiter)[0].coachNote,
                        ...csv.split(anyDelimiter),
                    ];
                    expect(cells.filter((cell) => /^[\s"]*=/.test(cell))).toEqual([]);
                }),
                { seed: 1, numRuns: 150 },
            );
        },
    );
});
