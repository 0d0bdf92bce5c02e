import {
    getDayKey,
    getWorkSetNumber,
    listSessionSets,
    type SessionSet,
    shiftDay,
} from '@solemap/core';

import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { useHistory } from '@/queries/history';

/**
 * "Set 2" or "Warm-up", for a screen that does not hold the set's session. A work set's number
 * depends on the sets before it, so it is `undefined` until they are loaded.
 */
export const useSetNumber = (set: SessionSet | undefined): string | undefined => {
    const { formatSetNumber, timeZone } = useFormat();
    const today = useToday();
    const lastDay = set ? getDayKey(set, timeZone) : today;
    // A session that crosses into a new month is listed once for each month.
    const sessions = useHistory({ firstDay: shiftDay(lastDay, -1), lastDay }).partialData;
    if (!set) return undefined;

    const sessionId = sessions.find(({ sets }) => sets.some(({ id }) => id === set.id))?.id;
    if (!sessionId && !set.isWarmup) return undefined;

    const sessionSets = listSessionSets(sessions.filter(({ id }) => id === sessionId));
    return formatSetNumber(getWorkSetNumber(set, sessionSets));
};
