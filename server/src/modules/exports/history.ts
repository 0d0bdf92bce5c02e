import type { Repositories } from '../../dependencies';
import type { SessionRecord } from '../records/session-repository';
import type { ExportedSetRow } from './repository';

const SET_PAGE_SIZE = 100;
const SESSION_PAGE_SIZE = 25;

export type ExportedSet = ExportedSetRow & { index: number };

type PageReader<Row> = (lastRow: Row | undefined) => Promise<Row[]>;

async function* iteratePages<Row>(
    firstPage: Row[],
    readPage: PageReader<Row>,
): AsyncGenerator<Row> {
    for (let rows = firstPage; rows.length > 0; rows = await readPage(rows.at(-1))) yield* rows;
}

/**
 * Reads the first page at once, so that its failure precedes the response and gets an error
 * status. No connection is held between pages.
 */
const openPages = async <Row>(readPage: PageReader<Row>): Promise<AsyncIterable<Row>> =>
    iteratePages(await readPage(undefined), readPage);

async function* addSetIndexes(rows: AsyncIterable<ExportedSetRow>): AsyncGenerator<ExportedSet> {
    const setCounts = new Map<string, number>();
    for await (const row of rows) {
        const index = (setCounts.get(row.sessionId) ?? 0) + 1;
        setCounts.set(row.sessionId, index);
        yield { ...row, index };
    }
}

/** Returns a user's sessions, oldest first. */
export const openSessions = (
    { sessions }: Repositories,
    userId: string,
): Promise<AsyncIterable<SessionRecord>> =>
    openPages<SessionRecord>((lastRow) =>
        sessions.listSessionPage(userId, lastRow?.sequence ?? 0, SESSION_PAGE_SIZE),
    );

/** Returns a user's sets, oldest first. */
export const openSets = (
    repositories: Repositories,
    userId: string,
): Promise<AsyncIterable<ExportedSet>> =>
    openPages<ExportedSetRow>((lastRow) =>
        repositories.exports.listSetPage(userId, lastRow, SET_PAGE_SIZE),
    ).then(addSetIndexes);
