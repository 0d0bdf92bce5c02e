import {
    type Exercise,
    getSessionStart,
    joinFacts,
    type Pairing,
    type TrainingSession,
} from '@solemap/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PressableCard } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { CoachNote } from '@/components/sessions/coach-note';
import { useFormat } from '@/hooks/use-format';
import { useEarlierSessions } from '@/queries/earlier-sessions';
import { useCoachNoteDraft } from '@/stores/coach-note-drafts';

const styles = StyleSheet.create((theme) => ({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: theme.space(3.5) },
    texts: { flex: 1 },
}));

interface NoteDisclosureProps {
    title: string;
    text: string | null;
    isExpanded: boolean;
    onChange: (isExpanded: boolean) => void;
}

const NoteDisclosure: FC<NoteDisclosureProps> = ({ title, text, isExpanded, onChange }) => (
    <PressableCard
        aria-label={joinFacts(title, text)}
        aria-expanded={isExpanded}
        style={styles.card}
        onPress={() => onChange(!isExpanded)}
    >
        <View style={styles.texts}>
            <Text variant="label" tone="muted">
                {title}
            </Text>
            {text ? <Text numberOfLines={isExpanded ? undefined : 1}>{text}</Text> : null}
        </View>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} tone="muted" />
    </PressableCard>
);

/** The note of a PT session as one line, which expands to its editor. */
export const SessionCoachNote: FC<{ session: TrainingSession }> = ({ session }) => {
    const { t } = useTranslation(['live', 'coachNote']);
    const draft = useCoachNoteDraft(session.id);
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <>
            <NoteDisclosure
                title={joinFacts(
                    t('coachNote.title'),
                    draft && !isExpanded && t('coachNote:draft'),
                )}
                text={isExpanded ? null : (draft?.text ?? session.coachNote)}
                isExpanded={isExpanded}
                onChange={setIsExpanded}
            />
            {isExpanded ? <CoachNote sessionId={session.id} /> : null}
        </>
    );
};

interface LastCoachNoteProps {
    pairing: Pairing;
    exercise: Exercise;
    sessions: TrainingSession[];
    /** Applies until the user expands or collapses the note. */
    isExpandedByDefault: boolean;
}

/** The newest note of an earlier session with `exercise`, in any mode of this one. */
export const LastCoachNote: FC<LastCoachNoteProps> = ({
    pairing: { startedAt },
    exercise,
    sessions,
    isExpandedByDefault,
}) => {
    const { t } = useTranslation('live');
    const { formatRelativeDay } = useFormat();
    const [isExpanded, setIsExpanded] = useState<boolean | null>(null);
    const session = useEarlierSessions({ exercise, startedAt, sessions }).find(
        ({ coachNote }) => coachNote,
    );

    if (!session) return null;
    return (
        <NoteDisclosure
            title={joinFacts(t('coachNote.last'), formatRelativeDay(getSessionStart(session)))}
            text={session.coachNote}
            isExpanded={isExpanded ?? isExpandedByDefault}
            onChange={setIsExpanded}
        />
    );
};
