import type { LoginRequest } from '@solemap/core';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/feedback/show-toast';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { useSignIn } from '@/queries/auth';

interface RestoreAccountDialogProps {
    /** The login that was refused with `deletion_pending`. The dialog is open while it is set. */
    credentials: LoginRequest | undefined;
    onClose: () => void;
}

export const RestoreAccountDialog: FC<RestoreAccountDialogProps> = ({ credentials, onClose }) => {
    const { t } = useTranslation('auth');
    const signIn = useSignIn(() => showToast(t('restore.done')));

    useEffect(() => {
        if (credentials) Keyboard.dismiss();
    }, [credentials]);

    return (
        <ConfirmDialog
            isOpen={credentials !== undefined}
            title={t('restore.title')}
            message={t('restore.message')}
            confirmLabel={t('restore.confirm')}
            mutation={signIn}
            onConfirm={() => credentials && signIn.mutate({ ...credentials, cancelDeletion: true })}
            onClose={onClose}
        />
    );
};
