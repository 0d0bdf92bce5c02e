import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createSensor } from './create-sensor';
import { createVirtualPort, hasSocat } from './testing/virtual-port';

const WAIT_OPTIONS = { timeout: 20_000 };

const startSensor = async ({ isPluggedIn = true } = {}) => {
    const port = await createVirtualPort();
    if (!isPluggedIn) await port.unplug();
    const sensor = createSensor(port.path);
    const outages = [];
    let receivedText = '';
    sensor.start((event) => {
        if (event.type === 'data') receivedText += event.chunk;
        else outages.push(event);
    });
    onTestFinished(async () => {
        await sensor.stop();
        await port.close();
    });
    return {
        port,
        expectDelivery: (text) =>
            vi.waitFor(() => {
                port.write(text);
                expect(receivedText).toContain(text);
            }, WAIT_OPTIONS),
        expectOutage: (reason) =>
            vi.waitFor(
                () =>
                    expect(outages.at(-1)).toEqual({
                        type: 'interrupted',
                        reason,
                        message: expect.stringContaining(port.path),
                    }),
                WAIT_OPTIONS,
            ),
    };
};

describe.skipIf(!hasSocat)('serial sensor', () => {
    it('reports a pulled cable and reconnects', async () => {
        const { port, expectDelivery, expectOutage } = await startSensor();
        await expectDelivery('before\n');
        await port.unplug();
        await expectOutage('disconnected');
        await port.plugIn();
        await expectDelivery('after\n');
    });

    it('waits for a port that is missing at start', async () => {
        const { port, expectDelivery, expectOutage } = await startSensor({ isPluggedIn: false });
        await expectOutage('disconnected');
        await port.plugIn();
        await expectDelivery('1,2,3\n');
    });

    it('reports a silent port and resumes', async () => {
        const { expectDelivery, expectOutage } = await startSensor();
        await expectDelivery('before\n');
        await expectOutage('silent');
        await expectDelivery('after\n');
    });
});
