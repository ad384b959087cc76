import { execFile } from 'node:child_process';
import { cp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { EXPO_ENV } from './build-web';
import { StepFailed } from './steps';

/** Inside the workspace, so that its packages are found. */
const SCRATCH = 'mobile/.expo/prebuild';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const APPLICATION = 'android/app/src/main/java/org/lending/app/MainApplication.kt';
const PLIST = 'ios/Lending/Info.plist';
const DELEGATE = 'ios/Lending/AppDelegate.swift';

const removed = (name: string): RegExp => new RegExp(`permission\\.${name}" tools:node="remove"`);
const has = (pattern: RegExp) => (text: string) => pattern.test(text);
const hasOnly = (pattern: RegExp, names: string[]) => (text: string) =>
  (text.match(pattern) ?? []).sort().join() === names.join();

const CHECKS: [file: string, promise: string, holds: (text: string) => boolean][] = [
  [MANIFEST, 'turns backups off', has(/android:allowBackup="false"/)],
  [
    MANIFEST,
    'keeps data out of a move to a new phone',
    has(/android:dataExtractionRules="@xml\/secure_store/),
  ],
  [MANIFEST, 'allows no plain HTTP', (text) => !text.includes('usesCleartextTraffic="true"')],
  [MANIFEST, 'opens lending:// links', has(/android:scheme="lending"/)],
  [
    MANIFEST,
    'asks for storage only up to Android 9',
    has(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/),
  ],
  [
    MANIFEST,
    'adds no other permission',
    hasOnly(/(?<=uses-permission android:name="android\.permission\.)\w+(?="(?! tools:node="remove"))/g, [
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  ],
  [
    MANIFEST,
    "removes the libraries' unused permissions",
    (text) =>
      ['SYSTEM_ALERT_WINDOW', 'RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'ACCESS_WIFI_STATE', 'VIBRATE'].every(
        (name) => removed(name).test(text),
      ),
  ],
  [
    APPLICATION,
    'pings idle connections',
    has(/setOkHttpClientFactory[^]*pingInterval[^]*loadReactNative\(this\)/),
  ],
  [PLIST, 'adopts UIScene', has(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/)],
  [DELEGATE, 'leaves the window to the scene', has(/ExpoReactNativeFactoryProvider/)],
  [PLIST, 'allows no plain HTTP', has(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/)],
  [PLIST, 'opens lending:// links', has(/CFBundleURLSchemes[^]*<string>lending<\/string>/)],
  [
    PLIST,
    'explains the camera, Face ID and photos in our words, and asks for nothing else',
    (text) =>
      hasOnly(/NS\w+(?=UsageDescription)/g, ['NSCamera', 'NSFaceID', 'NSPhotoLibrary'])(text) &&
      !/UsageDescription<\/key>\s*<string>(?!Lending )/.test(text),
  ],
];

/** Generates the Android and iOS projects, which needs neither SDK, and checks what they declare. */
export async function checkNativeProjects(): Promise<void> {
  await rm(SCRATCH, { recursive: true, force: true });
  try {
    for (const name of ['app.config.ts', 'package.json', 'assets'])
      await cp(join('mobile', name), join(SCRATCH, name), { recursive: true });
    const env = { ...process.env, ...EXPO_ENV, CI: '1', EXPO_NO_GIT_STATUS: '1' };
    const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
    await promisify(execFile)(process.execPath, [expo, 'prebuild', '--no-install'], { cwd: SCRATCH, env });
    const broken: string[] = [];
    for (const [file, promise, holds] of CHECKS)
      if (!holds(await readFile(join(SCRATCH, file), 'utf8'))) broken.push(`${file} no longer ${promise}`);
    if (broken.length > 0) throw new StepFailed(broken.join('\n  '));
  } finally {
    await rm(SCRATCH, { recursive: true, force: true });
  }
}
