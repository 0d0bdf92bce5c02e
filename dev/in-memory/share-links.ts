import type { ShareLinkRepository } from '@solemap/server/modules/share-links/repository';

import type { Tables } from './tables';

export const createShareLinkRepository = (tables: Tables): ShareLinkRepository => ({
    lockSession: async (userId, sessionId) =>
        tables.sessions.findRow((row) => row.userId === userId && row.id === sessionId),
    insertLink: async (link) => {
        tables.shareLinks.set(link.tokenHash, link);
    },
    findLink: async (tokenHash) => tables.shareLinks.get(tokenHash),
    deleteSessionLinks: async (sessionId) => {
        tables.shareLinks.deleteRows((link) => link.sessionId === sessionId);
    },
    deleteUserLinks: async (userId) => {
        tables.shareLinks.deleteRows((link) => link.userId === userId);
    },
    deleteAllLinks: async () => tables.shareLinks.clear(),
});
