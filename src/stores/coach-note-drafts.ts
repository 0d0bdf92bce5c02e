import { useSyncExternalStore } from 'react';

import { accountStorage, readJson, writeJson } from '@/storage';

// On a phone MMKV calls its own listeners asynchronously. A controlled text input whose value
// arrives late resets its caret and any syllable being composed, so these are called at once.
const listeners = new Set<() => void>();

const subscribeToDrafts = (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
};

const getStorageKey = (sessionId: string): string => `coachNoteDraft:${sessionId}`;

export const readCoachNoteDraft = (sessionId: string): string | undefined =>
    readJson<string>(accountStorage, getStorageKey(sessionId));

export const writeCoachNoteDraft = (sessionId: string, text: string): void => {
    writeJson(accountStorage, getStorageKey(sessionId), text);
    listeners.forEach((listener) => listener());
};

export const removeCoachNoteDraft = (sessionId: string): void => {
    accountStorage.remove(getStorageKey(sessionId));
    listeners.forEach((listener) => listener());
};

/** The unsaved text of a session's coach note, shared by every screen that shows the note. */
export const useCoachNoteDraft = (sessionId: string): string | undefined =>
    useSyncExternalStore(subscribeToDrafts, () => readCoachNoteDraft(sessionId));
