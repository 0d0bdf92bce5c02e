import { countCodePoints, MAX_COACH_NOTE_LENGTH } from '@solemap/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode, isTransientError } from '@/api/errors';
import { UnconfirmedChangeError } from '@/api/lost-response';
import { fetchSession, updateSession } from '@/api/records';
import { useIsOnline } from '@/hooks/use-is-online';
import {
    hasDraftConflict,
    listDraftSessionIds,
    readCoachNoteDraft,
    removeCoachNoteDraft,
    subscribeToCoachNoteDrafts,
    writeCoachNoteDraft,
} from '@/stores/coach-note-drafts';

import { RETRY_DELAY_MS } from './client';
import { applySessionUpdate } from './record-cache';

/** The pause in typing after which a draft is saved. */
const AUTOSAVE_DELAY_MS = 1500;

type SaveResult = 'saved' | 'removed' | 'conflict';

const saveDraft = async (sessionId: string): Promise<SaveResult> => {
    let session = await fetchSession(sessionId);
    const baseText = session.coachNote ?? '';
    const draft = readCoachNoteDraft(sessionId);
    if (draft && hasDraftConflict(draft, baseText)) {
        applySessionUpdate(session);
        return 'conflict';
    }

    if (draft) {
        const text = draft.text.trim();
        writeCoachNoteDraft(sessionId, { ...draft, baseTexts: [baseText, text] });
        session = await updateSession(sessionId, {
            coachNote: text || null,
            baseCoachNote: session.coachNote,
        });
    }
    applySessionUpdate(session);

    // What was typed during the request remains a draft.
    const savedText = session.coachNote ?? '';
    const text = readCoachNoteDraft(sessionId)?.text ?? savedText;
    if (text.trim() === savedText.trim()) removeCoachNoteDraft(sessionId);
    else writeCoachNoteDraft(sessionId, { text, baseTexts: [savedText] });
    return savedText ? 'saved' : 'removed';
};

/** Saves the draft of the session whose id is the variable. A blank draft removes the note. */
export const useSaveCoachNote = (): UseMutationResult<SaveResult, Error, string> =>
    useMutation({
        mutationFn: saveDraft,
        scope: { id: 'coachNote' },
        // Another phone wrote between the read and the write. The next read finds the conflict.
        retry: (retryIndex, error) => retryIndex === 0 && hasErrorCode(error, 'coach_note_changed'),
        retryDelay: 0,
        onError: (error, sessionId) => {
            if (hasErrorCode(error, 'not_found')) removeCoachNoteDraft(sessionId);
        },
    });

const isDraftValid = (sessionId: string): boolean =>
    countCodePoints(readCoachNoteDraft(sessionId)?.text ?? '') <= MAX_COACH_NOTE_LENGTH;

/** Saves every draft while online, whether or not a screen shows it. */
export const useCoachNoteSync = (): void => {
    const isOnline = useIsOnline();
    const { mutateAsync: saveCoachNote } = useSaveCoachNote();

    useEffect(() => {
        if (!isOnline) return;
        let timer: ReturnType<typeof setTimeout> | undefined;
        let isActive = true;

        const scheduleSave = (delayMs: number): void => {
            clearTimeout(timer);
            if (isActive) timer = setTimeout(saveDrafts, delayMs);
        };
        const scheduleRetry = (error: unknown): void => {
            if (isTransientError(error) || error instanceof UnconfirmedChangeError) {
                scheduleSave(RETRY_DELAY_MS);
            }
        };
        const saveDrafts = (): void =>
            listDraftSessionIds()
                .filter(isDraftValid)
                .forEach((id) => void saveCoachNote(id).catch(scheduleRetry));

        scheduleSave(AUTOSAVE_DELAY_MS);
        const unsubscribe = subscribeToCoachNoteDrafts(() => scheduleSave(AUTOSAVE_DELAY_MS));
        return () => {
            isActive = false;
            clearTimeout(timer);
            unsubscribe();
        };
    }, [isOnline, saveCoachNote]);
};
