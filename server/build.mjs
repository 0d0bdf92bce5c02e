import { readFile } from 'node:fs/promises';

import { build } from 'esbuild';

const [outputDirectory = 'dist'] = process.argv.slice(2);
const { dependencies } = JSON.parse(
    await readFile(new URL('package.json', import.meta.url), 'utf8'),
);

// Only the server's own source and @solemap/core are bundled.
await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['src/main.ts', 'src/cli.ts'],
    outdir: outputDirectory,
    bundle: true,
    external: Object.keys(dependencies),
    platform: 'node',
    format: 'esm',
    target: 'node20',
    logLevel: 'warning',
});
