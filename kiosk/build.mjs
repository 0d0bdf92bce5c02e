import { createRequire } from 'node:module';

import { build } from 'esbuild';

const { dependencies } = createRequire(import.meta.url)('./package.json');
const [outputDirectory = 'dist'] = process.argv.slice(2);
const sharedOptions = {
    absWorkingDir: import.meta.dirname,
    bundle: true,
    format: 'esm',
    logLevel: 'warning',
};

// Only the kiosk's own source and @solemap/core are bundled.
await build({
    ...sharedOptions,
    entryPoints: ['src/cli.ts'],
    outdir: outputDirectory,
    external: Object.keys(dependencies),
    platform: 'node',
    target: 'node20',
});
