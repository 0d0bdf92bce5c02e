import { router } from 'expo-router';

/** Closes the screens that led to the pairing, so that Back from Choose mode returns to the tabs. */
export const openChooseMode = (): void => {
    router.dismissAll();
    router.push('/choose-mode');
};
