/** Midweek and mid-month in every time zone. */
export const FROZEN_TIME = '2026-03-11T11:00:00Z';

/** Sets the app's date to `FROZEN_TIME`. Timers stay real, since the server is. */
export const freezeDate = () =>
    jest.useFakeTimers({
        now: new Date(FROZEN_TIME),
        doNotFake: [
            'hrtime',
            'nextTick',
            'performance',
            'queueMicrotask',
            'requestAnimationFrame',
            'cancelAnimationFrame',
            'setImmediate',
            'clearImmediate',
            'setInterval',
            'clearInterval',
            'setTimeout',
            'clearTimeout',
        ],
    });
