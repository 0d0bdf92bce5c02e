import { Linking } from 'react-native';

import { showErrorToast } from '@/components/feedback/show-toast';
import { getServices } from '@/services';

export const openPrivacyPolicy = (): void =>
    void Linking.openURL(getServices().privacyPolicyUrl).catch(showErrorToast);
