import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { checkAndroidProject } from './native/android-project';
import { checkIosProject } from './native/ios-project';
import {
    checkChangedSettings,
    checkReleaseBundle,
    checkUrlRefusal,
} from './native/release-bundles';
import { runExpo } from './native/run-expo';

/** Prebuild rewrites package.json, android/ and ios/, so it runs on a copy of its inputs. */
const generateNativeProjects = (directory: string): void => {
    for (const path of ['package.json', 'app.config.ts', 'assets']) {
        cpSync(path, join(directory, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], { cwd: directory });
};

const runChecks = async (directory: string): Promise<void> => {
    generateNativeProjects(directory);
    await checkAndroidProject(join(directory, 'android'));
    console.log('Android project: only the camera prompts; backups hold no token or cache');
    checkIosProject(join(directory, 'ios'));
    console.log('iOS project: only the camera prompts; Firebase starts; backups hold no cache');

    checkUrlRefusal(join(directory, 'bundle'));
    console.log('Release build: refuses a missing or non-HTTPS API or privacy policy address');
    checkChangedSettings(join(directory, 'bundle'));
    console.log('Release build: a changed address replaces the cached one');
    for (const platform of ['ios', 'android']) {
        const summary = checkReleaseBundle(platform, join(directory, 'bundle'));
        console.log(`Release bundle for ${platform}: ${summary}, none from dev/`);
    }
};

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'solemap-native-'));
void runChecks(temporaryDirectory).finally(() => rmSync(temporaryDirectory, { recursive: true }));
