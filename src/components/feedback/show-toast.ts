import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

export const showToast = (
    message: string,
    kind: 'success' | 'info' | 'error' = 'success',
): void => {
    toast[kind](message);
    // The toast is a live region, which only Android announces.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
};
