import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Shield from 'lucide-react-native/icons/shield';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { openPrivacyPolicy } from '@/components/account/open-privacy-policy';
import { Chip } from '@/components/primitives/chip';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';

import { ActionRow } from './action-row';
import { Section } from './section';

const styles = StyleSheet.create((theme) => ({
    content: { gap: theme.space(3), paddingVertical: theme.space(2) },
}));

export const AboutSection: FC = () => {
    const { t } = useTranslation(['settings', 'auth', 'common']);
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
            <ActionRow
                role="link"
                icon={Shield}
                title={t('auth:privacyPolicy')}
                trailing={<Icon source={ExternalLink} tone="muted" />}
                onPress={openPrivacyPolicy}
            />
        </Section>
    );
};
