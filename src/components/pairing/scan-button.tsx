import { router } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { useIsOnline } from '@/hooks/use-is-online';

export const ScanButton: FC<{ isRescan?: boolean }> = ({ isRescan = false }) => {
    const { t } = useTranslation(['scan', 'common']);
    const isOnline = useIsOnline();
    return (
        <>
            <Button
                icon={ScanQrCode}
                label={isRescan ? t('scanAgain') : t('common:action.scanKiosk')}
                disabled={!isOnline}
                onPress={() => router.navigate('/scan')}
            />
            <OfflineHint />
        </>
    );
};
