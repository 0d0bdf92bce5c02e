import { parseQrPayload } from '@solemap/core';
import { selectionAsync } from 'expo-haptics';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/feedback/state-message';
import { StackScreen } from '@/components/layout/stack-screen';
import { AttemptStatus } from '@/components/pairing/attempt-status';
import { useIsOnline } from '@/hooks/use-is-online';
import { openPairing } from '@/navigation/open-pairing';
import { usePairingAttempt } from '@/queries/pairing-attempt';

import { ScanActions } from './components/scan-actions';
import { Scanner } from './components/scanner';

export const ScanScreen: FC = () => {
    const { t } = useTranslation(['scan', 'common']);
    const isOnline = useIsOnline();
    const attempt = usePairingAttempt(openPairing);

    const handleScan = (payload: string): void => {
        void selectionAsync();
        attempt.submitNonce(parseQrPayload(payload));
    };

    // A failed request also turns the app offline, so the attempt takes precedence.
    const renderContent = (): ReactNode => {
        if (attempt.status !== 'idle') return <AttemptStatus attempt={attempt} />;
        if (isOnline) return <Scanner onScan={handleScan} />;
        return (
            <StateMessage
                icon={CloudOff}
                title={t('offline.title')}
                description={t('offline.description')}
            />
        );
    };

    return (
        <StackScreen
            title={t('common:action.scanKiosk')}
            footer={<ScanActions attempt={attempt} />}
        >
            {renderContent()}
        </StackScreen>
    );
};
