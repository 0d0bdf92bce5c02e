import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useFormat } from '@/hooks/use-format';
import { requestLoad } from '@/queries/pairing-load';

export const useChangeLoad = (pairingId: string): ((loadKg: number) => void) => {
    const { t } = useTranslation('live');
    const { formatMass } = useFormat();
    const navigation = useNavigation();

    // Live shows the failure inline, so the toast is for a user who has left it.
    const reportFailure = (loadKg: number): void => {
        void notificationAsync(NotificationFeedbackType.Error);
        if (!navigation.isFocused()) toast.error(t('load.failed', { load: formatMass(loadKg) }));
    };

    return (loadKg) => requestLoad({ pairingId, loadKg }, reportFailure);
};
