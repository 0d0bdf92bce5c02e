import type { SessionSet, UpdateSetRequest } from '@solemap/core';
import { useIsMutating } from '@tanstack/react-query';
import type { FC } from 'react';

import { Button, type ButtonProps } from '@/components/buttons/button';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { showErrorToast, showToast } from '@/components/feedback/show-toast';
import { useIsOnline } from '@/hooks/use-is-online';
import { guardLastTouch } from '@/navigation/double-tap-guard';
import { useUpdateSet } from '@/queries/sets';

interface SetUpdateButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon'> {
    set: SessionSet;
    sessionId: string;
    changes: UpdateSetRequest;
    successMessage: string;
    onSaved?: () => void;
}

/** Saves `changes` with one tap, and reports the outcome in a toast. */
export const SetUpdateButton: FC<SetUpdateButtonProps> = ({
    set,
    sessionId,
    changes,
    successMessage,
    onSaved,
    ...buttonProps
}) => {
    const isOnline = useIsOnline();
    const update = useUpdateSet({ sessionId, set });
    // `changes` derive from the saved set, so they would undo a pending change of the same field.
    const pendingCount = useIsMutating({
        predicate: ({ state }) =>
            Object.keys(state.variables ?? {}).some((field) => field in changes),
    });

    // The change can unmount this button, after which the callbacks of `mutate` would not run.
    const saveChanges = (): void =>
        void update.mutateAsync(changes).then(() => {
            guardLastTouch();
            showToast(successMessage);
            onSaved?.();
        }, showErrorToast);

    return (
        <>
            <Button
                {...buttonProps}
                isLoading={pendingCount > 0}
                disabled={!isOnline}
                onPress={saveChanges}
            />
            <OfflineHint />
        </>
    );
};
