import { useEffect } from 'react';
import { create } from 'zustand';

const useOverlayCount = create<number>(() => 0);

/** While any overlay is open, the screens behind it are hidden from screen readers. */
export const useIsOverlayOpen = (): boolean => useOverlayCount((count) => count > 0);

export const useOverlayRegistration = (isOpen: boolean): void => {
    useEffect(() => {
        if (!isOpen) return;
        useOverlayCount.setState((count) => count + 1);
        return () => useOverlayCount.setState((count) => count - 1);
    }, [isOpen]);
};
