import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ComponentProps, type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';

import { DeleteSetDialog, type SetActionProps } from './delete-set-dialog';
import { SetActionsSheet } from './set-actions-sheet';

type SetActionsButtonProps = SetActionProps & Pick<ComponentProps<typeof IconButton>, 'variant'>;

export const SetActionsButton: FC<SetActionsButtonProps> = ({
    set,
    sessionId,
    variant,
    onDeleted,
}) => {
    const { t } = useTranslation('setActions');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    // On Live, `set` changes when a new set arrives. An open overlay keeps its original target.
    const [target, setTarget] = useState<Omit<SetActionProps, 'onDeleted'> | null>(null);

    return (
        <>
            <IconButton
                icon={Ellipsis}
                label={t('open')}
                variant={variant}
                onPress={() => {
                    setTarget({ set, sessionId });
                    setIsSheetOpen(true);
                }}
            />
            {target ? (
                <>
                    <SetActionsSheet
                        set={target.set}
                        isOpen={isSheetOpen}
                        onDelete={() => {
                            setIsSheetOpen(false);
                            setIsDialogOpen(true);
                        }}
                        onClose={() => setIsSheetOpen(false)}
                    />
                    <DeleteSetDialog
                        {...target}
                        isOpen={isDialogOpen}
                        onDeleted={() => {
                            setTarget(null);
                            onDeleted?.();
                        }}
                        onClose={() => setIsDialogOpen(false)}
                    />
                </>
            ) : null}
        </>
    );
};
