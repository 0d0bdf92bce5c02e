import { type SessionSet, toPercentage } from '@solemap/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { usePreferenceStore } from '@/stores/preferences';

import { useSpeech } from './use-speech';

/** From a set's start. An older set was uploaded late, or lifted while the app was closed. */
const MAX_AGE_MS = { base: 60_000, perRep: 10_000 };

/** Returns a function that speaks a recent set's result, if chosen, and reports whether it did. */
export const useSpokenResult = (): ((set: SessionSet) => boolean) => {
    const { t } = useTranslation('liveSet');
    const { formatSetHeadline } = useFormat();
    const speakText = useSpeech();

    return (set) => {
        const ageMs = Date.now() - Date.parse(set.recordedAt);
        if (ageMs > MAX_AGE_MS.base + set.reps * MAX_AGE_MS.perRep) return false;
        if (!usePreferenceStore.getState().isResultSpoken) return false;

        // Words and whole numbers only: an engine reads "55 / 45" as a fraction or a date.
        const reps = t('speech.reps', { count: set.reps });
        const headline = formatSetHeadline(set);
        if (set.leftShare === null || set.hasSensorFault) {
            speakText(t('speech.resultWithoutBalance', { reps, headline }));
        } else {
            const left = toPercentage(set.leftShare);
            speakText(t('speech.result', { reps, headline, left, right: 100 - left }));
        }
        return true;
    };
};
