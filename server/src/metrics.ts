import { type KioskHealth, sumValues } from '@solemap/core';
import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

import { getKioskStatus, KIOSK_STATUSES, type KioskService } from './modules/kiosks/service';
import { SECOND_MS } from './time';

const UPLOAD_OUTCOMES = ['stored', 'repeated', 'refused', 'deferred'] as const;

/** A kiosk sends a deferred upload again, and a refused one never. */
const getUploadOutcome = (statusCode: number): (typeof UPLOAD_OUTCOMES)[number] => {
    if (statusCode < 400) return statusCode === 201 ? 'stored' : 'repeated';
    return statusCode >= 500 || [401, 429].includes(statusCode) ? 'deferred' : 'refused';
};

/** No label holds an id or a URL, so the number of series is bounded. */
const addRequestMetrics = (app: FastifyInstance, registry: Registry): void => {
    const durations = new Histogram({
        name: 'solemap_http_request_duration_seconds',
        help: 'The duration of the requests that this instance answered',
        labelNames: ['method', 'route', 'status'],
        registers: [registry],
    });
    const uploads = new Counter({
        name: 'solemap_uploads_total',
        help: 'The uploads that this instance answered',
        labelNames: ['outcome'],
        registers: [registry],
    });
    // `increase()` misses the first event of a series that did not exist before it.
    for (const outcome of UPLOAD_OUTCOMES) uploads.inc({ outcome }, 0);

    app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
        const route = routeOptions.url ?? 'unknown';
        durations.observe({ method, route, status: statusCode }, elapsedTime / SECOND_MS);
        if (route === '/kiosk/sets') uploads.inc({ outcome: getUploadOutcome(statusCode) });
        done();
    });
};

const createKioskRegistry = async ({ listKiosks }: KioskService): Promise<Registry> => {
    const kiosks = await listKiosks();
    const registers = [new Registry()];
    const kioskCounts = new Gauge({
        name: 'solemap_kiosks',
        help: 'The kiosks of all instances',
        labelNames: ['status'],
        registers,
    });
    for (const status of KIOSK_STATUSES) kioskCounts.set({ status }, 0);
    for (const kiosk of kiosks) kioskCounts.inc({ status: getKioskStatus(kiosk) });

    const reports = kiosks.flatMap(({ health, isRevoked }) => (health && !isRevoked ? health : []));
    const addSum = (name: string, help: string, getValue: (health: KioskHealth) => number): void =>
        new Gauge({ name, help, registers }).set(sumValues(reports.map(getValue)));
    addSum(
        'solemap_kiosk_queued_sets',
        'Sets that await upload',
        (health) => health.queuedSetCount,
    );
    addSum(
        'solemap_kiosk_refused_sets',
        'Refused sets that kiosks hold',
        (health) => health.refusedSetCount,
    );
    addSum(
        'solemap_kiosk_sensor_faults',
        'Reported sensor faults',
        (health) => health.sensorFaults.length,
    );
    return registers[0];
};

/** Instruments `app`, which must not be ready yet. Returns the server of `GET /metrics`. */
export const createMetricsServer = (
    app: FastifyInstance,
    kiosks: KioskService,
): FastifyInstance => {
    const registry = new Registry();
    collectDefaultMetrics({ register: registry });
    addRequestMetrics(app, registry);

    const server = fastify({ forceCloseConnections: true });
    server.get('/metrics', async (_request, reply) => {
        // The other metrics matter most while the database is unavailable.
        const kioskRegistry = await createKioskRegistry(kiosks).catch((error: unknown) => {
            app.log.warn({ err: error }, 'Kiosk metrics failed');
            return new Registry();
        });
        reply.type(registry.contentType);
        return Registry.merge([registry, kioskRegistry]).metrics();
    });
    app.addHook('onClose', () => server.close());
    return server;
};
