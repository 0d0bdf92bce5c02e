import { FlashList } from '@shopify/flash-list';
import {
    compareSetOrder,
    type DayKey,
    type DaySpan,
    groupItemsByDay,
    type SessionSet,
    type TrainingSession,
} from '@solemap/core';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { StateMessage } from '@/components/feedback/state-message';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Heading } from '@/components/primitives/heading';
import { SetRow } from '@/components/sets/set-row';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';
import { useHistory } from '@/queries/history';
import { findCachedSession } from '@/queries/record-cache';

const styles = StyleSheet.create((theme) => ({
    day: { paddingTop: theme.space(4), paddingBottom: theme.space(1) },
}));

interface SetChoice extends SessionSet {
    /** Every set of its session, including those in another month. */
    sessionSets: SessionSet[];
}

const listChoices = ({ id, sets }: TrainingSession): SetChoice[] => {
    const sessionSets = findCachedSession(id)?.sets ?? sets;
    return sets.map((set) => ({ ...set, sessionSets }));
};

interface MonthSetListProps {
    month: DaySpan;
    excludedSetId: string;
    onSelect: (setId: string) => void;
}

export const MonthSetList: FC<MonthSetListProps> = ({ month, excludedSetId, onSelect }) => {
    const { t } = useTranslation('compare');
    const theme = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const { formatDay, timeZone } = useFormat();
    const history = useHistory(month);
    const sets = (history.data ?? [])
        .flatMap(listChoices)
        .filter((set) => set.id !== excludedSetId && !set.hasSensorFault)
        .sort((first, second) => compareSetOrder(second, first));

    if (sets.length === 0) {
        return (
            <ScrollContent hasBottomInset>
                {history.data ? (
                    <StateMessage
                        icon={CalendarSearch}
                        title={t('picker.empty')}
                        description={t('picker.emptyHint')}
                    />
                ) : (
                    <QueryFallback query={history} offlineTitle={t('picker.offline')} />
                )}
            </ScrollContent>
        );
    }

    const items: (DayKey | SetChoice)[] = [...groupItemsByDay(sets, timeZone)].flat(2);
    return (
        <FlashList
            data={items}
            getItemType={(item) => typeof item}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            contentContainerStyle={{
                paddingHorizontal: theme.size.screenPadding,
                paddingBottom: bottom + theme.space(4),
            }}
            renderItem={({ item }) =>
                typeof item === 'string' ? (
                    <Heading style={styles.day}>{formatDay(item, 'full')}</Heading>
                ) : (
                    <SetRow
                        set={item}
                        session={{ sets: item.sessionSets }}
                        onPress={() => onSelect(item.id)}
                    />
                )
            }
        />
    );
};
