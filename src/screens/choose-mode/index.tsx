import { isPairingOpen } from '@solemap/core';
import { router, useIsFocused } from 'expo-router';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPairingScreen } from '@/components/pairing/no-pairing-screen';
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

    if (!pairing || !isPairingOpen(pairing)) return <NoPairingScreen title={t('title')} />;
    return <SetupForm key={pairing.id} pairing={pairing} />;
};
