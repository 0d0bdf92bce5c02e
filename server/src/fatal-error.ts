import { DrizzleQueryError } from 'drizzle-orm';

const describeFailure = (error: unknown): string => {
    if (error instanceof DrizzleQueryError) return describeFailure(error.cause);
    // Node reports a refused connection to a host with several addresses this way, with no message.
    if (error instanceof AggregateError) return error.errors.map(describeFailure).join('; ');
    if (!(error instanceof Error)) return String(error);
    return error.cause ? `${error.message}: ${describeFailure(error.cause)}` : error.message;
};

export const exitWithError = (error: unknown): never => {
    console.error(describeFailure(error));
    process.exit(1);
};
