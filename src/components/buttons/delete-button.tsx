import Trash from 'lucide-react-native/icons/trash';
import { type FC, type ReactNode, useState } from 'react';

import { OfflineHint } from '@/components/feedback/offline-hint';
import { useIsOnline } from '@/hooks/use-is-online';

import { Button } from './button';

interface DeleteButtonProps {
    label: string;
    renderDialog: (dialogProps: { isOpen: boolean; onClose: () => void }) => ReactNode;
}

/** Opens a confirmation dialog. Offline it is disabled and says why. */
export const DeleteButton: FC<DeleteButtonProps> = ({ label, renderDialog }) => {
    const isOnline = useIsOnline();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <Button
                variant="danger"
                icon={Trash}
                label={label}
                disabled={!isOnline}
                onPress={() => setIsOpen(true)}
            />
            <OfflineHint />
            {renderDialog({ isOpen, onClose: () => setIsOpen(false) })}
        </>
    );
};
