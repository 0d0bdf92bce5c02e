import { fileURLToPath } from 'node:url';

/** This file and the bundles are both one directory below the workspace, so one path fits both. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../drizzle', import.meta.url));
