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
    splitting: true,
    platform: 'node',
    target: 'node20',
});

await build({
    ...sharedOptions,
    entryPoints: ['index.html', 'main.tsx', 'styles.css'].map((name) => `src/screen/page/${name}`),
    outdir: `${outputDirectory}/page`,
    loader: { '.html': 'copy', '.ttf': 'file' },
    minify: true,
});
