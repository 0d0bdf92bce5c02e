import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type FC, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { StyleSheet } from 'react-native-unistyles';

import { Heading } from '@/components/primitives/heading';
import { Icon } from '@/components/primitives/icon';

import { useOverlayRegistration } from './overlay-state';

/** In points. Less hidden content than this is only padding. */
const MIN_OVERFLOW = 16;

const styles = StyleSheet.create((theme) => ({
    dialog: {
        flexShrink: 1,
        margin: theme.space(4),
        overflow: 'hidden',
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
    content: { gap: theme.space(3), padding: theme.space(5) },
    edge: {
        alignItems: 'center',
        height: theme.space(4),
        borderTopWidth: 1,
        borderTopColor: theme.colors.line,
        pointerEvents: 'none',
    },
    arrow: {
        marginTop: -theme.space(3),
        paddingHorizontal: theme.space(3),
        paddingVertical: theme.space(0.5),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.raised,
    },
    actions: {
        gap: theme.space(1),
        paddingHorizontal: theme.space(5),
        paddingBottom: theme.space(3),
    },
}));

const OverflowArrow: FC = () => (
    <View testID="dialog-overflow" style={styles.arrow}>
        <Icon source={ChevronDown} />
    </View>
);

const ScrollEdge: FC<{ hasMore: boolean }> = ({ hasMore }) => (
    <View style={styles.edge}>{hasMore ? <OverflowArrow /> : null}</View>
);

/** Content that overflows ends at a line, with an arrow while more of it is below. */
const DialogContent: FC<PropsWithChildren> = ({ children }) => {
    const [viewportHeight, setViewportHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const [scrollOffset, setScrollOffset] = useState(0);
    const overflow = contentHeight - viewportHeight - MIN_OVERFLOW;

    return (
        <>
            <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                scrollEventThrottle={16}
                onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_, height) => setContentHeight(height)}
                onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
            >
                {children}
            </ScrollView>
            {overflow > 0 ? <ScrollEdge hasMore={scrollOffset < overflow} /> : null}
        </>
    );
};

export interface DialogProps extends PropsWithChildren {
    isOpen: boolean;
    /** A request is in flight that closing would not cancel, so the dialog cannot be dismissed. */
    isBusy?: boolean;
    title: string;
    /** The buttons and their error, which stay visible while the content scrolls. */
    actions: ReactNode;
    onClose: () => void;
}

/** Built on Paper's `Modal`, whose backdrop label can be translated, unlike its `Dialog`'s. */
export const Dialog: FC<DialogProps> = ({ isOpen, isBusy, title, actions, onClose, children }) => {
    const { t } = useTranslation();
    const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
    useOverlayRegistration(isOpen);

    return (
        <Portal>
            <Modal
                visible={isOpen}
                overlayAccessibilityLabel={t('action.close')}
                style={{ paddingBottom: keyboardHeight }}
                // On iOS, Paper's surface is two views, and `flexShrink` reaches only the outer.
                contentContainerStyle={{
                    flexShrink: 1,
                    maxHeight: '100%',
                    shadowColor: 'transparent',
                }}
                onDismiss={isBusy ? undefined : onClose}
            >
                <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
                    <DialogContent>
                        <Heading>{title}</Heading>
                        {children}
                    </DialogContent>
                    <View style={styles.actions}>{actions}</View>
                </View>
            </Modal>
        </Portal>
    );
};
