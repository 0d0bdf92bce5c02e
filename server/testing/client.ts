import type { FastifyInstance, InjectOptions } from 'fastify';

export interface TestRequest {
    method: string;
    path: string;
    /** A Buffer is sent as it is, and anything else as JSON. */
    body?: unknown;
    headers?: Record<string, string>;
    /** Only the inject transport can choose it. */
    remoteAddress?: string;
}

export interface TestResponse {
    status: number;
    headers: Record<string, unknown>;
    body: any;
    bytes: Buffer;
}

export type Transport = (request: TestRequest) => Promise<TestResponse>;

const serializeBody = (body: unknown) =>
    body === undefined
        ? undefined
        : Buffer.from(Buffer.isBuffer(body) ? body : JSON.stringify(body));

const getHeaders = ({ body, headers }: TestRequest) => ({
    ...(body !== undefined && { 'content-type': 'application/json' }),
    ...headers,
});

const toResponse = (status: number, headers: Record<string, unknown>, bytes: Buffer) => {
    const isJson = String(headers['content-type']).startsWith('application/json');
    return { status, headers, bytes, body: isJson ? JSON.parse(bytes.toString()) : undefined };
};

export const createInjectTransport =
    (app: FastifyInstance): Transport =>
    async (request) => {
        const response = await app.inject({
            method: request.method as InjectOptions['method'],
            url: request.path,
            headers: getHeaders(request),
            payload: serializeBody(request.body),
            remoteAddress: request.remoteAddress,
        });
        return toResponse(response.statusCode, response.headers, response.rawPayload);
    };

export const createHttpTransport =
    (baseUrl: string): Transport =>
    async (request) => {
        const response = await fetch(baseUrl + request.path, {
            method: request.method,
            headers: getHeaders(request),
            body: serializeBody(request.body),
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        return toResponse(response.status, Object.fromEntries(response.headers), bytes);
    };

export const createClient = (transport: Transport, getToken?: () => string) => {
    const send: Transport = ({ headers, ...request }) =>
        transport({
            ...request,
            headers: { ...(getToken && { authorization: `Bearer ${getToken()}` }), ...headers },
        });
    const bindMethod =
        (method: string) => (path: string, body?: unknown, options?: Partial<TestRequest>) =>
            send({ method, path, body, ...options });

    return {
        send,
        get: (path: string, headers?: TestRequest['headers']) =>
            send({ method: 'GET', path, headers }),
        post: bindMethod('POST'),
        put: bindMethod('PUT'),
        patch: bindMethod('PATCH'),
        delete: bindMethod('DELETE'),
    };
};

/** Returns the status, and the error code after it if there is one: `204`, `410 expired`. */
export const getOutcome = async (response: TestResponse | Promise<TestResponse>) => {
    const { status, body } = await response;
    return body?.code ? `${status} ${body.code}` : `${status}`;
};
