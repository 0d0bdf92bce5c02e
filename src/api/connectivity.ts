import * as z from 'zod';

import { sendPublicRequest } from './auth-session';

const healthSchema = z.object({ status: z.string() });

/** The API session turns the outcome into the online status, so it is not returned. */
export const probeServer = async (): Promise<void> => {
    await sendPublicRequest({ method: 'GET', url: '/health', schema: healthSchema }).catch(
        () => undefined,
    );
};
