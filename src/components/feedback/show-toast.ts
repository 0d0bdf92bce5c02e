import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

import { describeError } from '@/locale/describe-error';

export const showToast = (
    message: string,
    kind: 'success' | 'info' | 'error' = 'success',
): void => {
    toast[kind](message);
    // The toast is a live region, which only Android announces.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
};

/** For an action in a list or a menu, where an inline message could be out of view. */
export const showErrorToast = (error: Error): void => {
    const message = describeError(error);
    if (message) showToast(message, 'error');
};
