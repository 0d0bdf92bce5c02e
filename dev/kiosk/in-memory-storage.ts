import { posix } from 'node:path';

import type { Storage } from '@solemap/kiosk/storage/storage';

export class InMemoryKioskStorage implements Storage {
    readonly files = new Map<string, Buffer>();
    isFull = false;

    async listFiles(directory: string): Promise<string[]> {
        return [...this.files.keys()]
            .filter((path) => posix.dirname(path) === directory)
            .map((path) => posix.basename(path));
    }

    async readFile(path: string): Promise<Buffer> {
        const content = this.files.get(path);
        if (!content) throw new Error(`ENOENT: ${path}`);
        return content;
    }

    async writeFile(path: string, content: Buffer): Promise<void> {
        if (this.isFull) throw new Error(`ENOSPC: ${path}`);
        this.files.set(path, content);
    }

    async moveFile(sourcePath: string, targetPath: string): Promise<void> {
        this.files.set(targetPath, await this.readFile(sourcePath));
        this.files.delete(sourcePath);
    }

    async removeFile(path: string): Promise<void> {
        this.files.delete(path);
    }
}
