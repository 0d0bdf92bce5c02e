import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconSource } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    container: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: theme.space(2),
        paddingVertical: theme.space(6),
    },
    badge: {
        alignSelf: 'center',
        marginBottom: theme.space(2),
        padding: theme.space(4),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.raised,
    },
    actions: { gap: theme.space(2), marginTop: theme.space(3) },
}));

interface StateMessageProps extends PropsWithChildren {
    icon: IconSource;
    title: string;
    description?: string;
}

/** An empty, offline or error state. `children` are its action buttons. */
export const StateMessage: FC<StateMessageProps> = ({ icon, title, description, children }) => (
    <View style={styles.container}>
        <View style={styles.badge}>
            <Icon source={icon} size={28} />
        </View>
        <Text isCentered variant="heading">
            {title}
        </Text>
        {description ? (
            <Text isCentered tone="muted">
                {description}
            </Text>
        ) : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
);
