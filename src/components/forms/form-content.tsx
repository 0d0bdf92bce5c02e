import type { FC, PropsWithChildren } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/button';
import { InlineError } from '@/components/feedback/inline-error';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { ScreenFooter } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useIsOnline } from '@/hooks/use-is-online';

interface FormContentProps extends PropsWithChildren {
    submitLabel: string;
    isSubmitting: boolean;
    isDisabledOffline?: boolean;
    errorMessage?: string;
    onSubmit: () => void;
}

/** A screen's scrolling fields, and a submit button that stays above the keyboard. */
export const FormContent: FC<FormContentProps> = ({
    submitLabel,
    isSubmitting,
    isDisabledOffline = false,
    errorMessage,
    onSubmit,
    children,
}) => {
    const { bottom } = useSafeAreaInsets();
    const isDisabled = !useIsOnline() && isDisabledOffline;
    return (
        <>
            {/* Android ignores a drag when only the keyboard's inset makes a short form scroll. */}
            <ScrollContent mode="layout">{children}</ScrollContent>
            <KeyboardStickyView offset={{ opened: bottom }}>
                <ScreenFooter>
                    <InlineError message={errorMessage} />
                    <Button
                        label={submitLabel}
                        isLoading={isSubmitting}
                        disabled={isDisabled}
                        onPress={onSubmit}
                    />
                    {isDisabled && !errorMessage ? <OfflineHint /> : null}
                </ScreenFooter>
            </KeyboardStickyView>
        </>
    );
};
