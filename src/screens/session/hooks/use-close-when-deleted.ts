import type { TrainingSession } from '@solemap/core';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { showToast } from '@/components/feedback/show-toast';
import { navigateBack } from '@/navigation/navigate-back';
import { applySetsDeletion } from '@/queries/record-cache';

/**
 * Closes the page once `session` has no sets: it was deleted here, with its last set on a screen
 * above, or on another phone, which `error` reports.
 */
export const useCloseWhenDeleted = (
    session: TrainingSession | undefined,
    error: Error | null,
): void => {
    const { t } = useTranslation('history');
    const isFocused = useIsFocused();
    const isDeleted = session?.sets.length === 0;

    useEffect(() => {
        if (!session?.sets.length || !hasErrorCode(error, 'not_found')) return;
        showToast(t('deletion.alreadyDone'), 'info');
        applySetsDeletion(session.id, session.sets);
    }, [session, error, t]);

    useEffect(() => {
        if (isDeleted && isFocused) navigateBack();
    }, [isDeleted, isFocused]);
};
