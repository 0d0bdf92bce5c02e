import type { SessionSet } from '../contract';

type NumberedSet = Pick<SessionSet, 'index' | 'isWarmup'>;

/**
 * The number that users see: a session's work sets count from 1, and a warm-up has none.
 * `sessionSets` are the sets of the session that holds `set`.
 */
export const getWorkSetNumber = (
    set: NumberedSet,
    sessionSets: readonly NumberedSet[],
): number | null =>
    set.isWarmup
        ? null
        : 1 + sessionSets.filter(({ index, isWarmup }) => !isWarmup && index < set.index).length;
