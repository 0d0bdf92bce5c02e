import { useLayoutEffect } from 'react';
import { create } from 'zustand';

import { guardLastTouch } from '@/navigation/double-tap-guard';

const useOverlayCount = create<number>(() => 0);

/** While any overlay is open, the screens behind it are hidden from screen readers. */
export const useIsOverlayOpen = (): boolean => useOverlayCount((count) => count > 0);

const changeOverlayCount = (delta: 1 | -1): void => {
    useOverlayCount.setState((count) => count + delta);
    guardLastTouch();
};

export const useOverlayRegistration = (isOpen: boolean): void => {
    useLayoutEffect(() => {
        if (!isOpen) return;
        changeOverlayCount(1);
        return () => changeOverlayCount(-1);
    }, [isOpen]);
};
