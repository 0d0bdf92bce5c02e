import type { Dependencies } from '../../dependencies';
import { addMs, systemClock } from '../../time';
import { ERASURE_DELAY_MS } from '../accounts/deletion';

/** Keeps each statement far below the query timeout, however long a user's history is. */
const WORKOUT_BATCH_SIZE = 25;

export interface MaintenanceService {
    checkHealth(): Promise<void>;
    /** Idempotent, so every instance may run it. */
    runCleanup(): Promise<{ erasedUserCount: number }>;
}

export const createMaintenanceService = ({
    repositories: { maintenance },
    clock,
}: Dependencies): MaintenanceService => ({
    checkHealth: () => maintenance.checkWriteAccess(),

    runCleanup: async () => {
        const now = clock.now();
        const requestedBy = addMs(now, -ERASURE_DELAY_MS);
        let erasedWorkoutCount: number;
        do {
            erasedWorkoutCount = await maintenance.eraseWorkouts(requestedBy, WORKOUT_BATCH_SIZE);
        } while (erasedWorkoutCount > 0);
        const erasedUserCount = await maintenance.eraseUsers(requestedBy);

        await maintenance.deleteExpiredRows(now);
        // rate-limiter-flexible takes no clock, so the system's governs all of its rows.
        await maintenance.deleteExpiredRateLimits(systemClock.now());
        await maintenance.deleteEmptyTokenFamilies();
        return { erasedUserCount };
    },
});
