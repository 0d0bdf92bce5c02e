import * as z from 'zod';

import { idSchema } from '../contract';

/** The server's text message to a kiosk: the pairing that a phone is watching. */
export const liveRequestSchema = z.object({ pairingId: idSchema.nullable() });
export type LiveRequest = z.infer<typeof liveRequestSchema>;

/** A phone's first message. A browser's WebSocket cannot set a header, and URLs get logged. */
export const liveCredentialsSchema = z.object({ accessToken: z.string() });

/** The server pings every socket at this interval, and sends a phone an empty text message. */
export const LIVE_KEEPALIVE_INTERVAL_MS = 5000;

/** Each is 4000 plus the HTTP status of the same meaning. */
export const LIVE_CLOSE_CODES = { unauthorized: 4401, pairingClosed: 4404 } as const;
