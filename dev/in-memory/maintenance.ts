import type { UserRow } from '@solemap/server/db/schema/index';
import type { MaintenanceRepository } from '@solemap/server/modules/maintenance/repository';

import { cascadeDeletes, type Tables } from './tables';

const hasRequestedDeletion = ({ deletionRequestedAt }: UserRow, requestedBy: Date): boolean =>
    deletionRequestedAt !== null && deletionRequestedAt <= requestedBy;

export const createMaintenanceRepository = (tables: Tables): MaintenanceRepository => ({
    checkWriteAccess: async () => {},
    deleteExpiredRows: async (now) => {
        for (const table of [
            tables.nonces,
            tables.resetCodes,
            tables.exportLinks,
            tables.shareLinks,
        ]) {
            table.deleteRows(({ expiresAt }) => expiresAt <= now);
        }
        tables.tokenPairs.deleteRows(({ refreshExpiresAt }) => refreshExpiresAt <= now);
    },
    // RateLimiterMemory expires its own keys.
    deleteExpiredRateLimits: async () => {},
    deleteEmptyTokenFamilies: async () => {
        tables.tokenFamilies.deleteRows(
            ({ id }) => !tables.tokenPairs.findRow(({ familyId }) => familyId === id),
        );
        cascadeDeletes(tables);
    },
    deleteTokenFamilies: async (limit) => {
        const familyIds = [...tables.tokenFamilies.keys()].slice(0, limit);
        for (const familyId of familyIds) tables.tokenFamilies.delete(familyId);
        cascadeDeletes(tables);
        return familyIds.length;
    },
    deleteResetCodes: async () => tables.resetCodes.clear(),
    eraseWorkouts: async (requestedBy, limit) => {
        const batch = tables.workouts
            .filterRows(({ userId }) =>
                hasRequestedDeletion(tables.users.getRow(userId), requestedBy),
            )
            .slice(0, limit);
        for (const { id } of batch) tables.workouts.delete(id);
        cascadeDeletes(tables);
        return batch.length;
    },
    eraseUsers: async (requestedBy) => {
        const users = tables.users.deleteRows((user) => hasRequestedDeletion(user, requestedBy));
        cascadeDeletes(tables);
        return users.length;
    },
});
