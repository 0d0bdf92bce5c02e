import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';

interface CameraAccess {
    /** `undefined` until the system has reported it. */
    status: PermissionStatus | undefined;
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

    return { status, requestPermission };
};
