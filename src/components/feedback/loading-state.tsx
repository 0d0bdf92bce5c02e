import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAppTheme } from '@/hooks/use-app-theme';

const styles = StyleSheet.create((theme) => ({
    container: { flexGrow: 1, justifyContent: 'center', padding: theme.space(8) },
}));

export const LoadingState: FC = () => {
    const { t } = useTranslation();
    const theme = useAppTheme();
    return (
        <View style={styles.container}>
            <ActivityIndicator
                accessible
                accessibilityLabel={t('state.loading')}
                color={theme.colors.mutedText}
            />
        </View>
    );
};
