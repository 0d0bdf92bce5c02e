import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Unlink from 'lucide-react-native/icons/unlink';
import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card, PressableCard } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { joinFacts } from '@/locale/join-facts';

const styles = StyleSheet.create((theme) => ({
    card: (isLive: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: theme.space(isLive ? 5 : 4),
        backgroundColor: isLive ? theme.colors.accent : theme.colors.card,
    }),
    texts: { flex: 1 },
    arrow: (isLive: boolean) => ({
        padding: theme.space(2.5),
        borderRadius: theme.radius.pill,
        backgroundColor: isLive ? theme.colors.accentRaised : theme.colors.raised,
    }),
}));

interface LinkCardProps {
    title: string;
    description?: string;
    /** Where a press leads. Without it the card only states the status. */
    href?: Href;
    isLive?: boolean;
}

export const LinkCard: FC<LinkCardProps> = ({ title, description, href, isLive = false }) => {
    const tone = isLive ? 'onAccent' : 'default';
    const texts = (
        <View style={styles.texts}>
            <Text variant={isLive ? 'metric' : 'heading'} tone={tone}>
                {title}
            </Text>
            {description ? (
                <Text variant={isLive ? 'label' : 'caption'} tone={isLive ? tone : 'muted'}>
                    {description}
                </Text>
            ) : null}
        </View>
    );

    if (!href) {
        return (
            <Card style={styles.card(isLive)}>
                {texts}
                <Icon source={Unlink} tone="muted" />
            </Card>
        );
    }
    return (
        <PressableCard
            aria-label={joinFacts(title, description)}
            style={styles.card(isLive)}
            onPress={() => router.navigate(href)}
        >
            {texts}
            <View style={styles.arrow(isLive)}>
                <Icon source={ChevronRight} tone={tone} />
            </View>
        </PressableCard>
    );
};
