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
    const recentSets = useRecentSets().data ?? [];
    const { sessionId, exercise: lastExercise = 'squat' } = recentSets.at(0) ?? {};
    const openSession = useWorkoutSnapshot().data?.sessions.find(({ id }) => id === sessionId);
    const lastChoice = { mode: openSession?.mode ?? lastExercise, exercise: lastExercise };
    const { mode, exercise } = userChoice ?? draft ?? lastChoice;
    const lastLoadKg = useLastLoadKg(exercise);

    return {
        choice: { mode, exercise },
        loadKg: draft?.exercise === exercise ? draft.loadKg : lastLoadKg,
    };
};
