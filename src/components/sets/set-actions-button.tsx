import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ComponentProps, type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';
import { SetTagsDialog } from '@/components/tags/set-tags-dialog';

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
    const [overlay, setOverlay] = useState<'sheet' | 'tags' | 'deletion' | null>(null);
    // On Live, `set` changes when a new set arrives. An open overlay keeps its original target.
    const [target, setTarget] = useState<Omit<SetActionProps, 'onDeleted'> | null>(null);
    const closeOverlay = (): void => setOverlay(null);

    return (
        <>
            <IconButton
                icon={Ellipsis}
                label={t('open')}
                variant={variant}
                onPress={() => {
                    setTarget({ set, sessionId });
                    setOverlay('sheet');
                }}
            />
            {target ? (
                <>
                    <SetActionsSheet
                        {...target}
                        isOpen={overlay === 'sheet'}
                        onEditTags={() => setOverlay('tags')}
                        onDelete={() => setOverlay('deletion')}
                        onClose={closeOverlay}
                    />
                    {overlay === 'tags' ? (
                        <SetTagsDialog {...target} onClose={closeOverlay} />
                    ) : null}
                    <DeleteSetDialog
                        {...target}
                        isOpen={overlay === 'deletion'}
                        onDeleted={() => {
                            setTarget(null);
                            onDeleted?.();
                        }}
                        onClose={closeOverlay}
                    />
                </>
            ) : null}
        </>
    );
};
