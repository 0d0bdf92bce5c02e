import type { Pairing } from '@solemap/core';
import { router } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { ScreenFooter } from '@/components/layout/screen';
import { EndPairingButton } from '@/components/pairing/end-pairing-button';
import { ScanButton } from '@/components/pairing/scan-button';
import { useEndReasonText } from '@/components/pairing/use-end-reason-text';

import { PairingNotice } from './pairing-notice';

export const LiveFooter: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const { t } = useTranslation(['live', 'chooseMode']);
    const endReasonText = useEndReasonText(pairing);
    const { id, state, endReason } = pairing;

    if (endReasonText) {
        return (
            <ScreenFooter>
                <PairingNotice reason={endReasonText} />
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
                opensSummary
            />
            <OfflineHint />
        </ScreenFooter>
    );
};
