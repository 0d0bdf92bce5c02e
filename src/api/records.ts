import {
    type Exercise,
    type SetSummary,
    type ShareLinkRequest,
    shareLinkResponseSchema,
    type TrainingSession,
    type UpdateSessionRequest,
    type UpdateSetRequest,
} from '@solemap/core';
import * as z from 'zod';

import { sendRequest } from './auth-session';
import { verifyChange, verifyDeletion, verifyUpdate } from './lost-response';
import { responseSchemas } from './response-schemas';

const sessionListSchema = z
    .object({ sessions: responseSchemas.sessions })
    .transform((body) => body.sessions);
const setListSchema = z.object({ sets: responseSchemas.sets }).transform((body) => body.sets);
const shareUrlSchema = shareLinkResponseSchema.transform((body) => body.url);
const bytesSchema = z.custom<ArrayBuffer>().transform((buffer) => new Uint8Array(buffer));

// An id can come from a deep link, so it is encoded as one path segment.
const getSessionPath = (sessionId: string): string => `/sessions/${encodeURIComponent(sessionId)}`;
const getShareLinksPath = (sessionId: string): string => `${getSessionPath(sessionId)}/share-links`;
const getSetPath = (setId: string): string => `/sets/${encodeURIComponent(setId)}`;

export const fetchSessions = (
    params: { from: string; to: string },
    signal?: AbortSignal,
): Promise<TrainingSession[]> =>
    sendRequest({ method: 'GET', url: '/sessions', params, signal, schema: sessionListSchema });

export const fetchSession = (sessionId: string, signal?: AbortSignal): Promise<TrainingSession> =>
    sendRequest({
        method: 'GET',
        url: getSessionPath(sessionId),
        signal,
        schema: responseSchemas.session,
    });

export const updateSession = (
    sessionId: string,
    data: UpdateSessionRequest,
): Promise<TrainingSession> =>
    verifyUpdate(
        sendRequest({
            method: 'PATCH',
            url: getSessionPath(sessionId),
            data,
            schema: responseSchemas.session,
        }),
        { coachNote: data.coachNote },
        () => fetchSession(sessionId),
    );

export const deleteSession = (sessionId: string): Promise<void> =>
    verifyDeletion(sendRequest({ method: 'DELETE', url: getSessionPath(sessionId) }), () =>
        fetchSession(sessionId),
    );

export const createShareLink = (sessionId: string, data: ShareLinkRequest): Promise<string> =>
    sendRequest({
        method: 'POST',
        url: getShareLinksPath(sessionId),
        data,
        schema: shareUrlSchema,
    });

/** The request is idempotent, so repeating it verifies one whose response was lost. */
export const deleteShareLinks = async (sessionId: string): Promise<void> => {
    const sendDeletion = (): Promise<unknown> =>
        sendRequest({ method: 'DELETE', url: getShareLinksPath(sessionId) });
    await verifyChange(sendDeletion(), sendDeletion);
};

export const fetchRecentSets = (
    params: { limit: number; exercise?: Exercise },
    signal?: AbortSignal,
): Promise<SetSummary[]> =>
    sendRequest({ method: 'GET', url: '/sets', params, signal, schema: setListSchema });

export const fetchSet = (setId: string): Promise<SetSummary> =>
    sendRequest({
        method: 'GET',
        url: getSetPath(setId),
        params: { frames: false },
        schema: responseSchemas.set,
    });

export const fetchPackedFrames = (setId: string): Promise<Uint8Array> =>
    sendRequest({
        method: 'GET',
        url: `${getSetPath(setId)}/frames`,
        responseType: 'arraybuffer',
        schema: bytesSchema,
    });

export const updateSet = (setId: string, data: UpdateSetRequest): Promise<SetSummary> =>
    verifyUpdate(
        sendRequest({ method: 'PATCH', url: getSetPath(setId), data, schema: responseSchemas.set }),
        data,
        () => fetchSet(setId),
    );

export const deleteSet = (setId: string): Promise<void> =>
    verifyDeletion(sendRequest({ method: 'DELETE', url: getSetPath(setId) }), () =>
        fetchSet(setId),
    );
