import Trash from 'lucide-react-native/icons/trash';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { useIsOnline } from '@/hooks/use-is-online';

import { DeleteSetDialog, type SetActionProps } from './delete-set-dialog';

export const DeleteSetButton: FC<SetActionProps> = (props) => {
    const { t } = useTranslation('setActions');
    const isOnline = useIsOnline();
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    return (
        <>
            <Button
                variant="danger"
                icon={Trash}
                label={t('delete.action')}
                disabled={!isOnline}
                onPress={() => setIsDialogOpen(true)}
            />
            <OfflineHint />
            <DeleteSetDialog
                {...props}
                isOpen={isDialogOpen}
                onClose={() => setIsDialogOpen(false)}
            />
        </>
    );
};
