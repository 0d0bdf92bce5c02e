import type { SetSummary, UnconfirmedSet } from '@solemap/core';
import * as z from 'zod';

import { sendRequest } from './auth-session';
import { ignoreNotFound } from './errors';
import { verifyChange } from './lost-response';
import { fetchSet } from './records';
import { responseSchemas } from './response-schemas';

const setListSchema = z
    .object({ sets: responseSchemas.unconfirmedSets })
    .transform((body) => body.sets);

export const fetchUnconfirmedSets = (signal?: AbortSignal): Promise<UnconfirmedSet[]> =>
    sendRequest({ method: 'GET', url: '/unconfirmed-sets', signal, schema: setListSchema });

export const confirmSet = (setId: string): Promise<SetSummary> =>
    verifyChange(
        sendRequest({
            method: 'POST',
            url: `/unconfirmed-sets/${setId}/confirm`,
            schema: responseSchemas.set,
        }),
        async () => (await fetchSet(setId).catch(ignoreNotFound)) ?? false,
    );

export const rejectSet = (setId: string): Promise<void> =>
    verifyChange(sendRequest({ method: 'DELETE', url: `/unconfirmed-sets/${setId}` }), async () =>
        (await fetchUnconfirmedSets()).some(({ id }) => id === setId) ? false : undefined,
    );
