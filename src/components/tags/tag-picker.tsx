import { MAX_TAGS_PER_SET } from '@solemap/core';
import Plus from 'lucide-react-native/icons/plus';
import TagPlus from 'lucide-react-native/icons/tag-plus';
import { type FC, type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChoiceChip } from '@/components/buttons/choice-chip';
import { IconButton } from '@/components/buttons/icon-button';
import { useTags } from '@/queries/tags';

import { TagDialog } from './tag-dialog';

/** At a font scale of 1. A narrower window has no room for a tag and the labeled button in a row. */
const MIN_LABELED_WIDTH = 360;

const styles = StyleSheet.create((theme) => ({
    picker: (isSingleRow: boolean) => ({
        flexDirection: 'row',
        flexWrap: isSingleRow ? 'nowrap' : 'wrap',
        flexShrink: 1,
        alignItems: 'center',
        gap: theme.space(1.5),
    }),
    scrollView: { flexGrow: 0, borderRadius: theme.radius.tile },
    row: { flexDirection: 'row', gap: theme.space(1.5) },
}));

const ScrollingRow: FC<PropsWithChildren> = ({ children }) => (
    <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
    >
        <View style={styles.row}>{children}</View>
    </ScrollView>
);

interface TagPickerProps {
    label: string;
    names: string[];
    disabled?: boolean;
    /** The chips scroll sideways, so that their number does not move the content below. */
    isSingleRow?: boolean;
    onChange: (names: string[]) => void;
}

/** The selected tags as chips, and a chip that opens the choice of all tags. */
export const TagPicker: FC<TagPickerProps> = ({
    label,
    names,
    disabled,
    isSingleRow = false,
    onChange,
}) => {
    const { t } = useTranslation('tags');
    const { width, fontScale } = useWindowDimensions();
    const { data: tags = [] } = useTags();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    // A chip that is turned off keeps its position, so that one tap turns it on again.
    const [pinnedNames, setPinnedNames] = useState<string[]>([]);
    const isAvailable = (name: string): boolean =>
        names.includes(name) ||
        (names.length < MAX_TAGS_PER_SET && tags.some((tag) => tag.name === name));
    const chipNames = [...new Set([...pinnedNames.filter(isAvailable), ...names])];

    const toggleName = (toggledName: string): void => {
        setPinnedNames(chipNames);
        onChange(chipNames.filter((name) => names.includes(name) !== (name === toggledName)));
    };

    const chips = chipNames.map((name) => (
        <ChoiceChip
            key={name}
            label={name}
            isSelected={names.includes(name)}
            disabled={disabled}
            onPress={() => toggleName(name)}
        />
    ));
    const isIconOnly = isSingleRow && (chips.length > 1 || width < MIN_LABELED_WIDTH * fontScale);
    const buttonProps = { disabled, onPress: () => setIsDialogOpen(true) };

    return (
        <View role="group" aria-label={label} style={styles.picker(isSingleRow)}>
            {isSingleRow && chips.length > 0 ? <ScrollingRow>{chips}</ScrollingRow> : chips}
            {isIconOnly ? (
                <IconButton {...buttonProps} icon={TagPlus} label={t('addLabel')} />
            ) : (
                <ChoiceChip
                    {...buttonProps}
                    icon={Plus}
                    label={t('add')}
                    aria-label={t('addLabel')}
                />
            )}
            {isDialogOpen ? (
                <TagDialog
                    title={label}
                    initialNames={names}
                    onSave={onChange}
                    onClose={() => setIsDialogOpen(false)}
                />
            ) : null}
        </View>
    );
};
