import { getTagKey, MAX_TAGS_PER_SET } from '@solemap/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { ChoiceChip } from '@/components/buttons/choice-chip';
import { IconButton } from '@/components/buttons/icon-button';
import { TextInput } from '@/components/forms/text-input';
import { FormDialog } from '@/components/overlays/form-dialog';
import { describeError } from '@/locale/describe-error';
import { useTags } from '@/queries/tags';

import { useTagNameSchema } from './use-tag-name-schema';

const styles = StyleSheet.create((theme) => ({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
}));

interface TagOptionsProps {
    names: string[];
    selectedNames: string[];
    onToggle: (name: string) => void;
}

const TagOptions: FC<TagOptionsProps> = ({ names, selectedNames, onToggle }) => (
    <View style={styles.chips}>
        {names.map((name) => (
            <ChoiceChip
                key={name}
                label={name}
                isSelected={selectedNames.includes(name)}
                onPress={() => onToggle(name)}
            />
        ))}
    </View>
);

interface TagDialogProps {
    title: string;
    initialNames: string[];
    /** The dialog closes once this has succeeded. It does not run without a change. */
    onSave: (names: string[]) => unknown;
    onClose: () => void;
}

/** Selects from the user's tags and adds new ones. */
export const TagDialog: FC<TagDialogProps> = ({ title, initialNames, onSave, onClose }) => {
    const { t } = useTranslation('tags');
    const nameSchema = useTagNameSchema();
    const savedNames = useTags().data?.map(({ name }) => name) ?? [];
    const [draftNames, setDraftNames] = useState<string[] | null>(null);
    const [typedNames, setTypedNames] = useState<string[]>([]);
    const [text, setText] = useState('');
    const [textError, setTextError] = useState<string>();
    const [isOverLimit, setIsOverLimit] = useState(false);
    const selectedNames = draftNames ?? initialNames;
    const optionNames = [...new Set([...savedNames, ...initialNames, ...typedNames])];

    const mutation = useMutation({
        mutationFn: async (names: string[]) => names !== initialNames && onSave(names),
    });

    /** Returns the new selection, or `null` if it has no room for `name`. */
    const selectName = (name: string): string[] | null => {
        const names = [...new Set([...selectedNames, name])];
        setIsOverLimit(names.length > MAX_TAGS_PER_SET);
        if (names.length > MAX_TAGS_PER_SET) return null;
        setDraftNames(names);
        return names;
    };

    const toggleName = (name: string): void => {
        if (mutation.isPending) return;
        if (!selectedNames.includes(name)) return void selectName(name);
        setIsOverLimit(false);
        setDraftNames(selectedNames.filter((selectedName) => selectedName !== name));
    };

    /** Returns the selection with the typed tag, or `null` after showing why it was refused. */
    const selectTypedName = (): string[] | null => {
        const key = getTagKey(text);
        if (!key) return selectedNames;
        const result = nameSchema.safeParse(text);
        setTextError(result.error?.issues[0].message);
        if (!result.success) return null;

        const name = optionNames.find((optionName) => getTagKey(optionName) === key) ?? result.data;
        const names = selectName(name);
        if (names) {
            setTypedNames([...typedNames, name]);
            setText('');
        }
        return names;
    };

    const saveNames = (onSaved?: () => void): void => {
        const names = !mutation.isPending && selectTypedName();
        if (!names) return;
        mutation.mutate(names, {
            onSuccess: () => {
                onClose();
                onSaved?.();
            },
        });
    };

    return (
        <FormDialog
            title={title}
            isSubmitting={mutation.isPending}
            errorMessage={
                isOverLimit
                    ? t('error.tooMany', { max: MAX_TAGS_PER_SET })
                    : describeError(mutation.error)
            }
            onSubmit={saveNames}
            onClose={onClose}
        >
            <TextInput
                label={t('picker.label')}
                hint={t('picker.hint')}
                value={text}
                errorMessage={textError}
                autoFocus={optionNames.length === 0}
                autoComplete="off"
                enterKeyHint="done"
                accessory={
                    <IconButton
                        icon={Plus}
                        label={t('picker.add')}
                        disabled={!text.trim()}
                        onPress={selectTypedName}
                    />
                }
                onChangeText={(nextText) => {
                    setText(nextText);
                    setTextError(undefined);
                }}
                onSubmitEditing={selectTypedName}
            />
            {optionNames.length > 0 ? (
                <TagOptions
                    names={optionNames}
                    selectedNames={selectedNames}
                    onToggle={toggleName}
                />
            ) : null}
            {savedNames.length > 0 ? (
                <Button
                    variant="plain"
                    label={t('picker.manage')}
                    onPress={() => saveNames(() => router.push('/tags'))}
                />
            ) : null}
        </FormDialog>
    );
};
