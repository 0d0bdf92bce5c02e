import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createBatchPublisher, unpackValues } from './value-batches';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const listValues = (payloads) => {
    const entries = [];
    for (const payload of payloads) unpackValues(payload, (...entry) => entries.push(entry));
    return entries;
};

test('splits a batch into payloads that fit a notification', async () => {
    const sendPayloads = vi.fn();
    const publishValue = createBatchPublisher(sendPayloads);
    const entries = Array.from({ length: 1000 }, (_, index) => [`topic${index}`, `value${index}`]);

    for (const [topic, value] of entries) publishValue(topic, value);
    await vi.runAllTimersAsync();

    const [[payloads]] = sendPayloads.mock.calls;
    expect(payloads.map(({ length }) => length < 8000)).toEqual([true, true, true]);
    expect(listValues(payloads)).toEqual(entries);
});

test('sends only the newest value of a topic after a slow batch', async () => {
    const sendPayloads = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    const publishValue = createBatchPublisher(sendPayloads);

    for (const value of ['1', '2', '3']) {
        publishValue('topic', value);
        await vi.advanceTimersByTimeAsync(100);
    }
    await vi.runAllTimersAsync();

    expect(sendPayloads.mock.calls.map(([payloads]) => listValues(payloads))).toEqual([
        [['topic', '1']],
        [['topic', '3']],
    ]);
});
