import type { TrainingSession } from '@solemap/core';
import Trash from 'lucide-react-native/icons/trash';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Text } from '@/components/primitives/text';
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
            {isOnline ? null : (
                <Text isCentered variant="caption" tone="muted">
                    {t('deletion.offline')}
                </Text>
            )}
            <DeleteSessionDialog
                session={session}
                isOpen={isDialogOpen}
                onClose={() => setIsDialogOpen(false)}
            />
        </>
    );
};
