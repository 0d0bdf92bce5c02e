import { WebSocket } from 'ws';

/** Authenticated access to the server. Each `path` starts with a slash. */
export interface Transport {
    sendRequest: (
        path: string,
        init: RequestInit & { headers?: Record<string, string> },
    ) => Promise<Response>;
    openSocket: (path: string) => WebSocket;
}

const MAX_SOCKET_MESSAGE_BYTES = 4096;

export const createHttpTransport = (serverUrl: string, key: string): Transport => {
    const headers = { authorization: `Bearer ${key}` };
    return {
        sendRequest: (path, init) =>
            fetch(serverUrl + path, {
                ...init,
                headers: { ...init.headers, ...headers },
                // A Wi-Fi login page must not receive a set.
                redirect: 'error',
            }),
        openSocket: (path) =>
            new WebSocket(serverUrl + path, { headers, maxPayload: MAX_SOCKET_MESSAGE_BYTES }),
    };
};
