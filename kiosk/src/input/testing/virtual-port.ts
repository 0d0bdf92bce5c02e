import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import which from 'which';

export const hasSocat = which.sync('socat', { nothrow: true }) !== null;

export interface VirtualPort {
    /** The device that the kiosk opens. It does not exist while the port is unplugged. */
    path: string;
    /** Opening a port discards what was written before. */
    write: (text: string | Uint8Array) => void;
    unplug: () => Promise<void>;
    plugIn: () => Promise<void>;
    close: () => Promise<void>;
}

/** A serial device on a pseudo-terminal, plugged in. */
export const createVirtualPort = async (): Promise<VirtualPort> => {
    const directory = await mkdtemp(join(tmpdir(), 'solemap-port-'));
    const path = join(directory, 'tty');
    let socat: ChildProcess | undefined;

    const plugIn = async () => {
        socat = spawn('socat', ['-u', 'STDIN', `PTY,link=${path},rawer`], {
            stdio: ['pipe', 'ignore', 'ignore'],
        });
        // Unplugging breaks the pipe under pending writes.
        socat.stdin?.on('error', () => {});
        while (!existsSync(path)) await sleep(10);
    };

    const unplug = async () => {
        const child = socat;
        socat = undefined;
        // First, because another test may be given the pseudo-terminal that the link points to.
        await rm(path, { force: true });
        if (child?.kill('SIGKILL')) await once(child, 'exit');
    };

    await plugIn();
    return {
        path,
        write: (text) => void socat?.stdin?.write(text),
        unplug,
        plugIn,
        close: async () => {
            await unplug();
            await rm(directory, { recursive: true, force: true });
        },
    };
};
