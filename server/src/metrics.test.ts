import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { runQuery } from '../../dev/database/run-query';
import { getOutcome } from '../testing';
import { setUpDeployment } from '../testing/deployment';

describe('metrics', () => {
    const { startService } = setUpDeployment();
    const findMetricsUrl = ({ logEntries }) =>
        logEntries
            .find(({ msg }) => msg.startsWith('Serving metrics'))
            ?.msg.split(' ')
            .at(-1);

    it('are off by default', async () => {
        expect(findMetricsUrl((await startService()).instance)).toBeUndefined();
    });

    it('count uploads and kiosks on a loopback port of their own, without any id', async () => {
        const { environment, instance, user, kiosk } = await startService({ METRICS_PORT: '0' });
        const url = findMetricsUrl(instance);
        const scrapeMetrics = async () => (await fetch(url)).text();
        const { id } = await user.scanKiosk(kiosk);
        const { setId } = await kiosk.storeSet(id);
        await kiosk.postSet(id, { reps: 0 });
        await kiosk.put('/kiosk/health', {
            version: '1.1.0',
            queuedSetCount: 3,
            refusedSetCount: 2,
            sensorFaults: ['left toe'],
        });
        await user.get(`/sets/${setId}`);
        await user.get(`/${randomUUID()}`);
        expect(await getOutcome(user.get('/metrics'))).toBe('404 not_found');

        const text = await scrapeMetrics();

        expect(new URL(url).hostname).toBe('127.0.0.1');
        expect(text).not.toMatch(/[\da-f-]{36}/);
        expect(text.split('\n')).toEqual(
            expect.arrayContaining([
                'solemap_http_request_duration_seconds_count{method="GET",route="/sets/:id",status="200"} 1',
                'solemap_http_request_duration_seconds_count{method="GET",route="unknown",status="404"} 2',
                'solemap_uploads_total{outcome="stored"} 1',
                'solemap_uploads_total{outcome="refused"} 1',
                'solemap_kiosks{status="online"} 1',
                'solemap_kiosks{status="offline"} 0',
                'solemap_kiosk_queued_sets 3',
                'solemap_kiosk_refused_sets 2',
                'solemap_kiosk_sensor_faults 1',
            ]),
        );

        await runQuery(environment.DATABASE_URL, 'alter table kiosks rename to unreadable');
        expect(await scrapeMetrics()).toContain('solemap_uploads_total{outcome="stored"} 1');
        expect(await instance.stop('SIGTERM')).toBe(0);
    });
});
