import type { FC, PropsWithChildren, ReactNode } from 'react';

import { OfflineBanner } from '@/components/feedback/offline-banner';

import { Screen } from './screen';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScrollContent } from './scroll-content';

interface StackScreenProps extends PropsWithChildren<ScreenHeaderProps> {
    /** Stays below the scrolling content and applies the bottom inset, as `ScreenFooter` does. */
    footer?: ReactNode;
}

export const StackScreen: FC<StackScreenProps> = ({ footer, children, ...headerProps }) => (
    <Screen>
        <ScreenHeader {...headerProps} />
        <OfflineBanner />
        <ScrollContent hasBottomInset={!footer}>{children}</ScrollContent>
        {footer}
    </Screen>
);
