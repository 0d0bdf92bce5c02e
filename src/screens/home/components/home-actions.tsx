import { router } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ButtonRow } from '@/components/buttons/button-row';
import { ScanButton } from '@/components/pairing/scan-button';

const LINKED_TABS = ['history', 'reports'] as const;

const styles = StyleSheet.create((theme) => ({
    actions: { gap: theme.space(2) },
}));

export const HomeActions: FC = () => {
    const { t } = useTranslation();
    return (
        <View style={styles.actions}>
            <ScanButton />
            <ButtonRow
                buttons={LINKED_TABS.map((tab) => ({
                    variant: 'secondary',
                    label: t(`tab.${tab}`),
                    onPress: () => router.navigate(`/${tab}`),
                }))}
            />
        </View>
    );
};
