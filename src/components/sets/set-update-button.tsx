import type { SessionSet, UpdateSetRequest } from '@solemap/core';
import type { FC } from 'react';

import { Button, type ButtonProps } from '@/components/buttons/button';
import { InlineError } from '@/components/feedback/inline-error';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { showToast } from '@/components/feedback/show-toast';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';
import { guardLastTouch } from '@/navigation/double-tap-guard';
import { useUpdateSet } from '@/queries/sets';

interface SetUpdateButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon'> {
    set: SessionSet;
    sessionId: string;
    changes: UpdateSetRequest;
    successMessage: string;
}

/** Saves `changes` with one tap, and shows the request's progress and failure in place. */
export const SetUpdateButton: FC<SetUpdateButtonProps> = ({
    set,
    sessionId,
    changes,
    successMessage,
    ...buttonProps
}) => {
    const isOnline = useIsOnline();
    const update = useUpdateSet({ sessionId, set });

    // The change can unmount this button, after which the callbacks of `mutate` would not run.
    const saveChanges = (): void =>
        void update.mutateAsync(changes).then(
            () => {
                guardLastTouch();
                showToast(successMessage);
            },
            // `update.error` holds the failure.
            () => undefined,
        );

    return (
        <>
            <Button
                {...buttonProps}
                isLoading={update.isPending}
                disabled={!isOnline}
                onPress={saveChanges}
            />
            <InlineError message={describeError(update.error)} />
            {update.error ? null : <OfflineHint />}
        </>
    );
};
