import { useIsFocused } from 'expo-router';
import {
    createContext,
    type FC,
    type PropsWithChildren,
    use,
    useEffect,
    useState,
    useSyncExternalStore,
} from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsForeground } from '@/hooks/use-is-foreground';

import {
    createPlaybackStore,
    type PlaybackActions,
    type PlaybackState,
    type RenderGroup,
} from './playback-store';

const PlaybackContext = createContext<StoreApi<PlaybackState> | null>(null);

/** Holds one set's playback, and pauses it whenever the screen is out of sight. */
export const PlaybackProvider: FC<PropsWithChildren> = ({ children }) => {
    const [store] = useState(createPlaybackStore);
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();

    useEffect(() => {
        if (isFocused && isForeground) return store.getState().actions.pausePlayback;
    }, [store, isFocused, isForeground]);

    return <PlaybackContext value={store}>{children}</PlaybackContext>;
};

export const usePlaybackStore = (): StoreApi<PlaybackState> => {
    const store = use(PlaybackContext);
    if (!store) throw new Error('usePlaybackStore was called outside PlaybackProvider');
    return store;
};

export const usePlaybackActions = (): PlaybackActions => usePlaybackStore().getState().actions;

/**
 * `selector` runs on every animation frame, and the component renders when its result changes
 * shallowly. Select what is displayed, from `renderTimesMs`.
 */
export const usePlayback = <Value,>(selector: (state: PlaybackState) => Value): Value =>
    useStore(usePlaybackStore(), useShallow(selector));

/** Like `usePlayback`, but runs `selector` only on the frames that update `renderGroup`. */
export const useValueAtRenderTime = <Value extends string | number | boolean | null | undefined>(
    renderGroup: RenderGroup,
    selector: (timeMs: number | null) => Value,
): Value => {
    const store = usePlaybackStore();
    const subscribeToGroup = (onChange: () => void): (() => void) =>
        store.subscribe(({ renderTimesMs }, previousState) => {
            if (renderTimesMs[renderGroup] !== previousState.renderTimesMs[renderGroup]) onChange();
        });
    return useSyncExternalStore(subscribeToGroup, () =>
        selector(store.getState().renderTimesMs[renderGroup]),
    );
};
