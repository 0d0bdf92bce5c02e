import { createPlaybackStore, getRepPosition } from './playback-store';

const SPAN = { startT: 100, endT: 5000 };
const REPS = [
    { repIndex: 1, startT: 1000, bottomT: 1500, endT: 2000 },
    { repIndex: 2, startT: 2000, bottomT: 2500, endT: 3000 },
];

const createTimes = (timeMs) => ({
    colors: timeMs,
    numbers: timeMs,
    slider: timeMs,
    status: timeMs,
});

const createPlayer = () => {
    let frameCallback: ((timestamp: number) => void) | undefined;
    jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((callback) => {
        frameCallback = callback;
        return 1;
    });
    jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation(() => {
        frameCallback = undefined;
    });
    const { getState } = createPlaybackStore();
    const runFrames = (...timestamps: number[]) =>
        timestamps.forEach((timestamp) => frameCallback?.(timestamp));
    return { ...getState().actions, getState, runFrames };
};

afterEach(() => jest.restoreAllMocks());

test('advances by elapsed time at the chosen speed, and ends on the means', () => {
    const player = createPlayer();
    player.startPlayback(SPAN);
    player.runFrames(7000, 7016, 7400);
    expect(player.getState().timeMs).toBe(500);

    player.cycleSpeed();
    player.runFrames(7800);
    expect(player.getState()).toMatchObject({ speed: 0.5, timeMs: 700 });

    player.runFrames(20_000);
    expect(player.getState()).toMatchObject({ isPlaying: false, timeMs: null });
});

test('resumes where it paused, without the time in between', () => {
    const player = createPlayer();
    player.startPlayback(SPAN);
    player.runFrames(0, 200);
    player.pausePlayback();
    player.runFrames(1000);
    player.startPlayback(SPAN);
    player.runFrames(9000, 9050);
    expect(player.getState().timeMs).toBe(350);
});

test('restarts after a seek to the end', () => {
    const player = createPlayer();
    player.seekToTime(SPAN.endT);
    player.startPlayback(SPAN);
    expect(player.getState().timeMs).toBe(SPAN.startT);
});

test('shows a selected rep at its bottom position, and plays it from its start', () => {
    const player = createPlayer();
    player.startPlayback(SPAN);
    player.selectRep(REPS[1]);
    expect(player.getState()).toMatchObject({ isPlaying: false, timeMs: 2500 });

    player.startPlayback(REPS[1]);
    expect(player.getState().timeMs).toBe(2000);
});

test('keeps the last instant of a selected rep that touches the next one', () => {
    const player = createPlayer();
    player.selectRep(REPS[0]);
    player.seekToTime(2000);
    player.runFrames(0, 16, 32, 48, 64);
    expect(getRepPosition(player.getState(), REPS)).toEqual({ repIndex: 1, phase: 'ascent' });
});

test('updates one render group per frame after a seek, and all of them on a pause', () => {
    const player = createPlayer();
    player.seekToTime(300);
    player.runFrames(0);
    expect(player.getState().renderTimesMs).toEqual({ ...createTimes(null), colors: 300 });
    player.runFrames(16, 32, 48, 64);
    expect(player.getState().renderTimesMs).toEqual(createTimes(300));
    expect(requestAnimationFrame).toHaveBeenCalledTimes(5);

    player.startPlayback(SPAN);
    player.runFrames(100, 116);
    player.pausePlayback();
    expect(player.getState().renderTimesMs).toEqual(createTimes(316));
});

test('pauses for scrubbing, renders one group per frame, and all of them on release', () => {
    const player = createPlayer();
    player.startPlayback(SPAN);
    player.setScrubbing(true);
    expect(player.getState()).toMatchObject({ isPlaying: false, isScrubbing: true });

    player.seekToTime(300);
    player.seekToTime(400);
    player.runFrames(0);
    expect(player.getState().renderTimesMs).toEqual({ ...createTimes(100), numbers: 300 });

    player.setScrubbing(false);
    expect(player.getState()).toMatchObject({
        isScrubbing: false,
        renderTimesMs: createTimes(400),
    });
});
