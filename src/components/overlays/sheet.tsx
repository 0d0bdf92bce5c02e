import BottomSheet, {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
    type ComponentProps,
    type FC,
    type PropsWithChildren,
    useEffect,
    useRef,
    useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Heading } from '@/components/primitives/heading';
import { useAppTheme } from '@/hooks/use-app-theme';

import { useOverlayRegistration } from './overlay-state';

const ANIMATION = { duration: 250 };

const styles = StyleSheet.create((theme) => ({
    content: (bottomInset: number) => ({
        gap: theme.space(3),
        padding: theme.space(5),
        paddingBottom: bottomInset + theme.space(5),
    }),
    header: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
    title: { flex: 1 },
}));

// The close button is the accessible way out, so the library's English labels are turned off.
const NO_ACCESSIBILITY = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

const SheetBackdrop: FC<ComponentProps<typeof BottomSheetBackdrop>> = (props) => (
    <BottomSheetBackdrop
        {...props}
        {...NO_ACCESSIBILITY}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
    />
);

const BusySheetBackdrop: FC<BottomSheetBackdropProps> = (props) => (
    <SheetBackdrop {...props} pressBehavior="none" />
);

interface SheetProps extends PropsWithChildren {
    isOpen: boolean;
    /** A request is in flight that closing would not cancel, so the sheet cannot be dismissed. */
    isBusy?: boolean;
    title: string;
    onClose: () => void;
}

/** A bottom sheet as high as its content, on the card color. Text input belongs in a `Dialog`. */
export const Sheet: FC<SheetProps> = ({ isOpen, isBusy = false, title, onClose, children }) => {
    const { t } = useTranslation();
    const theme = useAppTheme();
    const insets = useSafeAreaInsets();
    const sheetRef = useRef<BottomSheet>(null);
    useOverlayRegistration(isOpen);

    // The sheet stays mounted for the length of its closing animation.
    const [isMounted, setIsMounted] = useState(isOpen);
    if (isOpen && !isMounted) setIsMounted(true);

    // The library reports a close after its animation, through the callback of an earlier render.
    const isOpenRef = useRef(isOpen);
    const handleDismissal = (): void => {
        if (isOpenRef.current) onClose();
    };

    useEffect(() => {
        isOpenRef.current = isOpen;
        if (isOpen) {
            Keyboard.dismiss();
            sheetRef.current?.expand();
            return;
        }
        sheetRef.current?.close();
        const timer = setTimeout(() => setIsMounted(false), ANIMATION.duration);
        return () => clearTimeout(timer);
    }, [isOpen]);

    useEffect(() => {
        if (!isOpen || Platform.OS !== 'android') return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            if (!isBusy) onClose();
            return true;
        });
        return () => subscription.remove();
    }, [isOpen, isBusy, onClose]);

    if (!isMounted) return null;
    return (
        <Portal>
            <BottomSheet
                {...NO_ACCESSIBILITY}
                ref={sheetRef}
                enablePanDownToClose={!isBusy}
                animationConfigs={ANIMATION}
                topInset={insets.top + theme.space(4)}
                handleComponent={null}
                backgroundComponent={null}
                backdropComponent={isBusy ? BusySheetBackdrop : SheetBackdrop}
                style={{
                    overflow: 'hidden',
                    borderTopLeftRadius: theme.radius.card,
                    borderTopRightRadius: theme.radius.card,
                    backgroundColor: theme.colors.card,
                }}
                onClose={handleDismissal}
            >
                <BottomSheetScrollView>
                    <View
                        collapsable={false}
                        role="dialog"
                        aria-modal
                        aria-label={title}
                        style={styles.content(insets.bottom)}
                        onAccessibilityEscape={isBusy ? undefined : onClose}
                    >
                        <View style={styles.header}>
                            <Heading style={styles.title}>{title}</Heading>
                            <IconButton
                                icon={X}
                                variant="onCard"
                                label={t('action.close')}
                                disabled={isBusy}
                                onPress={onClose}
                            />
                        </View>
                        {children}
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </Portal>
    );
};
