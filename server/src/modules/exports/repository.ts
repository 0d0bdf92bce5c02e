import { and, eq, sql } from 'drizzle-orm';

import { type Database, getFirstRow } from '../../db/database';
import {
    type ExportLinkRow,
    exportLinks,
    kiosks,
    type SessionRow,
    sessions,
    type SetRow,
    sets,
} from '../../db/schema';
import { taggedSetColumns, type TaggedSetRow } from '../records/set-repository';

export type ExportedSetRow = TaggedSetRow &
    Pick<SessionRow, 'mode' | 'coachNote'> & { kioskName: string };

export interface ExportRepository {
    insertLink(link: ExportLinkRow): Promise<void>;
    findLink(tokenHash: string): Promise<ExportLinkRow | undefined>;
    /** The sets that follow `after`, by `recordedAt`, then arrival. */
    listSetPage(
        userId: string,
        after: SetRow | undefined,
        limit: number,
    ): Promise<ExportedSetRow[]>;
}

export const createExportRepository = (db: Database): ExportRepository => ({
    insertLink: async (link) => {
        await db.insert(exportLinks).values(link);
    },
    findLink: (tokenHash) =>
        db.select().from(exportLinks).where(eq(exportLinks.tokenHash, tokenHash)).then(getFirstRow),
    listSetPage: (userId, after, limit) => {
        const isAfterCursor =
            after &&
            sql`(${sets.recordedAt}, ${sets.sequence}) > (${after.recordedAt}, ${after.sequence})`;
        return db
            .select({
                ...taggedSetColumns,
                mode: sessions.mode,
                coachNote: sessions.coachNote,
                kioskName: kiosks.name,
            })
            .from(sets)
            .innerJoin(sessions, eq(sessions.id, sets.sessionId))
            .innerJoin(kiosks, eq(kiosks.id, sessions.kioskId))
            .where(and(eq(sets.userId, userId), isAfterCursor))
            .orderBy(sets.recordedAt, sets.sequence)
            .limit(limit);
    },
});
