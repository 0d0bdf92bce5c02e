import type { Readable } from 'node:stream';

import type { ExportFormat, ExportRequest } from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { Dependencies } from '../../dependencies';
import { generateSecret, hashText } from '../../secrets';
import { addMs, MINUTE_MS } from '../../time';
import { toUser } from '../accounts/account-service';
import { lockPrincipal, type Principal } from '../accounts/token-service';
import { createCsvStream } from './csv';
import { openSets } from './history';
import { createJsonStream } from './json';

export const LINK_LIFETIME_MINUTES = 5;

interface ExportService {
    createExportToken(principal: Principal, request: ExportRequest): Promise<string>;
    openExport(token: string): Promise<{ format: ExportFormat; stream: Readable }>;
}

export const createExportService = ({
    repositories,
    runInTransaction,
    clock,
}: Dependencies): ExportService => ({
    createExportToken: (principal, { format, ...options }) =>
        runInTransaction(async (transaction) => {
            await lockPrincipal(transaction, principal);
            const token = generateSecret();
            await transaction.exports.insertLink({
                ...principal,
                tokenHash: hashText(token),
                format,
                options,
                expiresAt: addMs(clock.now(), LINK_LIFETIME_MINUTES * MINUTE_MS),
            });
            return token;
        }),

    openExport: async (token) => {
        const link = await repositories.exports.findLink(hashText(token));
        const now = clock.now();
        if (!link || link.expiresAt <= now) throw new ApiError('not_found');

        const { format, options, userId } = link;
        if (format === 'csv') {
            const sets = await openSets(repositories, userId);
            return { format, stream: createCsvStream(sets, options) };
        }
        const user = toUser(requireFound(await repositories.users.findUser(userId)));
        return { format, stream: await createJsonStream(repositories, user, now) };
    },
});
