import { createTestApp, expectOnScreen } from '@solemap/dev/app/testing';
import { changeAppState } from '@solemap/dev/app/testing/app-state';
import { FakeLiveStream } from '@solemap/dev/testing/fake-live-stream';
import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { speak, stop } from 'expo-speech';

import { deviceStorage } from '@/storage';

jest.mock('expo-haptics');

const REST_MS = 180_000;

const readRealTime = Date.now;
let clockOffsetMs = 0;

beforeEach(() => {
    jest.clearAllMocks();
    clockOffsetMs = 0;
    Date.now = () => readRealTime() + clockOffsetMs;
});
afterEach(() => {
    Date.now = readRealTime;
});

const launchLive = async (preferences: Record<string, string | number | boolean>) => {
    const app = await createTestApp();
    for (const [key, value] of Object.entries(preferences)) deviceStorage.set(key, value);
    await app.kiosk.pairAccount(app.account);
    await app.launchSignedIn('/live');
    await screen.findByText(/Rack 2/);

    const postSet = async (request = {}) => {
        const setCount = countHaptics('success');
        await app.kiosk.postSet(request);
        await waitFor(() => expect(countHaptics('success')).toBe(setCount + 1));
    };
    return { ...app, postSet };
};

const listSpokenTexts = () => jest.mocked(speak).mock.calls.map(([text]) => text);

const countHaptics = (type: string) =>
    jest.mocked(notificationAsync).mock.calls.filter(([value]) => value === type).length;

/** Moves the phone's clock, and lets every shorter timer run. */
const advanceTime = async (durationMs: number) => {
    clockOffsetMs += durationMs;
    await new Promise((resolve) => setTimeout(resolve, 300));
};

/** Passes the end of a rest that began up to 20 s ago, in steps too short to make it stale. */
const passRestEnd = async () => {
    await advanceTime(REST_MS - 21_000);
    for (let stepIndex = 0; stepIndex < 8; stepIndex++) await advanceTime(3000);
};

test('neither speaks nor signals until chosen', async () => {
    const { postSet } = await launchLive({});

    await postSet();
    await passRestEnd();

    expect(speak).not.toHaveBeenCalled();
    expect(countHaptics('warning')).toBe(0);
});

describe('the spoken result', () => {
    test.each([
        ['en', 5, '5 reps, left 59, right 41: More load on the left foot.'],
        ['de', 1, 'Eine Wiederholung, links 59, rechts 41: Mehr Last auf dem linken Fuß.'],
    ])('is one sentence in %s that leaves other audio playing', async (language, reps, text) => {
        const { postSet } = await launchLive({ isResultSpoken: true, language });

        await postSet({ pattern: 'asymmetry', seed: 1, reps });

        expect(screen.getByTestId('set-result')).toHaveTextContent(/^59\s\/\s41$/);
        expect(jest.mocked(speak).mock.calls).toEqual([
            [text, { language, useApplicationAudioSession: false }],
        ]);
    });

    test('gives no balance of a faulty sensor', async () => {
        const { postSet } = await launchLive({ isResultSpoken: true });

        await postSet({ hasSensorFault: true });

        expect(listSpokenTexts()).toEqual(['5 reps: A sensor was not working.']);
    });

    test('is not repeated after a relaunch', async () => {
        const { postSet, launch } = await launchLive({ isResultSpoken: true });
        await postSet();

        await launch('/live');
        await screen.findByTestId('newest-set');
        await postSet({ reps: 3 });

        expect(listSpokenTexts().map((text) => text.slice(0, 6))).toEqual(['5 reps', '3 reps']);
    });

    test('stops in the background, and skips a set that is old on return', async () => {
        const { postSet, kiosk } = await launchLive({ isResultSpoken: true });
        await postSet();

        changeAppState('background');
        await waitFor(() => expect(stop).toHaveBeenCalledTimes(1));
        await kiosk.postSet();
        await advanceTime(REST_MS);
        changeAppState('active');

        await waitFor(() => expect(countHaptics('success')).toBe(2));
        expect(speak).toHaveBeenCalledTimes(1);
    });
});

describe('the rest signal', () => {
    test('comes once, when the chosen time is over', async () => {
        const { postSet } = await launchLive({ restDurationMs: REST_MS });
        await postSet();
        await advanceTime(REST_MS / 2);
        expect(speak).not.toHaveBeenCalled();

        clockOffsetMs = 0;
        await passRestEnd();
        changeAppState('background');
        changeAppState('active');
        await advanceTime(0);

        expect(listSpokenTexts()).toEqual(['Rest is over.']);
        expect(countHaptics('warning')).toBe(1);
    });

    test('is dropped when the rest ends in the background', async () => {
        const { postSet } = await launchLive({ restDurationMs: REST_MS });
        await postSet();

        changeAppState('background');
        await passRestEnd();
        changeAppState('active');
        await advanceTime(0);

        expect(speak).not.toHaveBeenCalled();
        expect(countHaptics('warning')).toBe(0);
    });

    test('is dropped when the next set has begun', async () => {
        const { postSet, server } = await launchLive({ restDurationMs: REST_MS });
        await postSet();
        new FakeLiveStream(server).repeatFrame();
        await expectOnScreen(() => screen.getByTestId('live-set'));

        await passRestEnd();

        expect(speak).not.toHaveBeenCalled();
        expect(countHaptics('warning')).toBe(0);
    });
});
