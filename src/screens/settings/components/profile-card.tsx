import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import Weight from 'lucide-react-native/icons/weight';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useUser } from '@/queries/user';

import { ActionRow } from './action-row';
import { Section } from './section';

// An address has no space to wrap at, so a larger scale would split most of them.
const MAX_EMAIL_FONT_SCALE = 1.5;

const styles = StyleSheet.create((theme) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        marginBottom: theme.space(2),
        paddingTop: theme.space(2),
        paddingBottom: theme.space(4),
        borderBottomWidth: 1,
        borderBottomColor: theme.colors.raised,
    },
    avatar: {
        width: theme.space(12),
        height: theme.space(12),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
    identity: { flex: 1 },
}));

export const ProfileCard: FC = () => {
    const { t } = useTranslation(['settings', 'auth', 'common']);
    const { formatMass } = useFormat();
    const userQuery = useUser();

    if (!userQuery.data) {
        return (
            <Section>
                <QueryFallback query={userQuery} />
            </Section>
        );
    }

    const { email, displayName, bodyWeightKg } = userQuery.data;
    const [initial] = Array.from((displayName ?? email).toUpperCase());
    return (
        <Section>
            <View style={styles.header}>
                <View aria-hidden style={styles.avatar}>
                    <Text variant="metric" tone="onAccent" allowFontScaling={false}>
                        {initial}
                    </Text>
                </View>
                <View accessible style={styles.identity}>
                    <Text variant="caption" tone="muted">
                        {t('profile.signedIn')}
                    </Text>
                    <Text variant="strong" maxFontSizeMultiplier={MAX_EMAIL_FONT_SCALE}>
                        {email}
                    </Text>
                </View>
            </View>
            <ActionRow
                icon={UserRound}
                title={t('auth:name.label')}
                description={displayName ?? t('profile.notSet')}
                onPress={() => router.navigate('/account/profile?focus=name')}
            />
            <ActionRow
                icon={Weight}
                title={t('common:mass.bodyWeight')}
                description={bodyWeightKg === null ? t('profile.notSet') : formatMass(bodyWeightKg)}
                onPress={() => router.navigate('/account/profile?focus=bodyWeight')}
            />
        </Section>
    );
};
