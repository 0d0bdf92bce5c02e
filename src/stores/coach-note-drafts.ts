import { useSyncExternalStore } from 'react';

import { accountStorage, readJson, writeJson } from '@/storage';

const TEXT_KEY_PREFIX = 'coachNoteDraft:';
const BASE_KEY_PREFIX = 'coachNoteBase:';

export interface CoachNoteDraft {
    text: string;
    /** The saved notes that `text` may replace: the one it was edited from, and one sent since. */
    baseTexts: string[];
}

// On a phone MMKV calls its own listeners asynchronously. A controlled text input whose value
// arrives late resets its caret and any syllable being composed, so these are called at once.
const listeners = new Set<() => void>();

export const subscribeToCoachNoteDrafts = (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
};

export const readCoachNoteDraft = (sessionId: string): CoachNoteDraft | null => {
    const text = readJson<string>(accountStorage, TEXT_KEY_PREFIX + sessionId);
    if (text === undefined) return null;
    return { text, baseTexts: readJson(accountStorage, BASE_KEY_PREFIX + sessionId) ?? [] };
};

const readDraftJson = (sessionId: string): string => JSON.stringify(readCoachNoteDraft(sessionId));

export const writeCoachNoteDraft = (
    sessionId: string,
    { text, baseTexts }: CoachNoteDraft,
): void => {
    if (readDraftJson(sessionId) === JSON.stringify({ text, baseTexts })) return;
    writeJson(accountStorage, TEXT_KEY_PREFIX + sessionId, text);
    writeJson(accountStorage, BASE_KEY_PREFIX + sessionId, baseTexts);
    listeners.forEach((listener) => listener());
};

export const removeCoachNoteDraft = (sessionId: string): void => {
    accountStorage.remove(TEXT_KEY_PREFIX + sessionId);
    accountStorage.remove(BASE_KEY_PREFIX + sessionId);
    listeners.forEach((listener) => listener());
};

export const listDraftSessionIds = (): string[] =>
    accountStorage
        .getAllKeys()
        .filter((key) => key.startsWith(TEXT_KEY_PREFIX))
        .map((key) => key.slice(TEXT_KEY_PREFIX.length));

/** Whether saving `draft` would overwrite a `savedText` that it was not edited from. */
export const hasDraftConflict = ({ text, baseTexts }: CoachNoteDraft, savedText: string): boolean =>
    !['', text.trim(), ...baseTexts].includes(savedText);

/** The unsaved coach note of a session, shared by every screen that shows the note. */
export const useCoachNoteDraft = (sessionId: string): CoachNoteDraft | null =>
    // Snapshots are compared by identity, which a string keeps between reads.
    JSON.parse(useSyncExternalStore(subscribeToCoachNoteDrafts, () => readDraftJson(sessionId)));
