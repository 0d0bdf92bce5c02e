import { useEffect, useState } from 'react';

import { usePairingStore } from '@/stores/pairing';

/** A request that is answered sooner shows no progress, which would only flicker. */
const PROGRESS_DELAY_MS = 700;

/** Whether the displayed load has been waiting for the server long enough to say so. */
export const useIsLoadDelayed = (): boolean => {
    const isPending = usePairingStore((state) => state.pendingLoad !== null);
    const [isDelayed, setIsDelayed] = useState(false);

    useEffect(() => {
        if (!isPending) return;
        const timer = setTimeout(() => setIsDelayed(true), PROGRESS_DELAY_MS);
        return () => {
            clearTimeout(timer);
            setIsDelayed(false);
        };
    }, [isPending]);

    return isDelayed;
};
