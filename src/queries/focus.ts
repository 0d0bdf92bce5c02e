import type { Focus } from '@solemap/core';

import { useUser } from './user';

/** The account's focus, or `null` if it has none or the user is not loaded. */
export const useFocus = (): Focus | null => useUser().data?.focus ?? null;
