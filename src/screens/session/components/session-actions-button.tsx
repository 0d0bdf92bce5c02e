import { SHARE_LINK_LIFETIME_DAYS, type TrainingSession } from '@solemap/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Trash from 'lucide-react-native/icons/trash';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/icon-button';
import { showToast } from '@/components/feedback/show-toast';
import { ListRow } from '@/components/layout/list-row';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Sheet } from '@/components/overlays/sheet';
import { Icon } from '@/components/primitives/icon';
import { DeleteSessionDialog } from '@/components/sessions/delete-session-dialog';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRevokeShareLinks } from '@/queries/share-links';

export const SessionActionsButton: FC<{ session: TrainingSession }> = ({ session }) => {
    const { t } = useTranslation(['history', 'common']);
    const isOnline = useIsOnline();
    const revocation = useRevokeShareLinks(session.id);
    const [overlay, setOverlay] = useState<'sheet' | 'revocation' | 'deletion' | null>(null);
    const closeOverlay = (): void => setOverlay(null);
    const offlineHint = isOnline ? undefined : t('common:offline.needsNetwork');

    const revokeLinks = (): void =>
        revocation.mutate(undefined, {
            onSuccess: () => {
                showToast(t('sharing.stopped'));
                closeOverlay();
            },
        });

    return (
        <>
            <IconButton
                icon={Ellipsis}
                label={t('session.actions')}
                onPress={() => setOverlay('sheet')}
            />
            <Sheet isOpen={overlay === 'sheet'} title={t('session.actions')} onClose={closeOverlay}>
                <View>
                    <ListRow
                        title={t('sharing.stop')}
                        description={
                            offlineHint ??
                            t('sharing.stopHint', { dayCount: SHARE_LINK_LIFETIME_DAYS })
                        }
                        leading={<Icon source={Link2Off} />}
                        disabled={!isOnline}
                        onPress={() => setOverlay('revocation')}
                    />
                    <ListRow
                        tone="danger"
                        title={t('deletion.action')}
                        description={offlineHint}
                        leading={<Icon source={Trash} tone="danger" />}
                        disabled={!isOnline}
                        onPress={() => setOverlay('deletion')}
                    />
                </View>
            </Sheet>
            <ConfirmDialog
                isDestructive
                isOpen={overlay === 'revocation'}
                title={t('sharing.stopTitle')}
                message={t('sharing.stopMessage')}
                confirmLabel={t('sharing.stop')}
                mutation={revocation}
                onConfirm={revokeLinks}
                onClose={closeOverlay}
            />
            <DeleteSessionDialog
                session={session}
                isOpen={overlay === 'deletion'}
                onClose={closeOverlay}
            />
        </>
    );
};
