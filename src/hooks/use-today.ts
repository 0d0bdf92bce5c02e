import { type DayKey, getDayKey, parseDayKey, shiftDay } from '@solemap/core';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getToday = (): DayKey => getDayKey(Date.now());

const subscribeToDayChange = (listener: () => void): (() => void) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleNextCheck = (): void => {
        listener();
        clearTimeout(timer);
        timer = setTimeout(
            scheduleNextCheck,
            parseDayKey(shiftDay(getToday(), 1)).getTime() - Date.now(),
        );
    };
    scheduleNextCheck();

    // Timers do not run while the app is suspended.
    const unsubscribe = focusManager.subscribe(scheduleNextCheck);
    return () => {
        clearTimeout(timer);
        unsubscribe();
    };
};

/** The local day. The caller renders again at midnight. */
export const useToday = (): DayKey => useSyncExternalStore(subscribeToDayChange, getToday);
