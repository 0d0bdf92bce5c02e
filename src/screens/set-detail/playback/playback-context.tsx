import { useIsFocused } from 'expo-router';
import { createContext, type FC, type PropsWithChildren, use, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsForeground } from '@/hooks/use-is-foreground';

import {
    createPlaybackStore,
    type PlaybackActions,
    type PlaybackClock,
    type PlaybackState,
} from './playback-store';

const PlaybackContext = createContext<StoreApi<PlaybackState> | null>(null);

/** Holds one set's playback, and pauses it whenever the screen is out of sight. */
export const PlaybackProvider: FC<PropsWithChildren> = ({ children }) => {
    const clock = useSharedValue<number | null>(null);
    const [store] = useState(() => createPlaybackStore(clock));
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();

    useEffect(() => {
        if (isFocused && isForeground) return store.getState().actions.pausePlayback;
    }, [store, isFocused, isForeground]);

    return <PlaybackContext value={store}>{children}</PlaybackContext>;
};

const usePlaybackStore = (): StoreApi<PlaybackState> => {
    const store = use(PlaybackContext);
    if (!store) throw new Error('usePlaybackStore was called outside PlaybackProvider');
    return store;
};

export const usePlaybackActions = (): PlaybackActions => usePlaybackStore().getState().actions;

export const usePlaybackClock = (): PlaybackClock => usePlaybackStore().getState().clock;

/** The component renders when the result of `selector` changes shallowly. Select what is displayed. */
export const usePlayback = <Value,>(selector: (state: PlaybackState) => Value): Value =>
    useStore(usePlaybackStore(), useShallow(selector));
