import type { FastifyRequest } from 'fastify';

const PROXY_HEADER_NAMES = ['forwarded', 'x-forwarded-for', 'x-forwarded-proto'];

/**
 * Returns the base of a link whose path is a credential. Without `publicUrl` it is `https://`,
 * whatever `TRUST_PROXY` is, unless `request` names a port and has no header of a proxy.
 */
export const getLinkBaseUrl = (request: FastifyRequest, publicUrl: string | undefined): string => {
    const { headers, host, port } = request;
    const isDirect = Boolean(port) && !PROXY_HEADER_NAMES.some((name) => name in headers);
    return publicUrl ?? `${isDirect ? 'http' : 'https'}://${host}`;
};
