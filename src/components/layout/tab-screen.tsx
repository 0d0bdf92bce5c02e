import { useScrollToTop } from 'expo-router';
import { type FC, type PropsWithChildren, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { OfflineBanner } from '@/components/feedback/offline-banner';
import { Heading } from '@/components/primitives/heading';

import { Screen } from './screen';
import { ScrollContent } from './scroll-content';

const styles = StyleSheet.create((theme) => ({
    title: { marginTop: theme.space(3) },
}));

export const TabScreen: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => {
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    useScrollToTop(scrollRef);

    return (
        <Screen>
            <OfflineBanner />
            <ScrollContent ref={scrollRef} isRefreshable>
                <Heading level={1} variant="title" style={styles.title}>
                    {title}
                </Heading>
                {children}
            </ScrollContent>
        </Screen>
    );
};
