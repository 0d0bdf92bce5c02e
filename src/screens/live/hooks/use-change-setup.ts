import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/feedback/show-toast';
import { useFormat } from '@/hooks/use-format';
import { requestSetup } from '@/queries/pairing-setup';
import type { SetSetup } from '@/stores/pairing';

/** Says which of `changes` the server did not store. */
export const useDescribeFailure = (): ((changes: Partial<SetSetup>) => string) => {
    const { t } = useTranslation('live');
    const { formatMass } = useFormat();

    return ({ loadKg, isWarmup, tags }) =>
        [
            loadKg === undefined
                ? isWarmup !== undefined && t('load.markFailed')
                : t('load.failed', { load: formatMass(loadKg) }),
            tags && t('tags.failed'),
        ]
            .filter(Boolean)
            .join(' ');
};

/** A `loadKg` without `isWarmup` clears the warm-up mark. */
export const useChangeSetup = (pairingId: string): ((changes: Partial<SetSetup>) => void) => {
    const describeFailure = useDescribeFailure();
    const navigation = useNavigation();

    // Live shows the failure inline, so the toast is for a user who has left it.
    const reportFailure = (changes: Partial<SetSetup>): void => {
        void notificationAsync(NotificationFeedbackType.Error);
        if (!navigation.isFocused()) showToast(describeFailure(changes), 'error');
    };

    return (changes) => {
        void selectionAsync();
        const defaults = changes.loadKg === undefined ? {} : { isWarmup: false };
        requestSetup({ pairingId, changes: { ...defaults, ...changes } }, reportFailure);
    };
};
