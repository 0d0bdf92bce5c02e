import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChoiceChip } from './choice-chip';

const styles = StyleSheet.create((theme) => ({
    scrollView: { flexGrow: 0, marginHorizontal: -theme.size.screenPadding },
    row: (isScrollable: boolean) => ({
        flexDirection: 'row',
        flexWrap: isScrollable ? 'nowrap' : 'wrap',
        gap: theme.space(2),
        paddingHorizontal: isScrollable ? theme.size.screenPadding : 0,
    }),
}));

interface RadioChipsProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    /** Keeps any number of options on one line, which scrolls from edge to edge of the screen. */
    isScrollable?: boolean;
    onChange: (value: Value) => void;
}

export const RadioChips = <Value extends string | null>({
    label,
    options,
    value,
    isScrollable = false,
    onChange,
}: RadioChipsProps<Value>): ReactNode => {
    const row = (
        <View role="radiogroup" aria-label={label} style={styles.row(isScrollable)}>
            {options.map((option) => (
                <ChoiceChip
                    key={option.value ?? ''}
                    role="radio"
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
    if (!isScrollable) return row;

    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
            {row}
        </ScrollView>
    );
};
