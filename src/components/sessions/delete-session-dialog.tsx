import {
    getSessionStart,
    groupItemsByDay,
    joinFacts,
    sumTotals,
    type TrainingSession,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/feedback/show-toast';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useDeleteSession } from '@/queries/sessions';
import { useCoachNoteDraft } from '@/stores/coach-note-drafts';

interface DeleteSessionDialogProps {
    /** The whole session, not the part that one day of History lists. */
    session: TrainingSession;
    isOpen: boolean;
    onClose: () => void;
}

export const DeleteSessionDialog: FC<DeleteSessionDialogProps> = ({ session, isOpen, onClose }) => {
    const { t } = useTranslation(['history', 'common']);
    const { timeZone, formatDayAndTime, formatSessionTitle, formatVolumeOrReps } = useFormat();
    const noteDraft = useCoachNoteDraft(session.id);
    const mutation = useDeleteSession(() => {
        showToast(t('deletion.done'));
        onClose();
    });

    const totals = sumTotals(session.sets);
    const amount = formatVolumeOrReps(totals);

    return (
        <ConfirmDialog
            isDestructive
            isOpen={isOpen}
            title={t('deletion.title')}
            confirmLabel={t('common:action.delete')}
            mutation={mutation}
            onConfirm={() => mutation.mutate(session)}
            onClose={onClose}
        >
            <Text variant="strong">
                {joinFacts(formatSessionTitle(session), formatDayAndTime(getSessionStart(session)))}
            </Text>
            <Text tone="muted">{t('deletion.message', { count: totals.setCount, amount })}</Text>
            {groupItemsByDay(session.sets, timeZone).size > 1 ? (
                <Text tone="muted">{t('deletion.otherDay')}</Text>
            ) : null}
            {session.coachNote || noteDraft ? (
                <Text tone="muted">{t('deletion.coachNote')}</Text>
            ) : null}
        </ConfirmDialog>
    );
};
