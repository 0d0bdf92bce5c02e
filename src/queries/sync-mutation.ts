import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';

import { RETRY_DELAY_MS } from './client';

/** Calls `sendChange`, one call at a time, for as long as `isPending` and the app is online. */
export const useSyncMutation = (isPending: boolean, sendChange: () => Promise<void>): void => {
    const isOnline = useIsOnline();
    const { mutate, status, submittedAt } = useMutation({ mutationFn: sendChange });

    useEffect(() => {
        if (!isPending || !isOnline || status === 'pending') return;
        const timer = setTimeout(() => mutate(), status === 'error' ? RETRY_DELAY_MS : 0);
        return () => clearTimeout(timer);
    }, [isPending, isOnline, status, submittedAt, mutate]);
};
