import { router, useNavigation } from 'expo-router';
import { type FC, useEffect } from 'react';

import { Button, type ButtonProps } from '@/components/buttons/button';
import { InlineError } from '@/components/feedback/inline-error';
import { showToast } from '@/components/feedback/show-toast';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';
import { useEndPairing } from '@/queries/pairing';
import { findNewestSet, getCachedWorkout } from '@/queries/workout';
import { usePairingStore } from '@/stores/pairing';

/** Reads the cache when it is called, since a set may arrive while the pairing is being ended. */
const openNewestSession = (): void => {
    const { sessions } = getCachedWorkout();
    const newestSet = findNewestSet(sessions);
    const session = newestSet && sessions.find(({ sets }) => sets.includes(newestSet));
    if (session) router.push(`/sessions/${session.id}`);
};

interface EndPairingButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
    pairingId: string;
    successMessage: string;
    /** Opens the summary of the session with the newest set over Home, if the workout has a set. */
    opensSummary?: boolean;
}

/** Ends the pairing and returns to Home. */
export const EndPairingButton: FC<EndPairingButtonProps> = ({
    pairingId,
    successMessage,
    opensSummary = false,
    ...props
}) => {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const { mutate, reset, isPending, error } = useEndPairing(() => {
        showToast(successMessage);
        if (!navigation.isFocused()) return;
        router.dismissTo('/');
        if (opensSummary) openNewestSession();
    });

    // A new set shows that the workout went on, so an earlier failure is no longer relevant.
    useEffect(() => {
        if (!error) return;
        return usePairingStore.subscribe((state, previousState) => {
            if (state.setArrival !== previousState.setArrival) reset();
        });
    }, [error, reset]);

    return (
        <>
            <InlineError message={describeError(error)} />
            <Button
                {...props}
                isLoading={isPending}
                disabled={!isOnline}
                onPress={() => mutate(pairingId)}
            />
        </>
    );
};
