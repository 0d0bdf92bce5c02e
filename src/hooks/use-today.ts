import { type DayKey, getDayKey, getSystemTimeZone, getUtcOffsetMinutes } from '@solemap/core';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** No event reports a change of zone. Checks fall on multiples of this, and so on midnight. */
const CHECK_INTERVAL_MS = 2000;

const listeners = new Set<() => void>();
let timeZone = getSystemTimeZone();
let timer: ReturnType<typeof setTimeout> | undefined;

const checkClock = (): void => {
    clearTimeout(timer);
    if (listeners.size === 0) return;
    timeZone = getSystemTimeZone();
    listeners.forEach((listener) => listener());
    if (!focusManager.isFocused()) return;
    timer = setTimeout(checkClock, CHECK_INTERVAL_MS - (Date.now() % CHECK_INTERVAL_MS));
};

focusManager.subscribe(checkClock);

const subscribeToClock = (listener: () => void): (() => void) => {
    listeners.add(listener);
    if (listeners.size === 1) checkClock();
    return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(timer);
    };
};

/** The phone's IANA zone. The caller renders again when it changes. */
export const useTimeZone = (): string => useSyncExternalStore(subscribeToClock, () => timeZone);

/** The phone's offset, which also changes with daylight saving time. */
export const useUtcOffsetMinutes = (): number =>
    useSyncExternalStore(subscribeToClock, () => getUtcOffsetMinutes(Date.now(), timeZone));

/** The local day. The caller renders again at midnight. */
export const useToday = (): DayKey =>
    useSyncExternalStore(subscribeToClock, () => getDayKey(Date.now(), timeZone));
