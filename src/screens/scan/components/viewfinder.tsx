import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type FC, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Text } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const ABSOLUTE_FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
const CORNERS_PATH =
    'M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78';

const styles = StyleSheet.create((theme) => ({
    frame: {
        flexGrow: 1,
        minHeight: theme.space(64),
        overflow: 'hidden',
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
    target: { position: 'absolute', top: '18%', right: '16%', bottom: '18%', left: '16%' },
    torch: { position: 'absolute', bottom: theme.space(4), alignSelf: 'center' },
}));

interface ViewfinderProps {
    /** Called once per mount, although the camera reports a code many times a second. */
    onScan: (payload: string) => void;
    onError: () => void;
}

export const Viewfinder: FC<ViewfinderProps> = ({ onScan, onError }) => {
    const { t } = useTranslation('scan');
    const { colors } = useAppTheme();
    const [isTorchOn, setIsTorchOn] = useState(false);
    const hasScannedRef = useRef(false);

    const handleBarcode = ({ data }: BarcodeScanningResult): void => {
        if (hasScannedRef.current) return;
        hasScannedRef.current = true;
        onScan(data);
    };

    return (
        <>
            <View style={styles.frame}>
                <View
                    accessible
                    role="img"
                    aria-label={t('viewfinder.label')}
                    style={ABSOLUTE_FILL}
                >
                    <CameraView
                        testID="camera"
                        facing="back"
                        enableTorch={isTorchOn}
                        barcodeScannerSettings={SCANNER_SETTINGS}
                        style={ABSOLUTE_FILL}
                        onBarcodeScanned={handleBarcode}
                        onMountError={onError}
                    />
                </View>
                <View aria-hidden style={styles.target}>
                    <Svg
                        width="100%"
                        height="100%"
                        viewBox="0 0 100 100"
                        fill="none"
                        strokeLinecap="round"
                    >
                        <Path d={CORNERS_PATH} stroke={colors.backdrop} strokeWidth={3.5} />
                        <Path d={CORNERS_PATH} stroke={colors.accent} strokeWidth={2} />
                    </Svg>
                </View>
                <View style={styles.torch}>
                    <IconButton
                        icon={isTorchOn ? FlashlightOff : Flashlight}
                        variant={isTorchOn ? 'primary' : 'default'}
                        label={t(isTorchOn ? 'torch.turnOff' : 'torch.turnOn')}
                        onPress={() => setIsTorchOn(!isTorchOn)}
                    />
                </View>
            </View>
            <Text isCentered variant="strong">
                {t('viewfinder.hint')}
            </Text>
        </>
    );
};
