import { speak, stop } from 'expo-speech';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground } from '@/hooks/use-is-foreground';

/** Returns a function that speaks `text` in the app's language, over the user's music. */
export const useSpeech = (): ((text: string) => void) => {
    const { i18n } = useTranslation();
    const isForeground = useIsForeground();
    const hasSpokenRef = useRef(false);

    // iOS would finish a suspended sentence on return. On Android, `stop` alone starts the engine.
    useEffect(() => {
        if (!isForeground && hasSpokenRef.current) void stop();
    }, [isForeground]);

    return (text) => {
        if (!isForeground) return;
        hasSpokenRef.current = true;
        speak(text, {
            // Android reads the whole value as a language code, so it must have no region.
            language: i18n.language,
            // The app's audio session would stop other audio for good. The system's only ducks it.
            useApplicationAudioSession: false,
        });
    };
};
