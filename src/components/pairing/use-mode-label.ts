import { joinFacts, type Pairing } from '@solemap/core';
import { useTranslation } from 'react-i18next';

/** "Squat" or "PT · Deadlift", and empty while no mode is chosen. */
export const useModeLabel = (pairing: Pairing | null): string => {
    const { t } = useTranslation();
    const { mode, exercise } = pairing ?? {};
    return joinFacts(mode === 'pt' && t('mode.pt'), exercise && t(`mode.${exercise}`));
};
