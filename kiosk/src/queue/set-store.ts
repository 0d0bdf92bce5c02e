import type { ErrorResponse } from '@solemap/core';

import { describeError, type WriteLog } from '../log';
import type { Storage } from '../storage/storage';
import { decodeEntry, encodeEntry, type QueueEntry } from './entry';

type Outcome = 'stored' | 'refused' | 'damaged';

export interface SetCounts {
    queued: number;
    refused: number;
    damaged: number;
}

/** Keeps one file per set in `queue/`, `refused/` or `damaged/`. No method rejects. */
export class SetStore {
    /** Whether the disk refused the latest write. Such a set is queued in memory. */
    hasWriteFailed = false;
    private queuedNames = new Set<string>();
    private readonly unsavedEntries = new Map<string, QueueEntry>();
    /** Files that could not be taken out of `queue/`. They are skipped until the next start. */
    private readonly skippedFiles = new Map<string, Outcome>();
    private readonly keptCounts = { refused: 0, damaged: 0 };
    private sequenceNumber = 0;
    private lastTask: Promise<unknown> = Promise.resolve();

    constructor(
        private readonly storage: Storage,
        private readonly writeLog: WriteLog,
    ) {}

    getCounts(): SetCounts {
        return { queued: this.queuedNames.size, ...this.keptCounts };
    }

    /** Oldest first. */
    listNames(): string[] {
        return [...this.queuedNames].sort();
    }

    /** Retries failed writes, and takes in the files that the owner has moved or deleted. */
    refresh(): Promise<void> {
        return this.runExclusively(async () => {
            for (const [name, entry] of this.unsavedEntries) {
                await this.writeEntry(name, entry);
                if (this.hasWriteFailed) break;
            }
            const listFiles = (directory: string): Promise<string[]> =>
                this.storage.listFiles(directory).catch(() => []);
            const names = [...(await listFiles('queue')), ...this.unsavedEntries.keys()];
            this.queuedNames = new Set(names.filter((name) => !this.skippedFiles.has(name)));
            for (const outcome of ['refused', 'damaged'] as const) {
                const skipped = [...this.skippedFiles.values()].filter(
                    (value) => value === outcome,
                );
                this.keptCounts[outcome] = (await listFiles(outcome)).length + skipped.length;
            }
        });
    }

    addEntry(entry: QueueEntry): Promise<void> {
        const time = new Date(entry.timestamp.serverTimeMs).toISOString().replace(/[-:.]/g, '');
        const sequence = String(this.sequenceNumber++).padStart(6, '0');
        const name = `${time}-${sequence}-${entry.upload.uploadId}.json.gz`;
        return this.runExclusively(async () => {
            await this.writeEntry(name, entry);
            this.queuedNames.add(name);
        });
    }

    /** Returns `null` for a damaged file, which it moves to `damaged/`. */
    readEntry(name: string): Promise<QueueEntry | null> {
        return this.runExclusively(async () => {
            const path = `queue/${name}`;
            try {
                return (
                    this.unsavedEntries.get(name) ??
                    (await decodeEntry(await this.storage.readFile(path)))
                );
            } catch (error) {
                this.writeLog(`Moving ${path} to damaged/: ${describeError(error)}`);
                await this.dequeue(name, 'damaged', () =>
                    this.storage.moveFile(path, `damaged/${name}`),
                );
                return null;
            }
        });
    }

    removeEntry(name: string): Promise<void> {
        return this.runExclusively(() =>
            this.dequeue(name, 'stored', () => this.storage.removeFile(`queue/${name}`)),
        );
    }

    /** Moves the entry to `refused/`, with the server's answer in it. */
    refuseEntry(name: string, entry: QueueEntry, refusal: ErrorResponse): Promise<void> {
        this.writeLog(`Moving queue/${name} to refused/: ${refusal.code}: ${refusal.message}`);
        return this.runExclusively(() =>
            this.dequeue(name, 'refused', async () => {
                await this.storage.writeFile(`refused/${name}`, await encodeEntry(entry, refusal));
                await this.storage.removeFile(`queue/${name}`);
            }),
        );
    }

    private async writeEntry(name: string, entry: QueueEntry): Promise<void> {
        try {
            await this.storage.writeFile(`queue/${name}`, await encodeEntry(entry));
            this.unsavedEntries.delete(name);
            this.hasWriteFailed = false;
        } catch (error) {
            if (!this.hasWriteFailed) {
                this.writeLog(`Cannot write queue/${name}: ${describeError(error)}`);
            }
            this.unsavedEntries.set(name, entry);
            this.hasWriteFailed = true;
        }
    }

    private async dequeue(
        name: string,
        outcome: Outcome,
        updateFiles: () => Promise<void>,
    ): Promise<void> {
        await updateFiles().catch((error) => {
            this.writeLog(`Cannot take ${name} out of queue/: ${describeError(error)}`);
            this.skippedFiles.set(name, outcome);
        });
        this.queuedNames.delete(name);
        this.unsavedEntries.delete(name);
        if (outcome !== 'stored') this.keptCounts[outcome]++;
    }

    /** A listing therefore never sees the temporary file of a write in progress. */
    private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
        const result = this.lastTask.then(task);
        this.lastTask = result;
        return result;
    }
}
