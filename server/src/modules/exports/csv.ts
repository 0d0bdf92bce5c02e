import { pipeline, type Readable } from 'node:stream';

import { getSetVolumeKg, ZONE_NAMES, type Zones } from '@solemap/core';
import { stringify } from 'csv-stringify';

import type { ExportedSet } from './history';

type Cell = string | number | boolean | null | undefined;
type Columns = Record<string, (set: ExportedSet) => Cell>;

const createZoneColumns = (
    prefix: string,
    getShares: (set: ExportedSet) => Zones | null,
): Columns =>
    Object.fromEntries(
        ZONE_NAMES.map((zone) => [`${prefix}.${zone}`, (set) => getShares(set)?.[zone]]),
    );

const COLUMNS: Columns = {
    recordedAt: (set) => set.recordedAt.toISOString(),
    kioskName: (set) => set.kioskName,
    mode: (set) => set.mode,
    exercise: (set) => set.exercise,
    index: (set) => set.index,
    isWarmup: (set) => set.isWarmup,
    loadKg: (set) => set.loadKg,
    reps: (set) => set.reps,
    volumeKg: getSetVolumeKg,
    ...createZoneColumns('meanShares', (set) => set.analysis.meanShares),
    ...createZoneColumns('leftMeanShares', (set) => set.analysis.metrics.leftMeanShares),
    ...createZoneColumns('rightMeanShares', (set) => set.analysis.metrics.rightMeanShares),
    leftShare: (set) => set.analysis.metrics.leftShare,
    cogPathLength: (set) => set.analysis.metrics.cogPathLength,
    cogRangeX: (set) => set.analysis.metrics.cogRangeX,
    cogRangeY: (set) => set.analysis.metrics.cogRangeY,
    cogEllipseArea: (set) => set.analysis.metrics.cogEllipseArea,
    flags: (set) => set.analysis.flags.join(' '),
    coachNote: (set) => set.coachNote,
    sessionId: (set) => set.sessionId,
    setId: (set) => set.id,
};

/**
 * A spreadsheet whose separator is `;` or a tab ignores the quotes around a cell, so it starts
 * another after each such character or line break. `escape_formulas` covers only a cell's start.
 */
const escapeEmbeddedFormulas = (text: string): string =>
    text.replace(/[;\t\r\n](?="*[-=+@－＝＋＠])/g, "$&'");

async function* iterateRows(sets: AsyncIterable<ExportedSet>): AsyncGenerator<Cell[]> {
    yield Object.keys(COLUMNS);
    const cellGetters = Object.values(COLUMNS);
    for await (const set of sets) yield cellGetters.map((getCell) => getCell(set));
}

export const createCsvStream = (sets: AsyncIterable<ExportedSet>): Readable =>
    pipeline(
        iterateRows(sets),
        stringify({
            // Excel reads UTF-8 only after a byte order mark.
            bom: true,
            record_delimiter: 'windows',
            // Some readers split on a bare line break, `;` or a tab as well as on the comma.
            quoted_match: /[\r\n;\t]/,
            escape_formulas: true,
            cast: { boolean: String, string: escapeEmbeddedFormulas },
        }),
        // An error destroys the returned stream, whose consumer reports it.
        () => {},
    );
