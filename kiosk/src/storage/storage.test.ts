import fs from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { openDiskStorage } from './storage';

const CONTENT = Buffer.from('0123456789');

const setUpStorage = async () => {
    const directory = await mkdtemp(join(tmpdir(), 'solemap-kiosk-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    return { directory, storage: await openDiskStorage(directory) };
};

it('creates directories as needed, and files that only their owner can read', async () => {
    const { directory, storage } = await setUpStorage();
    expect(await storage.listFiles('queue')).toEqual([]);
    await storage.writeFile('queue/set', CONTENT);
    await storage.moveFile('queue/set', 'damaged/set');
    expect(await storage.readFile('damaged/set')).toEqual(CONTENT);
    expect((await stat(join(directory, 'damaged/set'))).mode & 0o777).toBe(0o600);
});

it('rejects a short write, and leaves no partial file', async () => {
    const { storage } = await setUpStorage();
    vi.spyOn(fs, 'write').mockImplementationOnce(
        (descriptor, content, _offset, _length, _position, onDone) =>
            onDone(null, fs.writeSync(descriptor, content, 0, 4)),
    );
    onTestFinished(() => void vi.restoreAllMocks());
    await expect(storage.writeFile('queue/set', CONTENT)).rejects.toThrow(
        'Wrote only 4 of 10 bytes',
    );
    expect(await storage.listFiles('queue')).toEqual([]);
});
