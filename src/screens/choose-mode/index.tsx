import { isPairingOpen } from '@solemap/core';
import { router, useIsFocused } from 'expo-router';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { StackFrame } from '@/components/layout/stack-screen';
import { NoPairingContent } from '@/components/pairing/no-pairing-content';
import { useWorkoutSnapshot } from '@/queries/workout';

import { SetupForm } from './components/setup-form';

/** Back keeps the pending pairing, and Home leads here again. Only Unlink ends it. */
export const ChooseModeScreen: FC = () => {
    const { t } = useTranslation('chooseMode');
    const pairing = useWorkoutSnapshot().data?.pairing;

    // Following the pairing's state also covers a confirmation whose response was lost.
    const isConfirmed = useIsFocused() && pairing?.state === 'active';
    useEffect(() => {
        if (isConfirmed) router.dismissTo('/live');
    }, [isConfirmed]);

    const openPairing = pairing && isPairingOpen(pairing) ? pairing : undefined;
    return (
        <StackFrame title={t('title')} subtitle={openPairing?.kioskName}>
            {openPairing ? (
                <SetupForm key={openPairing.id} pairing={openPairing} />
            ) : (
                <NoPairingContent />
            )}
        </StackFrame>
    );
};
