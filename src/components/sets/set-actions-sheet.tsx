import { joinFacts, type SessionSet } from '@solemap/core';
import { type Href, router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineError } from '@/components/feedback/inline-error';
import { showToast } from '@/components/feedback/show-toast';
import { ListRow } from '@/components/layout/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { Icon } from '@/components/primitives/icon';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';
import { useUpdateSet } from '@/queries/sets';

interface SetActionsSheetProps {
    set: SessionSet;
    sessionId: string;
    isOpen: boolean;
    onDelete: () => void;
    onClose: () => void;
}

export const SetActionsSheet: FC<SetActionsSheetProps> = ({
    set,
    sessionId,
    isOpen,
    onDelete,
    onClose,
}) => {
    const { t } = useTranslation(['setActions', 'common']);
    const { formatSetTitle } = useFormat();
    const isOnline = useIsOnline();
    const update = useUpdateSet({ sessionId, set });
    const offlineHint = isOnline ? undefined : t('common:offline.needsNetwork');

    const handleClose = (): void => {
        if (update.error) update.reset();
        onClose();
    };

    const openScreen = (href: Href): void => {
        handleClose();
        router.push(href);
    };

    const toggleWarmup = (): void =>
        update.mutate(
            { isWarmup: !set.isWarmup },
            {
                onSuccess: ({ isWarmup }) => {
                    showToast(t(isWarmup ? 'warmup.marked' : 'warmup.unmarked'));
                    onClose();
                },
            },
        );

    return (
        <Sheet
            isOpen={isOpen}
            title={joinFacts(t('common:set.number', { index: set.index }), formatSetTitle(set))}
            onClose={handleClose}
        >
            <View>
                <ListRow
                    title={t('compare')}
                    description={t('compareHint')}
                    leading={<Icon source={ArrowLeftRight} />}
                    onPress={() => openScreen(`/sets/${set.id}/compare`)}
                />
                <ListRow
                    title={t('edit.title')}
                    description={offlineHint ?? t('edit.hint')}
                    leading={<Icon source={Pencil} />}
                    disabled={!isOnline}
                    onPress={() => openScreen(`/sets/${set.id}/edit`)}
                />
                <ListRow
                    title={t(set.isWarmup ? 'warmup.unmark' : 'warmup.mark')}
                    description={
                        offlineHint ?? t(set.isWarmup ? 'warmup.unmarkHint' : 'warmup.hint')
                    }
                    leading={<Icon source={Flame} />}
                    disabled={!isOnline || update.isPending}
                    onPress={toggleWarmup}
                />
                <ListRow
                    tone="danger"
                    title={t('delete.action')}
                    description={offlineHint}
                    leading={<Icon source={Trash} tone="danger" />}
                    disabled={!isOnline}
                    onPress={onDelete}
                />
            </View>
            <InlineError message={describeError(update.error)} />
        </Sheet>
    );
};
