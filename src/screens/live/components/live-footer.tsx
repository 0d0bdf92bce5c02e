import type { Pairing } from '@solemap/core';
import { router } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ScreenFooter } from '@/components/layout/screen';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { ScanButton } from '@/components/pairing/scan-button';
import { UnlinkButton } from '@/components/pairing/unlink-button';

import { LinkNotice } from './link-notice';

export const LiveFooter: FC<{ pairing: Pairing }> = ({ pairing }) => {
    const { t } = useTranslation(['live', 'chooseMode']);
    const { id, state, endReason, kioskName } = pairing;

    if (endReason) {
        return (
            <ScreenFooter>
                <LinkNotice reason={t(`endReason.${endReason}`, { kioskName })} />
                <ScanButton isRescan={endReason !== 'user'} />
            </ScreenFooter>
        );
    }
    if (state === 'pending') {
        return (
            <ScreenFooter>
                <LinkNotice reason={t('link.pending')} />
                <Button
                    label={t('chooseMode:title')}
                    onPress={() => router.navigate('/choose-mode')}
                />
            </ScreenFooter>
        );
    }
    return (
        <ScreenFooter>
            <UnlinkButton
                pairingId={id}
                variant="danger"
                label={t('endSession')}
                successMessage={t('sessionEnded')}
            />
            <OfflineHint />
        </ScreenFooter>
    );
};
