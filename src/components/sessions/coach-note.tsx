import { countCodePoints, MAX_COACH_NOTE_LENGTH } from '@solemap/core';
import { type FC, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { showToast } from '@/components/feedback/show-toast';
import { TextInput } from '@/components/forms/text-input';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';
import { useSaveCoachNote, useSession } from '@/queries/sessions';
import {
    removeCoachNoteDraft,
    useCoachNoteDraft,
    writeCoachNoteDraft,
} from '@/stores/coach-note-drafts';

/** The field grows with its text: by itself on a phone, and through `fieldSizing` in a browser. */
const INPUT_STYLE = { minHeight: 96, paddingTop: 14, paddingBottom: 14, fieldSizing: 'content' };

const styles = StyleSheet.create((theme) => ({
    footer: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
    status: { flex: 1, paddingLeft: theme.space(1) },
}));

interface CoachNoteProps {
    sessionId: string;
}

const CoachNoteEditor: FC<CoachNoteProps & { savedText: string }> = ({ sessionId, savedText }) => {
    const { t } = useTranslation(['coachNote', 'common']);
    const { formatNumber } = useFormat();
    const isOnline = useIsOnline();
    const inputRef = useRef<NativeTextInput>(null);
    const mutation = useSaveCoachNote(sessionId);

    const text = useCoachNoteDraft(sessionId) ?? savedText;
    const hasChanges = text !== savedText;
    const length = countCodePoints(text);
    const isTooLong = length > MAX_COACH_NOTE_LENGTH;
    const lengths = { length: formatNumber(length), max: formatNumber(MAX_COACH_NOTE_LENGTH) };

    // A save whose response was lost has succeeded once the server's text equals the typed one.
    const isSavedDespiteError = mutation.isError && text.trim() === savedText;
    const { reset: resetMutation } = mutation;
    useEffect(() => {
        if (!isSavedDespiteError) return;
        removeCoachNoteDraft(sessionId);
        resetMutation();
    }, [isSavedDespiteError, resetMutation, sessionId]);

    const handleChangeText = (nextText: string): void => {
        if (mutation.isError) mutation.reset();
        if (nextText === savedText && !mutation.isPending) removeCoachNoteDraft(sessionId);
        else writeCoachNoteDraft(sessionId, nextText);
    };

    const handleSave = (): void => {
        if (isTooLong) return inputRef.current?.focus();
        inputRef.current?.blur();
        mutation.mutate(text, {
            onSuccess: ({ coachNote }) => showToast(t(coachNote ? 'saved' : 'removed')),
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
                errorMessage={isTooLong ? t('tooLong', lengths) : describeError(mutation.error)}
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
                    {hasChanges ? <Text variant="caption">{t('draft')}</Text> : null}
                </View>
                <Button
                    label={t('common:action.save')}
                    isLoading={mutation.isPending}
                    disabled={!isOnline || !hasChanges}
                    onPress={handleSave}
                />
            </View>
        </Card>
    );
};

/** The editable note of a PT session. It renders nothing for a session in another mode. */
export const CoachNote: FC<CoachNoteProps> = ({ sessionId }) => {
    const { data: session } = useSession(sessionId);
    if (session?.mode !== 'pt') return null;
    return (
        <CoachNoteEditor
            key={sessionId}
            sessionId={sessionId}
            savedText={session.coachNote ?? ''}
        />
    );
};
