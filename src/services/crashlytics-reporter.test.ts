import {
    type Crashlytics,
    getCrashlytics,
    recordError,
    setUserId,
} from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashlytics-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: jest.fn(),
    recordError: jest.fn(),
    setUserId: jest.fn(async () => null),
}));

const crashlytics = { isCrashlyticsCollectionEnabled: true } as Crashlytics;
const enablePromiseRejectionTracker = jest.fn();
Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });

beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(getCrashlytics).mockReturnValue(crashlytics);
});

test('records an unhandled rejection once', () => {
    const error = new Error('Unhandled rejection');
    createCrashlyticsReporter();
    const [{ allRejections, onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(0, error);

    expect(allRejections).toBe(true);
    expect(jest.mocked(recordError).mock.calls).toEqual([[crashlytics, error]]);
});

test("keeps React Native's rejection tracker while collection is off", () => {
    jest.mocked(getCrashlytics).mockReturnValue({
        isCrashlyticsCollectionEnabled: false,
    } as Crashlytics);

    createCrashlyticsReporter();

    expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
});

test('sets the user id, and clears it with an empty string', () => {
    const reporter = createCrashlyticsReporter();

    reporter.setUserId('user-id');
    reporter.setUserId(null);

    expect(jest.mocked(setUserId).mock.calls).toEqual([
        [crashlytics, 'user-id'],
        [crashlytics, ''],
    ]);
});

test('records an error with nothing attached', () => {
    const error = new Error('GET /me failed');

    createCrashlyticsReporter().recordError(error);

    expect(jest.mocked(recordError).mock.calls).toEqual([[crashlytics, error]]);
});
