import { type ErrorCode, errorResponseSchema, idSchema } from '@solemap/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { Services } from './services';

export interface RouteContext {
    services: Services;
    publicUrl: string | undefined;
}

export type RoutePlugin = FastifyPluginAsyncZod<RouteContext>;

interface DownloadResponse {
    description: string;
    content: Record<string, { schema: z.ZodUnknown }>;
}

export const idParamsSchema = z.object({ id: idSchema.toLowerCase() });

export const emptyResponseSchema = z.void().meta({ type: 'null', description: 'No body' });

export const describeError = (...codes: ErrorCode[]): typeof errorResponseSchema =>
    errorResponseSchema.describe(
        `The error code ${codes.map((code) => `\`${code}\``).join(' or ')}`,
    );

export const describeDownload = (
    description: string,
    contentTypes: string[],
): DownloadResponse => ({
    description,
    content: Object.fromEntries(contentTypes.map((type) => [type, { schema: z.unknown() }])),
});
