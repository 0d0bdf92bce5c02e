import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/overlays/confirm-dialog';

/** Asks before the back button, the back gesture or a link closes a form with unsaved input. */
export const DiscardGuard: FC<{ hasUnsavedInput: boolean }> = ({ hasUnsavedInput }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    usePreventRemove(hasUnsavedInput, ({ data }) => {
        Keyboard.dismiss();
        setBlockedAction(data.action);
    });

    return (
        <ConfirmDialog
            isDestructive
            isOpen={blockedAction !== null}
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(null)}
        />
    );
};
