import type { Phase, RecordedExercise } from '@solemap/core';
import { useTranslation } from 'react-i18next';

/** Lifters call the ascent of a deadlift the pull. */
export const usePhaseLabels = (exercise: RecordedExercise): Record<Phase, string> => {
    const { t } = useTranslation(['setDetail', 'common']);
    return {
        descent: t('common:phase.descent'),
        ascent: exercise === 'deadlift' ? t('pull') : t('common:phase.ascent'),
    };
};
