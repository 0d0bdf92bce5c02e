import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/api/auth-session';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { useIsOnline } from '@/hooks/use-is-online';
import { listDraftSessionIds } from '@/stores/coach-note-drafts';

import { ActionRow } from './action-row';
import { DeleteAccountDialog } from './delete-account-dialog';
import { Section } from './section';

export const AccountSection: FC = () => {
    const { t } = useTranslation('settings');
    const isOnline = useIsOnline();
    const [dialog, setDialog] = useState<'signOut' | 'deletion' | null>(null);
    const closeDialog = (): void => setDialog(null);

    return (
        <Section title={t('account.title')} footnote={isOnline ? undefined : t('account.offline')}>
            <ActionRow
                disabled={!isOnline}
                icon={Mail}
                title={t('email.title')}
                onPress={() => router.navigate('/account/email')}
            />
            <ActionRow
                disabled={!isOnline}
                icon={KeyRound}
                title={t('password.title')}
                onPress={() => router.navigate('/account/password')}
            />
            <ActionRow
                icon={LogOut}
                title={t('account.signOut')}
                trailing={null}
                onPress={() =>
                    listDraftSessionIds().length > 0 ? setDialog('signOut') : signOut()
                }
            />
            <ActionRow
                disabled={!isOnline}
                icon={Trash2}
                tone="danger"
                title={t('deletion.title')}
                trailing={null}
                onPress={() => setDialog('deletion')}
            />
            <ConfirmDialog
                isDestructive
                isOpen={dialog === 'signOut'}
                title={t('account.draftTitle')}
                message={t('account.draftMessage')}
                confirmLabel={t('account.draftConfirm')}
                onConfirm={() => signOut()}
                onClose={closeDialog}
            />
            <DeleteAccountDialog isOpen={dialog === 'deletion'} onClose={closeDialog} />
        </Section>
    );
};
