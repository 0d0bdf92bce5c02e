import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';

import { listenOnLoopback } from '../../server/addresses';

/** Writes `response` itself, or calls `forward` to pass the request to the server. */
export type Fault = (response: ServerResponse, forward: () => void) => void;

const createResponseFault =
    (status: number, contentType: string, body: string): Fault =>
    (response) =>
        response.writeHead(status, { 'content-type': contentType }).end(body);

export const FAULTS = {
    reset: (response) => response.destroy(),
    /** The server handles the request, and the connection breaks in place of its response. */
    lostResponse: (response, forward) => {
        response.writeHead = () => response.destroy();
        forward();
    },
    silence: () => {},
    badGateway: createResponseFault(502, 'text/plain', 'Bad Gateway'),
    htmlPage: createResponseFault(200, 'text/html; charset=utf-8', '<h1>Maintenance</h1>'),
    emptyBody: createResponseFault(200, 'application/json', ''),
    foreignJson: createResponseFault(200, 'application/json', '{"portal":"sign in"}'),
    unavailable: createResponseFault(
        503,
        'application/json',
        '{"code":"unavailable","message":""}',
    ),
} satisfies Record<string, Fault>;

let closeGateway: (() => void) | undefined;
afterEach(() => closeGateway?.());

/** Puts a proxy that logs requests and injects faults between the app and its test server. */
export const startFakeGateway = async (services: { apiUrl: string }) => {
    const serverUrl = services.apiUrl;
    const routeLog: string[] = [];
    let activeFault: { fault: Fault; route?: string } | undefined;

    const forwardRequest = (incoming: IncomingMessage, response: ServerResponse) => {
        const { method, headers, url } = incoming;
        const outgoing = request(serverUrl + url, { method, headers, agent: false }, (upstream) =>
            upstream.pipe(response.writeHead(upstream.statusCode!, upstream.headers)),
        );
        incoming.pipe(outgoing).on('error', () => response.destroy());
    };

    const server = createServer((incoming, response) => {
        const route = `${incoming.method} ${incoming.url}`;
        const forward = () => forwardRequest(incoming, response);
        routeLog.push(route);
        if (activeFault && (activeFault.route ?? route) === route) {
            activeFault.fault(response, forward);
        } else forward();
    });
    services.apiUrl = await listenOnLoopback(server);
    closeGateway = () => server.close().closeAllConnections();

    return {
        countRequests: (route: string) => routeLog.filter((entry) => entry === route).length,
        /** Without a `route` such as "GET /me", the fault applies to every request. */
        injectFault: (fault: Fault, route?: string) => void (activeFault = { fault, route }),
        clearFault: () => void (activeFault = undefined),
        /** Resolves, once a request for `route` has arrived, to the function that releases it. */
        holdRequest: (route: string) =>
            new Promise<() => void>((resolve) => {
                activeFault = {
                    route,
                    fault: (_, forward) => {
                        activeFault = undefined;
                        resolve(forward);
                    },
                };
            }),
    };
};
