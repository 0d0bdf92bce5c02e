import type { Tag } from '@solemap/core';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import TagIcon from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showToast } from '@/components/feedback/show-toast';
import { StateMessage } from '@/components/feedback/state-message';
import { ListRow } from '@/components/layout/list-row';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Sheet } from '@/components/overlays/sheet';
import { Card } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { useIsOnline } from '@/hooks/use-is-online';
import { useDeleteTag } from '@/queries/tags';

import { RenameTagDialog } from './rename-tag-dialog';

type Overlay = 'sheet' | 'rename' | 'deletion';

const DeleteTagDialog: FC<{ tag: Tag; onClose: () => void }> = ({ tag, onClose }) => {
    const { t } = useTranslation(['tags', 'common']);
    const deletion = useDeleteTag(tag);

    const handleDeleted = (): void => {
        showToast(t('delete.done'));
        onClose();
    };

    return (
        <ConfirmDialog
            isOpen
            isDestructive
            title={t('delete.title', { name: tag.name })}
            message={t('delete.message')}
            confirmLabel={t('common:action.delete')}
            mutation={deletion}
            onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
            onClose={onClose}
        />
    );
};

interface TagActionsProps {
    tag: Tag;
    overlay: Overlay | null;
    onOverlayChange: (overlay: Overlay | null) => void;
}

const TagActions: FC<TagActionsProps> = ({ tag, overlay, onOverlayChange }) => {
    const { t } = useTranslation(['tags', 'common']);
    const isOnline = useIsOnline();
    const offlineHint = isOnline ? undefined : t('common:offline.needsNetwork');
    const closeOverlay = (): void => onOverlayChange(null);

    const openComparison = (): void => {
        closeOverlay();
        router.push({ pathname: '/tag-comparison', params: { tag: tag.name } });
    };

    return (
        <>
            <Sheet isOpen={overlay === 'sheet'} title={tag.name} onClose={closeOverlay}>
                <View>
                    <ListRow
                        title={t('compare')}
                        leading={<Icon source={ArrowLeftRight} />}
                        onPress={openComparison}
                    />
                    <ListRow
                        title={t('rename.title')}
                        description={offlineHint}
                        leading={<Icon source={Pencil} />}
                        disabled={!isOnline}
                        onPress={() => onOverlayChange('rename')}
                    />
                    <ListRow
                        tone="danger"
                        title={t('delete.action')}
                        description={offlineHint}
                        leading={<Icon source={Trash} tone="danger" />}
                        disabled={!isOnline}
                        onPress={() => onOverlayChange('deletion')}
                    />
                </View>
            </Sheet>
            {overlay === 'rename' ? <RenameTagDialog tag={tag} onClose={closeOverlay} /> : null}
            {overlay === 'deletion' ? <DeleteTagDialog tag={tag} onClose={closeOverlay} /> : null}
        </>
    );
};

export const TagList: FC<{ tags: Tag[] }> = ({ tags }) => {
    const { t } = useTranslation('tags');
    const [selectedTag, setSelectedTag] = useState<Tag | null>(null);
    const [overlay, setOverlay] = useState<Overlay | null>(null);

    const openActions = (tag: Tag): void => {
        setSelectedTag(tag);
        setOverlay('sheet');
    };

    return (
        <>
            {tags.length > 0 ? (
                <Card>
                    <View>
                        {tags.map((tag) => (
                            <ListRow
                                key={tag.id}
                                title={tag.name}
                                leading={<Icon source={TagIcon} />}
                                trailing={<Icon source={Ellipsis} tone="muted" />}
                                onPress={() => openActions(tag)}
                            />
                        ))}
                    </View>
                </Card>
            ) : (
                <StateMessage
                    icon={TagIcon}
                    title={t('empty.title')}
                    description={t('empty.description')}
                />
            )}
            {selectedTag ? (
                <TagActions tag={selectedTag} overlay={overlay} onOverlayChange={setOverlay} />
            ) : null}
        </>
    );
};
