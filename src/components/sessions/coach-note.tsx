import { countCodePoints, MAX_COACH_NOTE_LENGTH } from '@solemap/core';
import { type FC, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { showToast } from '@/components/feedback/show-toast';
import { TextInput } from '@/components/forms/text-input';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';
import { useSaveCoachNote } from '@/queries/coach-notes';
import { useSession } from '@/queries/sessions';
import {
    type CoachNoteDraft,
    hasDraftConflict,
    removeCoachNoteDraft,
    useCoachNoteDraft,
    writeCoachNoteDraft,
} from '@/stores/coach-note-drafts';

/** The field grows with its text: by itself on a phone, and through `fieldSizing` in a browser. */
const INPUT_STYLE = { minHeight: 96, paddingTop: 14, paddingBottom: 14, fieldSizing: 'content' };

const styles = StyleSheet.create((theme) => ({
    footer: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
    status: { flex: 1, paddingLeft: theme.space(1) },
    savedNote: {
        gap: theme.space(1),
        padding: theme.space(4),
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.background,
    },
}));

interface CoachNoteProps {
    sessionId: string;
}

interface ConflictChoiceProps extends CoachNoteProps {
    text: string;
    savedText: string;
}

const ConflictChoice: FC<ConflictChoiceProps> = ({ sessionId, text, savedText }) => {
    const { t } = useTranslation('coachNote');
    useAnnouncement(t('conflict.title'));
    const replaceSavedText = (nextText: string): void =>
        writeCoachNoteDraft(sessionId, { text: nextText, baseTexts: [savedText] });

    return (
        <>
            <View accessible style={styles.savedNote}>
                <Text variant="label">{t('conflict.title')}</Text>
                <Text>{savedText}</Text>
            </View>
            <Button
                label={t('conflict.keepBoth')}
                onPress={() => replaceSavedText(`${savedText}\n${text}`)}
            />
            <ButtonRow
                buttons={[
                    {
                        variant: 'secondary',
                        label: t('conflict.keepDraft'),
                        onPress: () => replaceSavedText(text),
                    },
                    {
                        variant: 'secondary',
                        label: t('conflict.keepSaved'),
                        onPress: () => removeCoachNoteDraft(sessionId),
                    },
                ]}
            />
        </>
    );
};

interface CoachNoteEditorProps extends CoachNoteProps {
    savedText: string;
    draft: CoachNoteDraft | null;
}

const CoachNoteEditor: FC<CoachNoteEditorProps> = ({ sessionId, savedText, draft }) => {
    const { t } = useTranslation(['coachNote', 'common']);
    const { formatNumber } = useFormat();
    const isOnline = useIsOnline();
    const inputRef = useRef<NativeTextInput>(null);
    const mutation = useSaveCoachNote();

    // An autosave trims the note, and must not remove the space that was just typed after a word.
    const [typedText, setTypedText] = useState<string | null>(null);
    const isAutosaved = typedText?.trim() === savedText;
    const text = draft?.text ?? (isAutosaved ? typedText : savedText);
    const hasChanges = text.trim() !== savedText.trim();
    const hasConflict = draft !== null && hasDraftConflict(draft, savedText);
    const saveError = hasChanges ? mutation.error : null;
    const length = countCodePoints(text);
    const isTooLong = length > MAX_COACH_NOTE_LENGTH;
    const lengths = { length: formatNumber(length), max: formatNumber(MAX_COACH_NOTE_LENGTH) };

    const handleChangeText = (nextText: string): void => {
        if (mutation.isError) mutation.reset();
        setTypedText(nextText);
        const baseTexts = draft?.baseTexts ?? [savedText];
        const isUnchanged = [savedText, ...baseTexts].every((base) => base === nextText.trim());
        if (isUnchanged) removeCoachNoteDraft(sessionId);
        else writeCoachNoteDraft(sessionId, { text: nextText, baseTexts });
    };

    const handleSave = (): void => {
        if (isTooLong) return inputRef.current?.focus();
        inputRef.current?.blur();
        setTypedText(null);
        mutation.mutate(sessionId, {
            onSuccess: (result) =>
                result !== 'conflict' && showToast(t(result === 'saved' ? 'saved' : 'removed')),
        });
    };

    return (
        <Card>
            <TextInput
                ref={inputRef}
                multiline
                label={t('label')}
                placeholder={t('placeholder')}
                value={text}
                hint={isOnline ? undefined : t('offline')}
                errorMessage={isTooLong ? t('tooLong', lengths) : describeError(saveError)}
                contentStyle={INPUT_STYLE}
                onChangeText={handleChangeText}
            />
            <View style={styles.footer}>
                <View style={styles.status}>
                    <View accessible role="group" aria-label={t('counterLabel', lengths)}>
                        <Text isTabular variant="caption" tone={isTooLong ? 'danger' : 'muted'}>
                            {t('counter', lengths)}
                        </Text>
                    </View>
                    {hasChanges || isAutosaved ? (
                        <Text variant="caption">{t(hasChanges ? 'draft' : 'autosaved')}</Text>
                    ) : null}
                </View>
                <Button
                    label={t('common:action.save')}
                    isLoading={mutation.isPending}
                    disabled={!isOnline || hasConflict || !(hasChanges || isAutosaved)}
                    onPress={handleSave}
                />
            </View>
            {hasConflict ? (
                <ConflictChoice sessionId={sessionId} text={text} savedText={savedText} />
            ) : null}
        </Card>
    );
};

/** The editable note of a PT session. It renders nothing for a session in another mode. */
export const CoachNote: FC<CoachNoteProps> = ({ sessionId }) => {
    const { data: session } = useSession(sessionId);
    // Read in the same render as the session, so that a saved draft never reveals the old note.
    const draft = useCoachNoteDraft(sessionId);
    if (session?.mode !== 'pt') return null;
    return (
        <CoachNoteEditor
            key={sessionId}
            sessionId={sessionId}
            savedText={session.coachNote ?? ''}
            draft={draft}
        />
    );
};
