import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const useIsForeground = (): boolean =>
    useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
