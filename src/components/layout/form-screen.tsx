import type { FC, PropsWithChildren, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenFooter } from './screen';
import { ScrollContent } from './scroll-content';

interface FormScreenProps extends PropsWithChildren {
    header?: ReactNode;
    /** The submit button, which stays above the keyboard. */
    footer: ReactNode;
}

export const FormScreen: FC<FormScreenProps> = ({ header, footer, children }) => {
    const { bottom } = useSafeAreaInsets();
    return (
        <Screen>
            {header}
            {/* Android ignores a drag when only the keyboard's inset makes a short form scroll. */}
            <ScrollContent mode="layout">{children}</ScrollContent>
            <KeyboardStickyView offset={{ opened: bottom }}>
                <ScreenFooter>{footer}</ScreenFooter>
            </KeyboardStickyView>
        </Screen>
    );
};
