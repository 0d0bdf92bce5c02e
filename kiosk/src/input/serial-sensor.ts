import { setTimeout as sleep } from 'node:timers/promises';

import { SerialPort } from 'serialport';

import { createOutageMonitor, type OutageMonitor, type Sensor } from './sensor';

const RECONNECT_DELAY_MS = 500;
const HANGUP_CHECK_INTERVAL_MS = 500;
/** Opening a port resets most boards, so this exceeds the time that they take to boot. */
const REOPEN_TIMEOUT_MS = 10_000;

/** Resolves once the port has failed, has been silent for too long or `signal` has aborted. */
const readPort = async (
    options: { path: string; baudRate: number },
    monitor: OutageMonitor,
    signal: AbortSignal,
): Promise<void> => {
    const port = new SerialPort({ ...options, autoOpen: false });
    const openError = await new Promise<Error | null>((resolve) => port.open(resolve));
    if (openError) return monitor.reportDisconnected(openError.message.replace(/^Error:? /, ''));

    monitor.reportConnected();
    await new Promise<void>((resolve) => {
        const finish = (): void => {
            clearTimeout(reopenTimer);
            clearInterval(hangupTimer);
            signal.removeEventListener('abort', finish);
            port.removeAllListeners('data');
            resolve();
        };
        const handleFailure = (error: Error | null): void => {
            if (error) monitor.reportDisconnected(error.message);
            finish();
        };
        const reopenTimer = setTimeout(finish, REOPEN_TIMEOUT_MS);
        // After a hangup, reads return 0 bytes, which serialport retries forever. A drain fails.
        const hangupTimer = setInterval(() => {
            if (port.isOpen) port.drain((error) => error && handleFailure(error));
        }, HANGUP_CHECK_INTERVAL_MS);
        port.on('error', handleFailure).on('close', handleFailure);
        if (signal.aborted) return finish();
        signal.addEventListener('abort', finish);
        port.on('data', (chunk: Buffer) => {
            reopenTimer.refresh();
            monitor.reportData(chunk);
        });
    });
    if (port.isOpen) await new Promise((resolve) => port.close(resolve));
};

export const createSerialSensor = (path: string, baudRate: number): Sensor => {
    const controller = new AbortController();
    const { signal } = controller;
    let completion = Promise.resolve();

    const readUntilStopped = async (monitor: OutageMonitor): Promise<void> => {
        while (!signal.aborted) {
            await readPort({ path, baudRate }, monitor, signal);
            await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => {});
        }
        monitor.stop();
    };

    return {
        start: (onEvent) => {
            completion = readUntilStopped(createOutageMonitor(path, onEvent));
        },
        stop: () => {
            controller.abort();
            return completion;
        },
    };
};
