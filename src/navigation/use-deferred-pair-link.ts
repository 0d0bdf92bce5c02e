import { router } from 'expo-router';
import { useEffect } from 'react';

import { takeDeferredNonce } from '@/stores/pairing';

/** Reopens, once the signed-in screens have mounted, a pair link that had to wait for sign-in. */
export const useDeferredPairLink = (): void =>
    useEffect(() => {
        const nonce = takeDeferredNonce();
        if (nonce) router.push({ pathname: '/pair/[nonce]', params: { nonce } });
    }, []);
