import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/feedback/show-toast';
import { useFormat } from '@/hooks/use-format';
import { requestLoad } from '@/queries/pairing-load';

export const useChangeLoad = (pairingId: string): ((loadKg: number) => void) => {
    const { t } = useTranslation('live');
    const { formatMass } = useFormat();
    const navigation = useNavigation();

    // Live shows the failure inline, so the toast is for a user who has left it.
    const reportFailure = (loadKg: number): void => {
        void notificationAsync(NotificationFeedbackType.Error);
        if (!navigation.isFocused()) {
            showToast(t('load.failed', { load: formatMass(loadKg) }), 'error');
        }
    };

    return (loadKg) => requestLoad({ pairingId, loadKg }, reportFailure);
};
