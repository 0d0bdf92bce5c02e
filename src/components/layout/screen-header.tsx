import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Heading } from '@/components/primitives/heading';
import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { navigateBack } from '@/navigation/navigate-back';

const styles = StyleSheet.create((theme) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        paddingHorizontal: theme.size.screenPadding,
        paddingVertical: theme.space(2),
    },
    side: { width: theme.size.touchTarget },
    titles: { flex: 1 },
}));

export interface ScreenHeaderProps {
    title: string;
    subtitle?: string;
    /** Replaces the back button. */
    leading?: ReactNode;
    trailing?: ReactNode;
    isOnAccent?: boolean;
}

export const ScreenHeader: FC<ScreenHeaderProps> = ({
    title,
    subtitle,
    leading,
    trailing,
    isOnAccent = false,
}) => {
    const { t } = useTranslation();
    return (
        <View style={styles.header}>
            <View style={styles.side}>
                {leading ?? (
                    <IconButton
                        icon={ChevronLeft}
                        label={t('action.back')}
                        onPress={navigateBack}
                    />
                )}
            </View>
            <View style={styles.titles}>
                <Heading
                    isCentered
                    level={1}
                    numberOfLines={2}
                    tone={isOnAccent ? 'onAccent' : 'default'}
                    maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                >
                    {title}
                </Heading>
                {subtitle ? (
                    <Text
                        isCentered
                        isTabular
                        variant="caption"
                        tone={isOnAccent ? 'onAccent' : 'muted'}
                        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                    >
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            <View style={styles.side}>{trailing}</View>
        </View>
    );
};
