import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useIsForeground } from '@/hooks/use-is-foreground';

interface CameraAccess {
    /** `undefined` until the system has reported it. */
    status: PermissionStatus | undefined;
    /** Android reports a dismissed prompt and a lapsed one-time grant as denied, yet asks again. */
    canPromptAgain: boolean;
    requestPermission: () => unknown;
}

/** Prompts on the first visit, and reads the permission again on return from the settings. */
export const useCameraAccess = (): CameraAccess => {
    const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });
    const isForeground = useIsForeground();
    const status = permission?.status;

    useEffect(() => {
        if (isForeground) void readPermission();
    }, [isForeground, readPermission]);

    useEffect(() => {
        if (status === PermissionStatus.UNDETERMINED) void requestPermission();
    }, [status, requestPermission]);

    const canPromptAgain = Platform.OS === 'android' && permission?.canAskAgain === true;
    return { status, canPromptAgain, requestPermission };
};
