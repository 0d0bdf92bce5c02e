import { isPairingOpen, type Pairing } from '@solemap/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { fetchKioskConnection } from '@/api/pairings';
import { useIsOnline } from '@/hooks/use-is-online';

import { queryKeys } from './keys';

const POLL_INTERVAL_MS = 15_000;
/** Applies while the kiosk is offline, or has yet to read a scan or a change of mode or load. */
const FAST_POLL_INTERVAL_MS = 2000;

/** Polls while `pairing` is open and the screen is focused. An unknown state gives false. */
export const useIsKioskOffline = (pairing: Pairing): boolean => {
    const isFocused = useIsFocused();
    const isPhoneOnline = useIsOnline();
    const isOpen = isPairingOpen(pairing);
    const { data } = useQuery({
        queryKey: queryKeys.kioskConnection(pairing.id),
        queryFn: ({ signal }) => fetchKioskConnection(pairing.id, signal),
        enabled: isOpen && isFocused,
        staleTime: 0,
        gcTime: POLL_INTERVAL_MS,
        refetchInterval: ({ state }) =>
            state.data && !(state.data.isOnline && state.data.hasReadPairing)
                ? FAST_POLL_INTERVAL_MS
                : POLL_INTERVAL_MS,
    });
    return isOpen && isPhoneOnline && data?.isOnline === false;
};
