import { hasErrorCode, ignoreNotFound } from './errors';

/** The response to a change was lost, and reading its result from the server failed too. */
export class UnconfirmedChangeError extends Error {
    override readonly name = 'UnconfirmedChangeError';
}

/**
 * The server may have applied a `request` whose response was lost. `fetchResult` then finds out: it
 * resolves to the result of the change, or to `false` if there was none. Set `isRepeat` after an
 * `UnconfirmedChangeError` for a change that the server refuses once it has been applied.
 */
export const verifyChange = async <Data>(
    request: Promise<Data>,
    fetchResult: () => Promise<Data | false>,
    isRepeat = false,
): Promise<Data> => {
    try {
        return await request;
    } catch (error) {
        if (!isRepeat && !hasErrorCode(error, 'network', 'invalid_response')) throw error;
        const result = await fetchResult().catch((cause: unknown) => {
            throw new UnconfirmedChangeError('fetchResult failed after a lost response', { cause });
        });
        if (result === false) throw error;
        return result;
    }
};

/** Each field of `changes` must be a field of the record, with the same representation. */
export const includesChanges = (record: object, changes: object): boolean =>
    JSON.stringify(record) === JSON.stringify({ ...record, ...changes });

export const verifyUpdate = <Data extends object>(
    request: Promise<Data>,
    changes: Partial<Record<keyof Data, unknown>>,
    fetchRecord: () => Promise<Data | null>,
): Promise<Data> =>
    verifyChange(request, async () => {
        const record = await fetchRecord();
        return record !== null && includesChanges(record, changes) && record;
    });

/** A record that was already gone counts as deleted. */
export const verifyDeletion = async (
    request: Promise<unknown>,
    fetchRecord: () => Promise<unknown>,
): Promise<void> => {
    await verifyChange(request.catch(ignoreNotFound), () =>
        fetchRecord().then(() => false, ignoreNotFound),
    );
};
