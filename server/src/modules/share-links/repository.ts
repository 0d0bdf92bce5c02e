import { and, eq } from 'drizzle-orm';

import { type Database, getFirstRow } from '../../db/database';
import { type SessionRow, sessions, type ShareLinkRow, shareLinks } from '../../db/schema';

export interface ShareLinkRepository {
    /** Blocks only the deletion of the session. */
    lockSession(userId: string, sessionId: string): Promise<SessionRow | undefined>;
    insertLink(link: ShareLinkRow): Promise<void>;
    findLink(tokenHash: string): Promise<ShareLinkRow | undefined>;
    deleteSessionLinks(sessionId: string): Promise<void>;
    deleteUserLinks(userId: string): Promise<void>;
    deleteAllLinks(): Promise<void>;
}

export const createShareLinkRepository = (db: Database): ShareLinkRepository => ({
    lockSession: (userId, sessionId) =>
        db
            .select()
            .from(sessions)
            .where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)))
            .for('key share')
            .then(getFirstRow),
    insertLink: async (link) => {
        await db.insert(shareLinks).values(link);
    },
    findLink: (tokenHash) =>
        db.select().from(shareLinks).where(eq(shareLinks.tokenHash, tokenHash)).then(getFirstRow),
    deleteSessionLinks: async (sessionId) => {
        await db.delete(shareLinks).where(eq(shareLinks.sessionId, sessionId));
    },
    deleteUserLinks: async (userId) => {
        await db.delete(shareLinks).where(eq(shareLinks.userId, userId));
    },
    deleteAllLinks: async () => {
        await db.delete(shareLinks);
    },
});
