import type { FastifyInstance } from 'fastify';

import { HOUR_MS } from '../../time';
import type { MaintenanceService } from './service';

/** Runs the cleanup before `app` serves its first request, then hourly until it closes. */
export const scheduleCleanup = (app: FastifyInstance, maintenance: MaintenanceService): void => {
    let timer: NodeJS.Timeout | undefined;

    const runCleanup = (): Promise<void> =>
        maintenance.runCleanup().then(
            (result) => app.log.info(result, 'Cleanup completed'),
            (error: unknown) => app.log.error({ err: error }, 'Cleanup failed'),
        );

    app.addHook('onReady', async () => {
        timer = setInterval(runCleanup, HOUR_MS).unref();
        await runCleanup();
    });
    app.addHook('preClose', async () => clearInterval(timer));
};
