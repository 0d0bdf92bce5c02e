import type { Repositories } from '../../dependencies';
import type { SessionRecord } from '../records/session-repository';
import type { ExportedSetRow } from './repository';

const SET_PAGE_SIZE = 100;
const SESSION_PAGE_SIZE = 25;

export type ExportedSet = ExportedSetRow & { index: number };

async function* iteratePages<Row>(
    readPage: (lastRow: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row> {
    let rows = await readPage(undefined);
    while (rows.length > 0) {
        yield* rows;
        rows = await readPage(rows.at(-1));
    }
}

/** Yields a user's sessions, oldest first. No connection is held between pages. */
export const iterateSessions = (
    { sessions }: Repositories,
    userId: string,
): AsyncGenerator<SessionRecord> =>
    iteratePages<SessionRecord>((lastRow) =>
        sessions.listSessionPage(userId, lastRow?.sequence ?? 0, SESSION_PAGE_SIZE),
    );

/** Yields a user's sets, oldest first. No connection is held between pages. */
export async function* iterateSets(
    repositories: Repositories,
    userId: string,
): AsyncGenerator<ExportedSet> {
    const setCounts = new Map<string, number>();
    const rows = iteratePages<ExportedSetRow>((lastRow) =>
        repositories.exports.listSetPage(userId, lastRow, SET_PAGE_SIZE),
    );
    for await (const row of rows) {
        const index = (setCounts.get(row.sessionId) ?? 0) + 1;
        setCounts.set(row.sessionId, index);
        yield { ...row, index };
    }
}
