import type { Socket } from 'node:net';

import type { ErrorResponse } from '@solemap/core';
import type { ConnectionError } from 'fastify';

const isMalformedRequest = ({ code }: ConnectionError): boolean =>
    /^HPE_/.test(code) && code !== 'HPE_INVALID_EOF_STATE';

/**
 * Handles a request that Node's HTTP parser did not complete. A stalled or truncated one gets no
 * response, so that its client sees a network error and retries.
 */
export const handleClientError = (error: ConnectionError, socket: Socket): void => {
    if (socket.writable && isMalformedRequest(error)) {
        const body = JSON.stringify({
            code: 'invalid_request',
            message: error.message,
        } satisfies ErrorResponse);
        socket.write(
            [
                'HTTP/1.1 400 Bad Request',
                'Connection: close',
                'Content-Type: application/json',
                `Content-Length: ${Buffer.byteLength(body)}`,
                '',
                body,
            ].join('\r\n'),
        );
    }
    socket.destroy();
};
