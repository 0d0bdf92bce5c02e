import { normalizeNonce } from '@solemap/core';
import { type Href, router } from 'expo-router';
import Link2 from 'lucide-react-native/icons/link-2';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { StateMessage } from '@/components/feedback/state-message';
import { ScreenFooter } from '@/components/layout/screen';
import { StackScreen } from '@/components/layout/stack-screen';
import { AttemptStatus } from '@/components/pairing/attempt-status';
import { useIsOnline } from '@/hooks/use-is-online';
import { getPairingPath } from '@/navigation/open-pairing';
import { usePairingAttempt } from '@/queries/pairing-attempt';

/** Returns to the signed-in stack, or creates it over Home when the link launched the app. */
const continueInApp = (href: Href): void => router.dismissTo(href, { withAnchor: true });

/** Any app or page can open a pair link, so nothing is sent before the user's tap. */
export const PairingPrompt: FC<{ code: string }> = ({ code }) => {
    const { t } = useTranslation(['scan', 'common']);
    const isOnline = useIsOnline();
    const attempt = usePairingAttempt((pairing) => continueInApp(getPairingPath(pairing)));
    const nonce = normalizeNonce(code);
    const status = nonce ? attempt.status : 'expired';

    const actions = {
        idle: (
            <>
                <Button
                    label={t('linkKiosk')}
                    disabled={!isOnline}
                    onPress={() => attempt.submitNonce(nonce)}
                />
                <OfflineHint />
            </>
        ),
        submitting: null,
        expired: <Button label={t('common:action.retry')} onPress={() => continueInApp('/scan')} />,
        failed: <Button label={t('common:action.retry')} onPress={attempt.resubmitNonce} />,
    }[status];

    return (
        <StackScreen title={t('pairLink.title')} footer={<ScreenFooter>{actions}</ScreenFooter>}>
            {status === 'idle' ? (
                <StateMessage
                    icon={Link2}
                    title={t('pairLink.question')}
                    description={t('pairLink.description')}
                />
            ) : (
                <AttemptStatus attempt={{ ...attempt, status }} />
            )}
        </StackScreen>
    );
};
