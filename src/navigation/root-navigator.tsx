import { Stack } from 'expo-router';
import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsOverlayOpen } from '@/components/overlays/overlay-state';
import { useAuthStore } from '@/stores/auth';

import { useStackOptions } from './use-stack-options';

const styles = StyleSheet.create({
    screens: { flex: 1 },
});

export const RootNavigator: FC = () => {
    const isSignedIn = useAuthStore((state) => state.userId !== null);
    const isOverlayOpen = useIsOverlayOpen();
    const screenOptions = useStackOptions('fade');

    return (
        <View collapsable={false} aria-hidden={isOverlayOpen} style={styles.screens}>
            <Stack screenOptions={screenOptions}>
                <Stack.Protected guard={isSignedIn}>
                    <Stack.Screen name="(app)" />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                    <Stack.Screen name="(auth)" />
                </Stack.Protected>
            </Stack>
        </View>
    );
};
