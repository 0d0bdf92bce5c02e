export type WriteLog = (message: string) => void;

/** `fetch` names the reason for a failure only in its `cause`. */
export const describeError = (error: unknown): string => {
    if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
    if (!(error instanceof Error)) return String(error);
    return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
};
