import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/primitives/chip';
import { Text } from '@/components/primitives/text';

import { Section } from './section';

const styles = StyleSheet.create((theme) => ({
    content: { gap: theme.space(3), paddingVertical: theme.space(2) },
}));

export const AboutSection: FC = () => {
    const { t } = useTranslation(['settings', 'common']);
    return (
        <Section title={t('about.title')}>
            <View style={styles.content}>
                <Text tone="muted">{t('common:disclaimer')}</Text>
                <Chip
                    label={
                        // Only an installed app has a version.
                        nativeApplicationVersion
                            ? t('about.version', {
                                  version: nativeApplicationVersion,
                                  build: nativeBuildVersion,
                              })
                            : t('about.previewVersion')
                    }
                />
            </View>
        </Section>
    );
};
