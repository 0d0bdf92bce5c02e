import type { Pairing } from '@solemap/core';
import { router } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ScreenFooter } from '@/components/layout/screen';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { ScanButton } from '@/components/pairing/scan-button';
import { EndPairingButton } from '@/components/pairing/end-pairing-button';

import { PairingNotice } from './pairing-notice';

export const LiveFooter: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const { t } = useTranslation(['live', 'chooseMode']);
    const { id, state, endReason, kioskName } = pairing;

    if (endReason) {
        return (
            <ScreenFooter>
                <PairingNotice reason={t(`endReason.${endReason}`, { kioskName })} />
                <ScanButton isRescan={endReason !== 'user'} />
            </ScreenFooter>
        );
    }
    if (state === 'pending') {
        return (
            <ScreenFooter>
                <PairingNotice reason={t('link.pending')} />
                <Button
                    label={t('chooseMode:title')}
                    onPress={() => router.navigate('/choose-mode')}
                />
            </ScreenFooter>
        );
    }
    return (
        <ScreenFooter>
            <EndPairingButton
                pairingId={id}
                variant="danger"
                label={t('endSession')}
                successMessage={t('sessionEnded')}
            />
            <OfflineHint />
        </ScreenFooter>
    );
};
