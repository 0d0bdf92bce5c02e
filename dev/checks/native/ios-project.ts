import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { version } from '../../../package.json';

export const checkIosProject = (projectDirectory: string): void => {
    const readFile = (path: string): string => readFileSync(join(projectDirectory, path), 'utf8');
    const infoPlist = readFile('Solemap/Info.plist');

    // iOS prompts only for a permission that has a usage description. The development client
    // finds Metro on the local network, and its build phase deletes that key from a release.
    // The photo library's key satisfies the App Store's scan for PhotoKit; nothing requests it.
    assert.deepEqual(infoPlist.match(/\w+UsageDescription/g)?.sort(), [
        'NSCameraUsageDescription',
        'NSLocalNetworkUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ]);
    const xcodeProject = readFile('Solemap.xcodeproj/project.pbxproj');
    assert.match(xcodeProject, /Delete :NSLocalNetworkUsageDescription/);
    assert.match(
        xcodeProject,
        new RegExp(
            `export SOURCEMAP_FILE=.+/source-maps/ios-${version}-1.map.+react-native-xcode.sh`,
        ),
    );

    for (const language of ['en', 'de', 'es', 'ko']) {
        assert.match(
            readFile(`Solemap/Supporting/${language}.lproj/InfoPlist.strings`),
            /NSCameraUsageDescription.+Solemap.+\n.*NSPhotoLibraryUsageDescription.+Solemap/,
        );
    }
    assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>solemap</);
    assert.match(readFile('Solemap/PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false/);
    assert.match(infoPlist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);

    const appDelegate = readFile('Solemap/AppDelegate.swift');
    // Firebase's plugin only warns when it cannot insert this call.
    assert.match(appDelegate, /FirebaseApp\.configure\(\)/);
    assert.match(appDelegate, /"mmkv".+isExcludedFromBackup = true/s);
};
