import { once } from 'node:events';
import { PassThrough } from 'node:stream';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createStreamSensor } from './stream-sensor';

describe('stream sensor', () => {
    it('reports a silence once, then the data and the end', async () => {
        vi.useFakeTimers();
        onTestFinished(vi.useRealTimers);
        const stream = new PassThrough();
        const events = [];
        createStreamSensor('stdin', () => stream).start((event) => events.push(event));

        vi.advanceTimersByTime(10_000);
        await once(stream.end('1,2\n'), 'close');
        vi.advanceTimersByTime(10_000);

        expect(events).toEqual([
            { type: 'interrupted', reason: 'silent', message: 'No data from stdin for 2000 ms' },
            { type: 'data', chunk: Buffer.from('1,2\n') },
            { type: 'ended' },
        ]);
    });
});
