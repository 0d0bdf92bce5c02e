import * as z from 'zod';

import type { RoutePlugin } from '../../routing';

export const healthRoutes: RoutePlugin = async (app, { services: { maintenance } }) => {
    app.get(
        '/health',
        {
            config: { isPolled: true },
            exposeHeadRoute: true,
            schema: {
                summary: 'Check that the server can write to its database',
                response: { 200: z.object({ status: z.literal('ok') }) },
            },
        },
        async () => {
            await maintenance.checkHealth();
            return { status: 'ok' as const };
        },
    );
};
