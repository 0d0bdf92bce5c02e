import type { FC, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { List } from 'react-native-paper';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import type { Tone } from '@/components/primitives/tone';
import { useAppTheme } from '@/hooks/use-app-theme';

const styles = StyleSheet.create((theme) => ({
    accessory: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
}));

const renderAccessory = (accessory: ReactNode): ReactNode =>
    accessory ? <View style={styles.accessory}>{accessory}</View> : null;

const renderCaption = (caption: string | undefined): ReactNode =>
    caption ? (
        <Text variant="caption" tone="muted">
            {caption}
        </Text>
    ) : null;

interface ListRowProps extends AccessibilityProps {
    title: string;
    /** A small line above the title. */
    overline?: string;
    description?: string;
    tone?: Tone;
    leading?: ReactNode;
    trailing?: ReactNode;
    disabled?: boolean;
    onPress: () => void;
}

/** A pressable row with no horizontal padding of its own, for a card, a sheet or the page. */
export const ListRow: FC<ListRowProps> = ({
    title,
    overline,
    description,
    tone,
    leading,
    trailing,
    disabled = false,
    ...props
}) => {
    const theme = useAppTheme();
    return (
        <List.Item
            role="button"
            disabled={disabled}
            title={() => (
                <>
                    {renderCaption(overline)}
                    <Text variant="strong" tone={tone}>
                        {title}
                    </Text>
                </>
            )}
            description={() => renderCaption(description)}
            left={() => renderAccessory(leading)}
            right={() => renderAccessory(trailing)}
            borderless
            // The press highlight extends a little past the content on both sides.
            style={{
                marginHorizontal: -theme.space(2),
                paddingLeft: theme.space(2),
                paddingRight: theme.space(2),
                paddingVertical: theme.space(1),
                borderRadius: theme.radius.field,
                opacity: disabled ? theme.opacity.disabled : 1,
            }}
            containerStyle={{
                minHeight: theme.size.touchTarget,
                marginVertical: theme.space(0.5),
                gap: theme.space(3),
            }}
            contentStyle={{ paddingLeft: 0 }}
            {...props}
        />
    );
};
