import { type FC, type Ref, useState } from 'react';
import { RefreshControl } from 'react-native';
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewProps,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/use-app-theme';
import { refetchActiveQueries } from '@/queries/client';

/** Room between the caret and the keyboard for the field's message and its button. */
const KEYBOARD_CLEARANCE = 140;

interface ScrollContentProps extends KeyboardAwareScrollViewProps {
    ref?: Ref<KeyboardAwareScrollViewRef>;
    /** Pulling down refetches the data on screen. */
    isRefreshable?: boolean;
    /** Nothing is below the scroll view, so it keeps its own content clear of the home bar. */
    hasBottomInset?: boolean;
}

/** The padded, scrolling column of a screen. It keeps a focused field above the keyboard. */
export const ScrollContent: FC<ScrollContentProps> = ({
    isRefreshable = false,
    hasBottomInset = false,
    ...props
}) => {
    const theme = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const [isRefreshing, setIsRefreshing] = useState(false);

    const handleRefresh = async (): Promise<void> => {
        setIsRefreshing(true);
        await refetchActiveQueries();
        setIsRefreshing(false);
    };

    return (
        <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
                flexGrow: 1,
                gap: theme.space(3),
                paddingTop: theme.space(2),
                paddingHorizontal: theme.size.screenPadding,
                paddingBottom: (hasBottomInset ? bottom : 0) + theme.space(4),
            }}
            refreshControl={
                isRefreshable ? (
                    <RefreshControl
                        refreshing={isRefreshing}
                        tintColor={theme.colors.mutedText}
                        onRefresh={handleRefresh}
                    />
                ) : undefined
            }
            {...props}
        />
    );
};
