import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '.';

declare const HermesInternal: {
    enablePromiseRejectionTracker(options: {
        allRejections: boolean;
        onUnhandled: (rejectionId: number, error: Error) => void;
    }): void;
};

/** The native SDK reports an uncaught error. firebase.json turns off a second report from here. */
export const createCrashlyticsReporter = (): CrashReporter => {
    const crashlytics = getCrashlytics();
    // The SDK tracks rejections in the `promise` package, while Hermes has a Promise of its own.
    // A debug build collects nothing, and keeps the tracker that shows them on screen.
    if (crashlytics.isCrashlyticsCollectionEnabled) {
        HermesInternal.enablePromiseRejectionTracker({
            allRejections: true,
            onUnhandled: (_, error) => recordError(crashlytics, error),
        });
    }
    return {
        // The SDK throws on null; an empty string clears the id.
        setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
        recordError: (error) => recordError(crashlytics, error),
    };
};
