import { joinFacts, type RepSpan, type SetSummary } from '@solemap/core';
import { type FC, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '@/components/primitives/pressable';
import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { usePlayback, usePlaybackActions } from '../playback/playback-context';

const styles = StyleSheet.create((theme) => ({
    track: {
        flexDirection: 'row',
        height: theme.size.touchTarget,
        marginHorizontal: theme.size.screenPadding,
        marginVertical: theme.space(1),
        overflow: 'hidden',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.card,
    },
    segment: (width: number) => ({
        width,
        height: theme.size.touchTarget,
        padding: theme.space(1),
    }),
    excluded: { textDecorationLine: 'line-through' },
    thumb: (isSelected: boolean) => ({
        flex: 1,
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: isSelected ? theme.colors.text : 'transparent',
    }),
}));

/** On overflow, the last visible segment is clipped to this, which shows that they scroll. */
const VISIBLE_FRACTION = 0.6;

const getSegmentWidth = (trackWidth: number, segmentCount: number, minWidth: number): number => {
    const capacity = trackWidth / minWidth;
    return (
        trackWidth /
        (segmentCount <= capacity
            ? segmentCount
            : Math.floor(capacity - VISIBLE_FRACTION) + VISIBLE_FRACTION)
    );
};

interface RepSegmentProps {
    /** `null` stands for all reps. */
    rep: RepSpan | null;
    width: number;
    isSelected: boolean;
    isExcluded?: boolean;
    disabled?: boolean;
}

const RepSegment: FC<RepSegmentProps> = ({ rep, width, isSelected, isExcluded, disabled }) => {
    const { t } = useTranslation('setDetail');
    const { formatNumber } = useFormat();
    const { selectRep } = usePlaybackActions();

    return (
        <Pressable
            role="radio"
            aria-checked={isSelected}
            aria-label={
                rep
                    ? joinFacts(
                          t('rep', { index: rep.repIndex }),
                          isExcluded && t('exclusion.label'),
                      )
                    : t('repSelector.allLabel')
            }
            disabled={disabled}
            style={styles.segment(width)}
            onPress={() => selectRep(rep)}
        >
            <View style={styles.thumb(isSelected)}>
                <Text
                    isCentered
                    adjustsFontSizeToFit
                    numberOfLines={1}
                    variant="label"
                    tone={isSelected ? 'inverse' : 'muted'}
                    maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                    style={isExcluded && styles.excluded}
                >
                    {/* The spaces lengthen the line through a single digit. */}
                    {rep ? `\u00a0${formatNumber(rep.repIndex)}\u00a0` : t('repSelector.all')}
                </Text>
            </View>
        </Pressable>
    );
};

interface RepSelectorProps {
    set: SetSummary;
    disabled: boolean;
}

/** "All" stays in place while the reps scroll beside it. */
export const RepSelector: FC<RepSelectorProps> = ({
    set: { repBoundaries, excludedRepIndexes },
    disabled,
}) => {
    const { t } = useTranslation('setDetail');
    const { size } = useAppTheme();
    const isMotionReduced = useReducedMotion();
    const listRef = useRef<FlatList<RepSpan>>(null);
    const selectedRepIndex = usePlayback((state) => state.selectedRep?.repIndex ?? null);
    const trackWidth = useWindowDimensions().width - 2 * size.screenPadding;
    const segmentWidth = getSegmentWidth(trackWidth, repBoundaries.length + 1, size.touchTarget);

    useEffect(() => {
        if (selectedRepIndex === null) return;
        listRef.current?.scrollToIndex({
            index: selectedRepIndex - 1,
            viewPosition: 0.5,
            animated: !isMotionReduced,
        });
    }, [selectedRepIndex, isMotionReduced]);

    return (
        <View role="radiogroup" aria-label={t('repSelector.label')} style={styles.track}>
            <RepSegment rep={null} width={segmentWidth} isSelected={selectedRepIndex === null} />
            <FlatList
                ref={listRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                alwaysBounceHorizontal={false}
                windowSize={5}
                data={repBoundaries}
                keyExtractor={(rep) => String(rep.repIndex)}
                getItemLayout={(_, index) => ({
                    index,
                    length: segmentWidth,
                    offset: index * segmentWidth,
                })}
                renderItem={({ item: rep }) => (
                    <RepSegment
                        rep={rep}
                        width={segmentWidth}
                        isSelected={rep.repIndex === selectedRepIndex}
                        isExcluded={excludedRepIndexes.includes(rep.repIndex)}
                        disabled={disabled}
                    />
                )}
            />
        </View>
    );
};
