import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashlytics-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: jest.fn(() => 'instance'),
    recordError: jest.fn(),
    setUserId: jest.fn(async () => null),
}));

beforeEach(() => jest.clearAllMocks());

test('starts the SDK at once, so that it reports uncaught errors', () => {
    createCrashlyticsReporter();

    expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test('sets the user id, and clears it with an empty string', () => {
    const reporter = createCrashlyticsReporter();

    reporter.setUserId('user-id');
    reporter.setUserId(null);

    expect(jest.mocked(setUserId).mock.calls).toEqual([
        ['instance', 'user-id'],
        ['instance', ''],
    ]);
});

test('records an error with nothing attached', () => {
    const error = new Error('GET /me failed');

    createCrashlyticsReporter().recordError(error);

    expect(jest.mocked(recordError).mock.calls).toEqual([['instance', error]]);
});
