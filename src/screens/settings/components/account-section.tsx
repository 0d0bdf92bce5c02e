import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/api/auth-session';
import { useIsOnline } from '@/hooks/use-is-online';

import { ActionRow } from './action-row';
import { DeleteAccountDialog } from './delete-account-dialog';
import { Section } from './section';

export const AccountSection: FC = () => {
    const { t } = useTranslation('settings');
    const isOnline = useIsOnline();
    const [isDeletionOpen, setIsDeletionOpen] = useState(false);

    return (
        <Section title={t('account.title')} footnote={isOnline ? undefined : t('account.offline')}>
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
                onPress={() => signOut()}
            />
            <ActionRow
                disabled={!isOnline}
                icon={Trash2}
                tone="danger"
                title={t('deletion.title')}
                trailing={null}
                onPress={() => setIsDeletionOpen(true)}
            />
            <DeleteAccountDialog isOpen={isDeletionOpen} onClose={() => setIsDeletionOpen(false)} />
        </Section>
    );
};
