import { useScrollToTop } from 'expo-router';
import { type FC, type PropsWithChildren, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { OfflineBanner } from '@/components/feedback/offline-banner';
import { Heading } from '@/components/primitives/heading';

import { Screen } from './screen';
import { ScrollContent } from './scroll-content';

const styles = StyleSheet.create((theme) => ({
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: theme.size.touchTarget,
        marginTop: theme.space(3),
    },
    footer: {
        gap: theme.space(2),
        paddingVertical: theme.space(2),
        paddingHorizontal: theme.size.screenPadding,
    },
}));

const TabFooter: FC<PropsWithChildren> = ({ children }) => (
    <View style={styles.footer}>{children}</View>
);

interface TabScreenProps extends PropsWithChildren {
    title: string;
    /** A control beside the title. */
    trailing?: ReactNode;
    /** Stays between the scrolling content and the tab bar. */
    footer?: ReactNode;
}

export const TabScreen: FC<TabScreenProps> = ({ title, trailing, footer, children }) => {
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    useScrollToTop(scrollRef);

    return (
        <Screen>
            <OfflineBanner />
            <ScrollContent ref={scrollRef} isRefreshable>
                <View style={styles.titleRow}>
                    <Heading level={1} variant="title">
                        {title}
                    </Heading>
                    {trailing}
                </View>
                {children}
            </ScrollContent>
            {footer ? <TabFooter>{footer}</TabFooter> : null}
        </Screen>
    );
};
