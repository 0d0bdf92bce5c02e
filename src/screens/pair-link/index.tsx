import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import type { FC } from 'react';

import { Screen } from '@/components/layout/screen';
import { useAuthStore } from '@/stores/auth';
import { deferNonce } from '@/stores/pairing';

import { PairingPrompt } from './components/pairing-prompt';

/** Its route is outside the sign-in guard, so that a link opened while signed out is kept. */
export const PairLinkScreen: FC = () => {
    const { nonce } = useLocalSearchParams<{ nonce: string }>();
    const isSignedIn = useAuthStore((state) => state.userId !== null);

    useFocusEffect(() => {
        if (isSignedIn) return;
        deferNonce(nonce);
        router.dismissTo('/sign-in');
    });

    return isSignedIn ? <PairingPrompt key={nonce} code={nonce} /> : <Screen />;
};
