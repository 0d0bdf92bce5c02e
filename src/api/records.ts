import type {
    Exercise,
    SetSummary,
    TrainingSession,
    UpdateSessionRequest,
    UpdateSetRequest,
} from '@solemap/core';

import { getAuthorizedClient } from './auth-session';

// An id can come from a deep link, so it is encoded as one path segment.
const getSessionPath = (sessionId: string): string => `/sessions/${encodeURIComponent(sessionId)}`;
const getSetPath = (setId: string): string => `/sets/${encodeURIComponent(setId)}`;

export const fetchSessions = async (
    params: { from: string; to: string },
    signal: AbortSignal,
): Promise<TrainingSession[]> =>
    (await getAuthorizedClient().get('/sessions', { params, signal })).data.sessions;

export const fetchSession = async (
    sessionId: string,
    signal: AbortSignal,
): Promise<TrainingSession> =>
    (await getAuthorizedClient().get(getSessionPath(sessionId), { signal })).data;

export const updateSession = async (
    sessionId: string,
    body: UpdateSessionRequest,
): Promise<TrainingSession> =>
    (await getAuthorizedClient().patch(getSessionPath(sessionId), body)).data;

export const deleteSession = async (sessionId: string): Promise<void> => {
    await getAuthorizedClient().delete(getSessionPath(sessionId));
};

export const fetchRecentSets = async (
    params: { limit: number; exercise?: Exercise },
    signal: AbortSignal,
): Promise<SetSummary[]> =>
    (await getAuthorizedClient().get('/sets', { params, signal })).data.sets;

export const fetchSet = async (setId: string): Promise<SetSummary> =>
    (await getAuthorizedClient().get(getSetPath(setId), { params: { frames: false } })).data;

export const fetchPackedFrames = async (setId: string): Promise<Uint8Array> => {
    const path = `${getSetPath(setId)}/frames`;
    const response = await getAuthorizedClient().get(path, { responseType: 'arraybuffer' });
    return new Uint8Array(response.data);
};

export const updateSet = async (setId: string, body: UpdateSetRequest): Promise<SetSummary> =>
    (await getAuthorizedClient().patch(getSetPath(setId), body)).data;

export const deleteSet = async (setId: string): Promise<void> => {
    await getAuthorizedClient().delete(getSetPath(setId));
};
