const BATCH_DELAY_MS = 10;
/** PostgreSQL's limit for one notification is 7,999 bytes. */
const MAX_PAYLOAD_LENGTH = 7999;

type PublishValue = (topic: string, value: string) => void;

const toPayloads = (values: Map<string, string>): string[] => {
    const payloads = [''];
    for (const [topic, value] of values) {
        const entry = `${topic} ${value} `;
        if (payloads[payloads.length - 1].length + entry.length > MAX_PAYLOAD_LENGTH) {
            payloads.push('');
        }
        payloads[payloads.length - 1] += entry;
    }
    return payloads;
};

/** Calls `publishValue` for each value in one payload of a batch. */
export const unpackValues = (payload: string, publishValue: PublishValue): void => {
    const fields = payload.split(' ');
    for (let index = 1; index < fields.length; index += 2) {
        publishValue(fields[index - 1], fields[index]);
    }
};

/**
 * Sends the newest value of each topic. One batch is in flight at a time, so values stay in order
 * and a slow database builds no backlog. `sendPayloads` must not reject.
 */
export const createBatchPublisher = (
    sendPayloads: (payloads: string[]) => Promise<unknown> | undefined,
): PublishValue => {
    const unsentValues = new Map<string, string>();
    let isBatchPending = false;

    const scheduleBatch = (): void => {
        isBatchPending = unsentValues.size > 0;
        if (isBatchPending) setTimeout(sendBatch, BATCH_DELAY_MS);
    };
    const sendBatch = async (): Promise<void> => {
        const payloads = toPayloads(unsentValues);
        unsentValues.clear();
        await sendPayloads(payloads);
        scheduleBatch();
    };

    return (topic, value) => {
        unsentValues.set(topic, value);
        if (!isBatchPending) scheduleBatch();
    };
};
