import type { FC, PropsWithChildren, ReactNode } from 'react';

import { OfflineBanner } from '@/components/feedback/offline-banner';

import { Screen } from './screen';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScrollContent } from './scroll-content';

type StackFrameProps = PropsWithChildren<ScreenHeaderProps>;

/**
 * The header and the offline banner. Render one frame around all states of a screen: a remounted
 * header loses a press in progress and the screen reader's focus.
 */
export const StackFrame: FC<StackFrameProps> = ({ children, ...headerProps }) => (
    <Screen>
        <ScreenHeader {...headerProps} />
        <OfflineBanner />
        {children}
    </Screen>
);

interface StackScreenProps extends StackFrameProps {
    /** Stays below the scrolling content and applies the bottom inset, as `ScreenFooter` does. */
    footer?: ReactNode;
}

export const StackScreen: FC<StackScreenProps> = ({ footer, children, ...headerProps }) => (
    <StackFrame {...headerProps}>
        <ScrollContent hasBottomInset={!footer}>{children}</ScrollContent>
        {footer}
    </StackFrame>
);
