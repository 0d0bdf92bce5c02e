import { scripts } from '../../package.json';

/** The options that `npm run server:start` passes to Node. */
export const SERVER_NODE_OPTIONS: string[] = scripts['server:start'].match(/--\S+/g) ?? [];
