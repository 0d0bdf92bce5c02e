import { type DayKey, joinFacts } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

/** A cell is a seventh of its row wide, whatever the text size. */
export const MAX_CELL_FONT_SCALE = 1.3;

const styles = StyleSheet.create((theme) => ({
    cell: {
        flex: 1,
        height: theme.size.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
    ring: (isVisible: boolean) => ({
        width: '100%',
        maxWidth: theme.size.touchTarget,
        maxHeight: theme.size.touchTarget,
        aspectRatio: 1,
        padding: 1.5,
        borderWidth: 2,
        borderRadius: theme.radius.pill,
        borderColor: isVisible ? theme.colors.text : 'transparent',
    }),
    circle: (hasSets: boolean) => ({
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: theme.radius.pill,
        borderColor: hasSets ? theme.colors.accentText : theme.colors.line,
        backgroundColor: hasSets ? theme.colors.accent : 'transparent',
    }),
    todayDot: (hasSets: boolean) => ({
        position: 'absolute',
        bottom: '8%',
        width: theme.space(1),
        height: theme.space(1),
        borderRadius: theme.radius.pill,
        backgroundColor: hasSets ? theme.colors.onAccent : theme.colors.text,
    }),
}));

interface DayCellProps {
    dayKey: DayKey;
    /** `undefined` while the day's month is not loaded. */
    setCount: number | undefined;
    isToday: boolean;
    /** `undefined` in a grid with no selection, where the ring marks today. */
    isSelected?: boolean;
    onPress: (dayKey: DayKey) => void;
}

export const DayCell: FC<DayCellProps> = ({ dayKey, setCount, isToday, isSelected, onPress }) => {
    const { t } = useTranslation(['common', 'history']);
    const { formatDay, formatDayNumber } = useFormat();
    const hasSets = Boolean(setCount);
    const hasRing = isSelected ?? isToday;
    const emptyTone = hasRing || isToday ? 'default' : 'muted';

    return (
        <Pressable
            aria-label={joinFacts(
                formatDay(dayKey, 'full'),
                isToday && t('day.today'),
                setCount === 0 && t('history:calendar.noSets'),
                hasSets && t('count.sets', { count: setCount }),
            )}
            accessibilityState={{ selected: isSelected }}
            style={styles.cell}
            onPress={() => onPress(dayKey)}
        >
            <View style={styles.ring(hasRing)}>
                <View style={styles.circle(hasSets)}>
                    <Text
                        isTabular
                        variant="label"
                        tone={hasSets ? 'onAccent' : emptyTone}
                        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                    >
                        {formatDayNumber(dayKey)}
                    </Text>
                    {isToday && !hasRing ? <View style={styles.todayDot(hasSets)} /> : null}
                </View>
            </View>
        </Pressable>
    );
};
