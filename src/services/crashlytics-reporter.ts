import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '.';

/** `getCrashlytics` also installs the global handler that reports uncaught errors. */
export const createCrashlyticsReporter = (): CrashReporter => {
    const crashlytics = getCrashlytics();
    return {
        // The SDK throws on null; an empty string clears the id.
        setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
        recordError: (error) => recordError(crashlytics, error),
    };
};
