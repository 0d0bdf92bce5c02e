import type { Pairing } from '@solemap/core';
import { type Href, router } from 'expo-router';

export const getPairingPath = ({ state }: Pairing): Href =>
    state === 'active' ? '/live' : '/choose-mode';

/** Closes the screens that led to `pairing`, so that Back returns to the tabs. */
export const openPairing = (pairing: Pairing): void => {
    router.dismissAll();
    router.push(getPairingPath(pairing));
};
