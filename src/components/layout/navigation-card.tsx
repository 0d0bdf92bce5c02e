import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Icon, type IconSource } from '@/components/primitives/icon';

import { ListRow } from './list-row';

const styles = StyleSheet.create((theme) => ({
    card: { paddingVertical: theme.space(2) },
}));

interface NavigationCardProps {
    icon: IconSource;
    title: string;
    description: string;
    href: Href;
}

/** A card of one row that opens a screen. */
export const NavigationCard: FC<NavigationCardProps> = ({ icon, href, ...texts }) => (
    <Card style={styles.card}>
        <ListRow
            {...texts}
            leading={<Icon source={icon} tone="accent" />}
            trailing={<Icon source={ChevronRight} tone="muted" />}
            onPress={() => router.navigate(href)}
        />
    </Card>
);
