import type { TrainingSession } from '@solemap/core';
import Trash from 'lucide-react-native/icons/trash';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { DeleteSessionDialog } from '@/components/sessions/delete-session-dialog';
import { useIsOnline } from '@/hooks/use-is-online';

export const DeleteSessionButton: FC<{ session: TrainingSession }> = ({ session }) => {
    const { t } = useTranslation('history');
    const isOnline = useIsOnline();
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    return (
        <>
            <Button
                variant="danger"
                icon={Trash}
                label={t('deletion.action')}
                disabled={!isOnline}
                onPress={() => setIsDialogOpen(true)}
            />
            <OfflineHint />
            <DeleteSessionDialog
                session={session}
                isOpen={isDialogOpen}
                onClose={() => setIsDialogOpen(false)}
            />
        </>
    );
};
