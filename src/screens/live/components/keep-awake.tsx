import { useKeepAwake } from 'expo-keep-awake';
import type { FC } from 'react';

/** Keeps the display on while it is mounted. */
export const KeepAwake: FC = () => {
    // On Android, deactivation rejects once the activity is gone.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
};
