import type { Exercise } from '@solemap/core';

import { useLatestSet, useRecentSets } from '@/queries/sets';

/** The load of the newest set of `exercise`: 0 if there is none, and `null` until that is known. */
export const useLastLoadKg = (exercise: Exercise): number | null => {
    // Home keeps the recent sets fresh, whereas the other query starts from its saved result.
    const recentSet = useRecentSets().data?.find((set) => set.exercise === exercise);
    const latestSets = useLatestSet(exercise).data;
    return (recentSet ?? latestSets?.at(0))?.loadKg ?? (latestSets ? 0 : null);
};
