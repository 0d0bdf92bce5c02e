import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';

import { clearLastTouch } from './double-tap-guard';

const TABS = [
    { routeName: 'index', labelKey: 'home', icon: House },
    { routeName: 'history', labelKey: 'history', icon: CalendarDays },
    { routeName: 'reports', labelKey: 'reports', icon: ChartNoAxesColumn },
    { routeName: 'settings', labelKey: 'settings', icon: Settings2 },
] as const;

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const styles = StyleSheet.create((theme) => ({
    bar: (bottomInset: number) => ({
        paddingBottom: bottomInset,
        borderTopWidth: 1,
        borderTopColor: theme.colors.raised,
        backgroundColor: theme.colors.card,
    }),
    tabs: { flexDirection: 'row' },
    tab: {
        flexGrow: 1,
        flexBasis: 'auto',
        minWidth: '22%',
        alignItems: 'center',
        gap: theme.space(0.5),
        paddingVertical: theme.space(2),
    },
    indicator: (isSelected: boolean) => ({
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(1),
        borderRadius: theme.radius.field,
        backgroundColor: isSelected ? theme.colors.accent : theme.colors.card,
    }),
}));

export const TabBar: FC<BottomTabBarProps> = ({ state, navigation, insets }) => {
    const { t } = useTranslation();
    const selectedRoute = state.routes[state.index];

    const handlePress = (routeName: string): void => {
        clearLastTouch();
        if (routeName !== selectedRoute.name) return navigation.navigate(routeName);
        // The open tab scrolls to its top on this event.
        navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
    };

    return (
        <View role="navigation" style={styles.bar(insets.bottom)}>
            <View role="tablist" style={styles.tabs}>
                {TABS.map(({ routeName, labelKey, icon }) => {
                    const isSelected = routeName === selectedRoute.name;
                    return (
                        <Pressable
                            key={routeName}
                            role={TAB_ROLE}
                            aria-selected={isSelected}
                            style={styles.tab}
                            onPress={() => handlePress(routeName)}
                        >
                            <View style={styles.indicator(isSelected)}>
                                <Icon
                                    source={icon}
                                    size={22}
                                    tone={isSelected ? 'onAccent' : 'muted'}
                                />
                            </View>
                            <Text variant="tick" tone={isSelected ? 'default' : 'muted'}>
                                {t(`tab.${labelKey}`)}
                            </Text>
                        </Pressable>
                    );
                })}
            </View>
        </View>
    );
};
