import { MAX_TAGS_PER_SET } from '@solemap/core';
import Plus from 'lucide-react-native/icons/plus';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChoiceChip } from '@/components/buttons/choice-chip';
import { useTags } from '@/queries/tags';

import { TagDialog } from './tag-dialog';

const styles = StyleSheet.create((theme) => ({
    chips: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: theme.space(1.5) },
}));

interface TagPickerProps {
    label: string;
    names: string[];
    disabled?: boolean;
    onChange: (names: string[]) => void;
}

/** The selected tags as chips, and a chip that opens the choice of all tags. */
export const TagPicker: FC<TagPickerProps> = ({ label, names, disabled, onChange }) => {
    const { t } = useTranslation('tags');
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

    return (
        <View role="group" aria-label={label} style={styles.chips}>
            {chipNames.map((name) => (
                <ChoiceChip
                    key={name}
                    label={name}
                    isSelected={names.includes(name)}
                    disabled={disabled}
                    onPress={() => toggleName(name)}
                />
            ))}
            <ChoiceChip
                icon={Plus}
                label={t('add')}
                aria-label={t('addLabel')}
                disabled={disabled}
                onPress={() => setIsDialogOpen(true)}
            />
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
