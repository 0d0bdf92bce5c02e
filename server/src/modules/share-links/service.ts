import {
    getLastVisitRange,
    SHARE_LINK_LIFETIME_DAYS,
    type TrainingSession,
    type User,
} from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { ShareLinkRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { generateSecret, hashText } from '../../secrets';
import { addMs, DAY_MS } from '../../time';
import { lockPrincipal, type Principal } from '../accounts/token-service';
import { createRecordService } from '../records/service';

type FormatOptions = Pick<ShareLinkRow, 'locale' | 'timeZone' | 'uses24hourClock'>;

export interface SharedSummary extends FormatOptions, Pick<User, 'displayName' | 'unit'> {
    session: TrainingSession;
    earlierSessions: TrainingSession[];
}

interface ShareLinkService {
    createShareToken(
        principal: Principal,
        sessionId: string,
        options: FormatOptions,
    ): Promise<string>;
    revokeLinks(userId: string, sessionId: string): Promise<void>;
    getSharedSummary(token: string): Promise<SharedSummary>;
}

export const createShareLinkService = (dependencies: Dependencies): ShareLinkService => {
    const { repositories, runInTransaction, clock } = dependencies;
    const records = createRecordService(dependencies);

    return {
        createShareToken: (principal, sessionId, options) =>
            runInTransaction(async (transaction) => {
                const { userId } = principal;
                // A deletion request takes the same lock, so no link is inserted after it.
                await lockPrincipal(transaction, principal);
                requireFound(await transaction.shareLinks.lockSession(userId, sessionId));
                await transaction.rateLimiter.consumePoint('shareLinksPerUser', userId);
                const token = generateSecret();
                await transaction.shareLinks.insertLink({
                    ...options,
                    tokenHash: hashText(token),
                    userId,
                    sessionId,
                    expiresAt: addMs(clock.now(), SHARE_LINK_LIFETIME_DAYS * DAY_MS),
                });
                return token;
            }),

        revokeLinks: async (userId, sessionId) => {
            const session = await records.getSession(userId, sessionId);
            await repositories.shareLinks.deleteSessionLinks(session.id);
        },

        getSharedSummary: async (token) => {
            const link = await repositories.shareLinks.findLink(hashText(token));
            if (!link || link.expiresAt <= clock.now()) throw new ApiError('not_found');

            const { userId, sessionId, locale, timeZone, uses24hourClock } = link;
            const { displayName, unit } = requireFound(await repositories.users.findUser(userId));
            const session = await records.getSession(userId, sessionId);
            const earlierSessions = await records.listSessions(userId, getLastVisitRange(session));
            return {
                locale,
                timeZone,
                uses24hourClock,
                displayName,
                unit,
                session,
                earlierSessions,
            };
        },
    };
};
