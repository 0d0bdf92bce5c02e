import { type FC, type PropsWithChildren, useEffect, useState } from 'react';

/**
 * Mounts its children a frame after the rest of the screen, which can then open without them. A
 * transition would not do: the urgent renders of playback restart it on every frame.
 */
export const AfterFirstFrame: FC<PropsWithChildren> = ({ children }) => {
    const [isMounted, setIsMounted] = useState(false);

    useEffect(() => {
        const frameRequestId = requestAnimationFrame(() => setIsMounted(true));
        return (): void => cancelAnimationFrame(frameRequestId);
    }, []);

    return isMounted ? children : null;
};
