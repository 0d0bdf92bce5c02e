import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { UnconfirmedChangeError } from '@/api/lost-response';
import { showToast } from '@/components/feedback/show-toast';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';

interface DiscardGuardProps {
    hasUnsavedInput: boolean;
    /** A request in flight can no longer be discarded, so the form stays open until its outcome. */
    mutation: { isPending: boolean; error: Error | null };
}

/** Asks before the back button, the back gesture or a link closes a form with unsaved input. */
export const DiscardGuard: FC<DiscardGuardProps> = ({
    hasUnsavedInput,
    mutation: { isPending, error },
}) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    usePreventRemove(hasUnsavedInput || isPending, ({ data }) => {
        if (isPending) return showToast(t('discard.saving'), 'info');
        Keyboard.dismiss();
        setBlockedAction(data.action);
    });

    return (
        <ConfirmDialog
            isDestructive
            isOpen={blockedAction !== null}
            title={t('discard.title')}
            message={t(
                error instanceof UnconfirmedChangeError ? 'error.unconfirmed' : 'discard.message',
            )}
            confirmLabel={t('discard.confirm')}
            onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(null)}
        />
    );
};
