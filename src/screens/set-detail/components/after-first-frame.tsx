import { type FC, type PropsWithChildren, useEffect, useState } from 'react';

/**
 * Mounts its children a frame after the rest of the screen, which can then open without them. A
 * transition would not do: each update of playback's text would restart it.
 */
export const AfterFirstFrame: FC<PropsWithChildren> = ({ children }) => {
    const [isMounted, setIsMounted] = useState(false);

    useEffect(() => {
        const frameRequestId = requestAnimationFrame(() => setIsMounted(true));
        return (): void => cancelAnimationFrame(frameRequestId);
    }, []);

    return isMounted ? children : null;
};
