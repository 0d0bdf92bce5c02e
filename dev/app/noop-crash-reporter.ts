import type { CrashReporter } from '@/services';

export const noopCrashReporter: CrashReporter = {
    setUserId: () => {},
    recordError: () => {},
};
