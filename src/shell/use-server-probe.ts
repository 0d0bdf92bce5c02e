import { useEffect } from 'react';

import { probeServer } from '@/api/connectivity';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { RETRY_DELAY_MS } from '@/queries/client';

/** Keeps checking for the server while the app is offline and in the foreground. */
export const useServerProbe = (): void => {
    const isOnline = useIsOnline();
    const isForeground = useIsForeground();

    useEffect(() => {
        if (isOnline || !isForeground) return;
        const timer = setInterval(probeServer, RETRY_DELAY_MS);
        return () => clearInterval(timer);
    }, [isOnline, isForeground]);
};
