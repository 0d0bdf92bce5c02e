import { isPairingOpen, type Pairing, PAIRING_TIMEOUT_MINUTES } from '@solemap/core';
import { useTranslation } from 'react-i18next';

/** Why `pairing` ended, or `undefined` if it is open or absent. */
export const useEndReasonText = (pairing: Pairing | null | undefined): string | undefined => {
    const { t } = useTranslation(['live', 'common']);
    if (!pairing || isPairingOpen(pairing)) return undefined;

    const { endReason, kioskName } = pairing;
    if (!endReason) return t('common:error.pairing_ended');
    return t(`endReason.${endReason}`, { kioskName, minuteCount: PAIRING_TIMEOUT_MINUTES });
};
