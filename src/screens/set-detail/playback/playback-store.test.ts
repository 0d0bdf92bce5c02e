import { createPlaybackStore, getRepPosition } from './playback-store';

jest.mock('react-native-reanimated', () => ({
    Easing: {},
    ReduceMotion: {},
    withTiming: (endMs, { duration }, onEnd) => ({ endMs, duration, onEnd }),
}));

const SPAN = { startT: 100, endT: 5000 };
const REPS = [
    { repIndex: 1, startT: 1000, bottomT: 1500, endT: 2000 },
    { repIndex: 2, startT: 2000, bottomT: 2500, endT: 3000 },
];

/** Records the running animation, which setting a plain value cancels. */
class FakeClock {
    timeMs = null;
    animation = undefined;

    get = () => this.timeMs;

    set = (value) => {
        this.animation = value?.onEnd ? value : undefined;
        if (!this.animation) this.timeMs = value;
    };
}

const createPlayer = () => {
    const clock = new FakeClock();
    const { getState } = createPlaybackStore(clock);
    return { ...getState().actions, getState, clock };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('animates the clock to the end at the chosen speed, then shows the means', async () => {
    const { clock, ...player } = createPlayer();
    player.startPlayback(SPAN);
    expect(clock).toMatchObject({ timeMs: 100, animation: { endMs: 5000, duration: 4900 } });

    clock.timeMs = 1000;
    player.cycleSpeed();
    expect(clock).toMatchObject({ timeMs: 1000, animation: { duration: 8000 } });

    clock.animation.onEnd(true);
    await jest.runAllTimersAsync();
    expect(player.getState()).toMatchObject({ isPlaying: false, timeMs: null });
});

test('samples the clock for text every 200 ms, and at once on a pause', () => {
    const { clock, ...player } = createPlayer();
    player.startScrubbing();
    clock.timeMs = 300;
    jest.advanceTimersByTime(199);
    expect(player.getState().timeMs).toBeNull();
    jest.advanceTimersByTime(1);
    expect(player.getState().timeMs).toBe(300);

    clock.timeMs = 350;
    player.pausePlayback();
    expect(player.getState()).toMatchObject({ isScrubbing: false, timeMs: 350 });
    expect(jest.getTimerCount()).toBe(0);
});

test.each([
    [350, 350],
    [SPAN.endT, SPAN.startT],
])('plays from a pause at %d ms at %d ms', (pausedTimeMs, expectedTimeMs) => {
    const player = createPlayer();
    player.seekToTime(pausedTimeMs);
    player.startPlayback(SPAN);
    expect(player.clock.timeMs).toBe(expectedTimeMs);
});

test('shows a selected rep at its bottom position, and plays it from its start', () => {
    const player = createPlayer();
    player.startPlayback(SPAN);
    player.selectRep(REPS[1]);
    expect(player.clock).toMatchObject({ timeMs: 2500, animation: undefined });

    player.startPlayback(REPS[1]);
    expect(player.clock.timeMs).toBe(2000);
});

test('keeps the last instant of a selected rep that touches the next one', () => {
    const player = createPlayer();
    player.selectRep(REPS[0]);
    player.seekToTime(2000);
    expect(getRepPosition(player.getState(), REPS)).toEqual({ repIndex: 1, phase: 'ascent' });
});
