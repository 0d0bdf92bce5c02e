import type { SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/feedback/show-toast';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Text } from '@/components/primitives/text';
import { useSession } from '@/queries/sessions';
import { useDeleteSet } from '@/queries/sets';

import { SetPreview } from './set-preview';

export interface SetActionProps {
    set: SessionSet;
    sessionId: string;
    /** Runs before the set leaves the caches. */
    onDeleted?: () => void;
}

interface DeleteSetDialogProps extends SetActionProps {
    isOpen: boolean;
    onClose: () => void;
}

export const DeleteSetDialog: FC<DeleteSetDialogProps> = ({
    set,
    sessionId,
    isOpen,
    onClose,
    onDeleted,
}) => {
    const { t } = useTranslation(['setActions', 'common']);
    const { data: session } = useSession(sessionId);
    const isLastSet = session?.sets.every(({ id }) => id === set.id);
    const deletion = useDeleteSet(() => {
        showToast(t(isLastSet ? 'delete.deletedWithSession' : 'delete.deleted'));
        onClose();
        onDeleted?.();
    });

    return (
        <ConfirmDialog
            isDestructive
            isOpen={isOpen}
            title={t('delete.title')}
            confirmLabel={t('common:action.delete')}
            mutation={deletion}
            onConfirm={() => deletion.mutate({ sessionId, set })}
            onClose={onClose}
        >
            <SetPreview set={set} />
            <Text tone="muted">{t('delete.message')}</Text>
            {session ? null : <Text>{t('delete.unknownSession')}</Text>}
            {isLastSet ? (
                <Text>{t(session?.coachNote ? 'delete.lastSetWithNote' : 'delete.lastSet')}</Text>
            ) : null}
        </ConfirmDialog>
    );
};
