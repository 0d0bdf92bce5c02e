import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';

import { createShareLink, deleteShareLinks } from '@/api/records';
import { useFormat } from '@/hooks/use-format';

import { invalidateCachedData } from './cache';
import { queryKeys } from './keys';

/** Resolves to the address of a page that formats its dates and numbers as this phone does. */
export const useCreateShareLink = (sessionId: string): UseMutationResult<string, Error, void> => {
    const { locale, timeZone } = useFormat();
    const [{ uses24hourClock }] = useCalendars();
    return useMutation({
        mutationFn: () =>
            createShareLink(sessionId, { language: locale, timeZone, uses24hourClock }),
        // Another phone may have deleted the session.
        onError: () => invalidateCachedData(queryKeys.session(sessionId)),
    });
};

export const useRevokeShareLinks = (sessionId: string): UseMutationResult<void, Error, void> =>
    useMutation({ mutationFn: () => deleteShareLinks(sessionId) });
