import type { FC, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { StyleSheet } from 'react-native-unistyles';

import { Heading } from '@/components/primitives/heading';

import { useOverlayRegistration } from './overlay-state';

const styles = StyleSheet.create((theme) => ({
    dialog: {
        flexShrink: 1,
        margin: theme.space(4),
        overflow: 'hidden',
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
    content: { gap: theme.space(3), padding: theme.space(5) },
    actions: {
        gap: theme.space(1),
        paddingHorizontal: theme.space(5),
        paddingBottom: theme.space(3),
    },
}));

export interface DialogProps extends PropsWithChildren {
    isOpen: boolean;
    title: string;
    /** The buttons, which stay visible while the content scrolls. */
    actions: ReactNode;
    onClose: () => void;
}

/** Built on Paper's `Modal`, whose backdrop label can be translated, unlike its `Dialog`'s. */
export const Dialog: FC<DialogProps> = ({ isOpen, title, actions, onClose, children }) => {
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
                onDismiss={onClose}
            >
                <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        <Heading>{title}</Heading>
                        {children}
                    </ScrollView>
                    <View style={styles.actions}>{actions}</View>
                </View>
            </Modal>
        </Portal>
    );
};
