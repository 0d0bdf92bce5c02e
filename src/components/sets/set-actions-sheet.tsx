import { joinFacts, type SessionSet, type UpdateSetRequest } from '@solemap/core';
import { type Href, router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { showErrorToast, showToast } from '@/components/feedback/show-toast';
import { ListRow } from '@/components/layout/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { Icon } from '@/components/primitives/icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUpdateSet } from '@/queries/sets';

import { useSetNumber } from './use-set-number';

interface SetActionsSheetProps {
    set: SessionSet;
    sessionId: string;
    isOpen: boolean;
    onEditTags: () => void;
    onDelete: () => void;
    onClose: () => void;
}

export const SetActionsSheet: FC<SetActionsSheetProps> = ({
    set,
    sessionId,
    isOpen,
    onEditTags,
    onDelete,
    onClose,
}) => {
    const { t } = useTranslation(['setActions', 'common', 'tags']);
    const { formatSetTitle } = useFormat();
    const setNumber = useSetNumber(set);
    const theme = useAppTheme();
    const isOnline = useIsOnline();
    const update = useUpdateSet({ sessionId, set });
    const trendsAction = set.isExcludedFromTrends ? 'include' : 'exclude';
    const isEditable = isOnline && !update.isPending;
    const offlineHint = isOnline ? undefined : t('common:offline.needsNetwork');

    const openScreen = (href: Href): void => {
        onClose();
        router.push(href);
    };

    const saveChanges = (changes: UpdateSetRequest, successMessage: string): void =>
        update.mutate(changes, {
            onSuccess: () => {
                showToast(successMessage);
                onClose();
            },
            onError: showErrorToast,
        });

    const renderProgress = (field: keyof UpdateSetRequest): ReactNode =>
        update.isPending && field in update.variables ? (
            <ActivityIndicator aria-hidden color={theme.colors.mutedText} />
        ) : null;

    return (
        <Sheet
            isOpen={isOpen}
            isBusy={update.isPending}
            title={joinFacts(setNumber, formatSetTitle(set))}
            onClose={onClose}
        >
            <View>
                <ListRow
                    title={t('compare')}
                    description={t('compareHint')}
                    leading={<Icon source={ArrowLeftRight} />}
                    disabled={update.isPending}
                    onPress={() => openScreen(`/sets/${set.id}/compare`)}
                />
                <ListRow
                    title={t('edit.title')}
                    description={offlineHint ?? t('edit.hint')}
                    leading={<Icon source={Pencil} />}
                    disabled={!isEditable}
                    onPress={() => openScreen(`/sets/${set.id}/edit`)}
                />
                <ListRow
                    title={t('tags:title')}
                    description={offlineHint ?? (joinFacts(...set.tags) || t('tags:picker.hint'))}
                    leading={<Icon source={Tag} />}
                    disabled={!isEditable}
                    onPress={onEditTags}
                />
                <ListRow
                    title={t(set.isWarmup ? 'warmup.unmark' : 'warmup.mark')}
                    description={
                        offlineHint ?? t(set.isWarmup ? 'warmup.unmarkHint' : 'warmup.hint')
                    }
                    leading={<Icon source={Flame} />}
                    trailing={renderProgress('isWarmup')}
                    disabled={!isEditable}
                    onPress={() =>
                        saveChanges(
                            { isWarmup: !set.isWarmup },
                            t(set.isWarmup ? 'warmup.unmarked' : 'warmup.marked'),
                        )
                    }
                />
                <ListRow
                    title={t(`trends.${trendsAction}`)}
                    description={offlineHint ?? t(`trends.${trendsAction}Hint`)}
                    leading={<Icon source={ChartLine} />}
                    trailing={renderProgress('isExcludedFromTrends')}
                    disabled={!isEditable}
                    onPress={() =>
                        saveChanges(
                            { isExcludedFromTrends: !set.isExcludedFromTrends },
                            t(`trends.${trendsAction}Done`),
                        )
                    }
                />
                <ListRow
                    tone="danger"
                    title={t('delete.action')}
                    description={offlineHint}
                    leading={<Icon source={Trash} tone="danger" />}
                    disabled={!isEditable}
                    onPress={onDelete}
                />
            </View>
        </Sheet>
    );
};
