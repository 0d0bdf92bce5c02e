import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import ts from 'typescript';
import { expect, it } from 'vitest';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const SOURCE_DIRECTORIES = ['src', 'packages/core/src', 'server/src', 'kiosk/src'];
const COMPILER_OPTIONS = {
    moduleResolution: ts.ModuleResolutionKind.Bundler,
    paths: { '@/*': [join(ROOT_DIRECTORY, 'src/*')] },
};

const listImportedPaths = (path) =>
    ts
        .preProcessFile(readFileSync(path, 'utf8'))
        .importedFiles.filter(({ fileName }) => /^(\.|@\/)/.test(fileName))
        .flatMap(
            ({ fileName }) =>
                ts.resolveModuleName(fileName, path, COMPILER_OPTIONS, ts.sys).resolvedModule
                    ?.resolvedFileName ?? [],
        );

// The cycle rules of ESLint and knip skip type-only imports.
it('finds no import cycle in the source, type-only imports included', () => {
    const visitedPaths = new Set();
    const cycles = [];
    const visitFile = (path, importers) => {
        if (importers.includes(path)) {
            const cycle = importers.slice(importers.indexOf(path));
            cycles.push(cycle.map((member) => relative(ROOT_DIRECTORY, member)));
        }
        if (visitedPaths.has(path)) return;
        visitedPaths.add(path);
        for (const imported of listImportedPaths(path)) visitFile(imported, [...importers, path]);
    };

    const paths = ts.sys.readDirectory(ROOT_DIRECTORY, ['.ts', '.tsx'], [], SOURCE_DIRECTORIES);
    for (const path of paths) visitFile(path, []);

    expect(paths).not.toEqual([]);
    expect(cycles).toEqual([]);
});
