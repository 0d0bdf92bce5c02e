import { isPairingOpen, type Pairing } from '@solemap/core';
import { useEffect } from 'react';
import { useMMKVNumber } from 'react-native-mmkv';

import { updatePairing } from '@/api/pairings';
import { useUtcOffsetMinutes } from '@/hooks/use-today';
import { accountStorage } from '@/storage';

import { useSyncMutation } from './sync-mutation';

/** The offset that the open pairing has, or else the one that the next scan will send. */
const SYNCED_OFFSET_KEY = 'utcOffsetMinutes';

const saveSyncedOffset = (offsetMinutes: number): void =>
    accountStorage.set(SYNCED_OFFSET_KEY, offsetMinutes);

/** Sends the phone's offset to the open pairing whenever it changes. */
export const useUtcOffsetSync = (pairing: Pairing | null | undefined): void => {
    const utcOffsetMinutes = useUtcOffsetMinutes();
    const [syncedOffsetMinutes] = useMMKVNumber(SYNCED_OFFSET_KEY, accountStorage);
    const hasSyncedPairing = isPairingOpen(pairing) && syncedOffsetMinutes !== undefined;

    useEffect(() => {
        if (!hasSyncedPairing) saveSyncedOffset(utcOffsetMinutes);
    }, [hasSyncedPairing, utcOffsetMinutes]);

    useSyncMutation(hasSyncedPairing && syncedOffsetMinutes !== utcOffsetMinutes, async () => {
        if (pairing) await updatePairing(pairing.id, { utcOffsetMinutes });
        saveSyncedOffset(utcOffsetMinutes);
    });
};
