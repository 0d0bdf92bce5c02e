import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ScreenFooter } from '@/components/layout/screen';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PairingAttempt } from '@/queries/pairing-attempt';

export const ScanActions: FC<{ attempt: PairingAttempt }> = ({ attempt }) => {
    const { t } = useTranslation(['scan', 'common']);
    const isOnline = useIsOnline();
    const { status, resubmitNonce, resetAttempt } = attempt;

    if (status === 'submitting') return <ScreenFooter />;
    if (status === 'failed') {
        return (
            <ScreenFooter>
                <Button label={t('common:action.retry')} onPress={resubmitNonce} />
                <Button variant="secondary" label={t('scanAgain')} onPress={resetAttempt} />
            </ScreenFooter>
        );
    }
    return (
        <ScreenFooter>
            {status === 'expired' ? (
                <Button label={t('common:action.retry')} onPress={resetAttempt} />
            ) : null}
            <Button
                variant="secondary"
                icon={Keyboard}
                label={t('code.title')}
                disabled={!isOnline}
                onPress={() => router.navigate('/enter-code')}
            />
        </ScreenFooter>
    );
};
