import { useLayoutEffect, useState } from 'preact/hooks';

import type { ScreenEvents } from '../screen-routes';

/** Shorter than the time that a nonce on screen has left, so the page never shows an expired one. */
const SILENCE_TIMEOUT_MS = 3000;

const latestEvents: Partial<ScreenEvents> = {};
const changes = new EventTarget();

const publishEvent = <Name extends keyof ScreenEvents>(
    name: Name,
    data?: ScreenEvents[Name],
): void => {
    latestEvents[name] = data;
    changes.dispatchEvent(new Event(name));
};

/** Clears the state and reconnects whenever the kiosk's events time out. */
export const connectToKiosk = (): void => {
    const source = new EventSource('events');
    const reconnect = (): void => {
        source.close();
        publishEvent('state');
        connectToKiosk();
    };
    let timer = setTimeout(reconnect, SILENCE_TIMEOUT_MS);
    source.addEventListener('frame', ({ data }) => publishEvent('frame', JSON.parse(data)));
    source.addEventListener('state', ({ data }) => {
        clearTimeout(timer);
        timer = setTimeout(reconnect, SILENCE_TIMEOUT_MS);
        publishEvent('state', JSON.parse(data));
    });
};

export const useKioskEvent = <Name extends keyof ScreenEvents>(
    name: Name,
): ScreenEvents[Name] | undefined => {
    const [data, setData] = useState(latestEvents[name]);
    useLayoutEffect(() => {
        const updateData = (): void => setData(latestEvents[name]);
        changes.addEventListener(name, updateData);
        return () => changes.removeEventListener(name, updateData);
    }, [name]);
    return data;
};
