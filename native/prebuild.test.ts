import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');
const squeezed = (path) => read(path).replace(/>\s+</g, '><');

beforeAll(() => {
    for (const path of ['package.json', 'app.config.ts', 'tsconfig.json', 'config', 'assets'])
        cpSync(path, join(copy, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
        cwd: copy,
        stdio: 'pipe',
    });
});

afterAll(() => rmSync(copy, { recursive: true }));

test('leaves package.json as it is', () => expect(read('package.json')).toBe(readFileSync('package.json', 'utf8')));

test.each([
    ['backs up the estimates', '<key>RCTAsyncStorageExcludeFromBackup</key><false/>'],
    ['has the text that the upload check wants', '<key>NSPhotoLibraryUsageDescription</key><string>Creator Toolkit'],
    ['says why it adds photos', '<key>NSPhotoLibraryAddUsageDescription</key><string>Creator Toolkit'],
    ['is never mirrored', '<key>ExpoLocalization_supportsRTL</key><false/>'],
    ['opens its links', '<key>CFBundleURLSchemes</key><array><string>creator-toolkit</string>'],
])('the iOS project %s', (_, entry) => expect(squeezed('ios/CreatorToolkit/Info.plist')).toContain(entry));

describe('the Android project', () => {
    const manifest = () => squeezed('android/app/src/main/AndroidManifest.xml');

    test.each([
        [
            'takes shared text',
            '<action android:name="android.intent.action.SEND"/><data android:mimeType="text/plain"/>',
        ],
        ['opens its links', '<data android:scheme="creator-toolkit"/>'],
        ['takes them in the app that is running', 'android:launchMode="singleTask"'],
        ['is never mirrored', 'android:supportsRtl="false"'],
        ['backs up the estimates', 'android:allowBackup="true"'],
    ])('%s', (_, entry) => expect(manifest()).toContain(entry));

    test('announces a share by the app’s own scheme', () =>
        expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
            /"share_into_scheme"[^>]*>creator-toolkit</,
        ));

    test('declares no permission to read anything', () => {
        const declared = manifest().matchAll(
            /<uses-permission android:name="android\.permission\.(\w+)"(?! tools:node="remove")/g,
        );
        expect([...declared].map(([, name]) => name)).toEqual(['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
    });
});
