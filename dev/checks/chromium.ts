import which from 'which';

export const getChromiumPath = (): string => {
    const configuredPath = process.env.CHROMIUM_PATH;
    const candidates = configuredPath
        ? [configuredPath]
        : ['chromium', 'chromium-browser', 'google-chrome'];
    const path = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!path) {
        throw new Error(
            `Chromium was not found (tried ${candidates.join(', ')}). ` +
                'Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
        );
    }
    return path;
};
