import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '../..');
export const ARTIFACTS_DIRECTORY = join(ROOT_DIRECTORY, 'artifacts');
