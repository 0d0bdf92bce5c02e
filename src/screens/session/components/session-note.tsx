import { joinFacts, type TrainingSession } from '@solemap/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PressableCard } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { CoachNote } from '@/components/sessions/coach-note';
import { useCoachNoteDraft } from '@/stores/coach-note-drafts';

const styles = StyleSheet.create((theme) => ({
    card: { flexDirection: 'row' },
    texts: { flex: 1, gap: theme.space(1) },
}));

const SavedNote: FC<{ text: string; onEdit: () => void }> = ({ text, onEdit }) => {
    const { t } = useTranslation(['common', 'history']);
    return (
        <PressableCard
            aria-label={joinFacts(t('history:session.editNote'), text)}
            style={styles.card}
            onPress={onEdit}
        >
            <View style={styles.texts}>
                <Text variant="caption" tone="muted">
                    {t('summary.coachNote')}
                </Text>
                <Text>{text}</Text>
            </View>
            <Icon source={Pencil} size={18} tone="muted" />
        </PressableCard>
    );
};

/** A saved coach note as text, which a press replaces with the editor. */
export const SessionNote: FC<{ session: TrainingSession }> = ({ session: { id, coachNote } }) => {
    const draft = useCoachNoteDraft(id);
    const [isEditing, setIsEditing] = useState(false);
    // The editor stays mounted once shown, since an autosave clears the draft during typing.
    if (!isEditing && (draft || !coachNote)) setIsEditing(true);

    return coachNote && !isEditing ? (
        <SavedNote text={coachNote} onEdit={() => setIsEditing(true)} />
    ) : (
        <CoachNote sessionId={id} />
    );
};
