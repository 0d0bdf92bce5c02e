import {
    type DayKey,
    getPeriod,
    groupItemsByDay,
    listPeriodDays,
    listSessionSets,
} from '@solemap/core';
import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import type { HistoryResult } from '@/queries/history';

import { DayCell, MAX_CELL_FONT_SCALE } from './day-cell';

const styles = StyleSheet.create((theme) => ({
    grid: { gap: theme.space(0.5) },
    row: { flexDirection: 'row' },
    column: { flex: 1 },
}));

interface DayGridProps {
    /** The accessible name of the group. */
    label: string;
    /** Rows from Monday to Sunday, with `null` for a blank cell. */
    weeks: (DayKey | null)[][];
    history: HistoryResult;
    selectedDay?: DayKey;
    onDayPress: (dayKey: DayKey) => void;
}

/** Days under their weekday names. A day with sets is filled. */
export const DayGrid: FC<DayGridProps> = ({ label, weeks, history, selectedDay, onDayPress }) => {
    const { formatDay, timeZone } = useFormat();
    const today = useToday();
    const setsByDay = groupItemsByDay(listSessionSets(history.partialData), timeZone);
    const defaultSetCount = history.data ? 0 : undefined;

    return (
        <View role="group" aria-label={label} style={styles.grid}>
            <View aria-hidden style={styles.row}>
                {listPeriodDays(getPeriod('week', today)).map((dayKey) => (
                    <Text
                        key={dayKey}
                        isCentered
                        variant="caption"
                        tone="muted"
                        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                        style={styles.column}
                    >
                        {formatDay(dayKey, 'weekday')}
                    </Text>
                ))}
            </View>
            {weeks.map((week, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    {week.map((dayKey, columnIndex) =>
                        dayKey ? (
                            <DayCell
                                key={columnIndex}
                                dayKey={dayKey}
                                setCount={setsByDay.get(dayKey)?.length ?? defaultSetCount}
                                isToday={dayKey === today}
                                isSelected={selectedDay ? dayKey === selectedDay : undefined}
                                onPress={onDayPress}
                            />
                        ) : (
                            <View key={columnIndex} style={styles.column} />
                        ),
                    )}
                </View>
            ))}
        </View>
    );
};
