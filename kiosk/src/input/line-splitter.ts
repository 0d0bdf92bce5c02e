/** Bounds the buffer when the bytes hold no line break, as at a wrong baud rate. */
const MAX_LINE_LENGTH = 16_384;

interface LineSplitter {
    pushBytes: (chunk: Uint8Array) => void;
    /** Removes and returns the text after the last line break. */
    takeRemainder: () => string;
}

/** Calls `onLine` for each line that is not empty. */
export const createLineSplitter = (onLine: (line: string) => void): LineSplitter => {
    const decoder = new TextDecoder();
    let remainder = '';

    const takeRemainder = (): string => {
        const text = remainder;
        remainder = '';
        return text;
    };

    return {
        pushBytes: (chunk) => {
            const lines = (remainder + decoder.decode(chunk, { stream: true })).split(/[\r\n]+/);
            remainder = lines.pop() ?? '';
            for (const line of lines) if (line !== '') onLine(line);
            if (remainder.length > MAX_LINE_LENGTH) onLine(takeRemainder());
        },
        takeRemainder,
    };
};
