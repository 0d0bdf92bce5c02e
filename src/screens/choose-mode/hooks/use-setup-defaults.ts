import { EXERCISES } from '@solemap/core';

import { useLastLoadKg } from '@/components/pairing/use-last-load';
import { useRecentSets } from '@/queries/sets';
import { useWorkoutSnapshot } from '@/queries/workout';
import { type ModeChoice, usePairingStore } from '@/stores/pairing';

interface SetupDefaults {
    choice: ModeChoice;
    /** `null` until the last load of the exercise is known. */
    loadKg: number | null;
}

/** Continues an interrupted pairing if there was one, and otherwise the user's last set. */
export const useSetupDefaults = (
    pairingId: string,
    userChoice: ModeChoice | null,
): SetupDefaults => {
    const draft = usePairingStore(({ setupDraft }) =>
        setupDraft?.pairingId === pairingId ? setupDraft : null,
    );
    const lastSet = useRecentSets().data?.at(0);
    const lastExercise = EXERCISES.find((exercise) => exercise === lastSet?.exercise) ?? 'squat';
    const openSession = useWorkoutSnapshot().data?.sessions.find(
        ({ id }) => id === lastSet?.sessionId,
    );
    const lastChoice: ModeChoice = {
        mode: openSession?.mode === 'pt' ? 'pt' : lastExercise,
        exercise: lastExercise,
    };
    const { mode, exercise } = userChoice ?? draft ?? lastChoice;
    const lastLoadKg = useLastLoadKg(exercise);

    return {
        choice: { mode, exercise },
        loadKg: draft?.exercise === exercise ? draft.loadKg : lastLoadKg,
    };
};
