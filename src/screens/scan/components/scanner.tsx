import { PermissionStatus } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { LoadingState } from '@/components/feedback/loading-state';
import { StateMessage } from '@/components/feedback/state-message';
import { getServices } from '@/services';

import { useCameraAccess } from '../hooks/use-camera-access';
import { Viewfinder } from './viewfinder';

/** The viewfinder, or what keeps the camera from starting. */
export const Scanner: FC<{ onScan: (payload: string) => void }> = ({ onScan }) => {
    const { t } = useTranslation(['scan', 'common']);
    const isFocused = useIsFocused();
    const { status, canPromptAgain, requestPermission } = useCameraAccess();
    const [hasCameraFailed, setHasCameraFailed] = useState(false);

    if (!status) return <LoadingState />;
    if (status === PermissionStatus.UNDETERMINED) {
        return (
            <StateMessage
                icon={Camera}
                title={t('prompt.title')}
                description={t('prompt.description')}
            >
                <Button label={t('prompt.action')} onPress={requestPermission} />
            </StateMessage>
        );
    }
    if (status === PermissionStatus.DENIED) {
        return (
            <StateMessage
                icon={CameraOff}
                title={t('denied.title')}
                description={t('denied.description')}
            >
                {canPromptAgain ? (
                    <Button label={t('denied.allow')} onPress={requestPermission} />
                ) : null}
                <Button
                    variant={canPromptAgain ? 'secondary' : 'primary'}
                    label={t('denied.action')}
                    onPress={() => void getServices().openSystemSettings()}
                />
            </StateMessage>
        );
    }
    if (hasCameraFailed) {
        return (
            <StateMessage
                icon={CameraOff}
                title={t('cameraError.title')}
                description={t('cameraError.description')}
            >
                <Button
                    label={t('common:action.retry')}
                    onPress={() => setHasCameraFailed(false)}
                />
            </StateMessage>
        );
    }
    // A camera under another screen would keep running and scanning.
    if (!isFocused) return null;
    return <Viewfinder onScan={onScan} onError={() => setHasCameraFailed(true)} />;
};
