import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAndroidManifest, withMainApplication } from 'expo/config-plugins';
import manifest from './package.json';

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Up to Android 9 (API 28), expo-image-picker will not open the camera without this permission. */
const withStorageForOldCameras: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    const { manifest } = mod.modResults;
    const others = manifest['uses-permission']?.filter(({ $ }) => $['android:name'] !== WRITE_STORAGE) ?? [];
    const limited = {
      'android:name': WRITE_STORAGE,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...others, { $: limited }];
    return mod;
  });

const START_REACT = '    loadReactNative(this)';
const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const SET_PING = `    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder()
        .pingInterval(15, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }
`;

/** React Native sets no ping, so after the signal returns it would keep using an HTTP/2 connection that has died. */
const withConnectionPing: ConfigPlugin = (base) =>
  withMainApplication(base, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(SET_PING))
      mod.modResults.contents = contents.replace(START_REACT, SET_PING + START_REACT);
    return mod;
  });

const config: ExpoConfig = {
  name: 'Lending',
  slug: 'lending',
  scheme: 'lending',
  version: manifest.version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'org.lending.app' },
  android: {
    package: 'org.lending.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#0066D6' },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    // Without UIScene, a build from Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: '#0066D6' }],
    // Android's own dialogs follow `userInterfaceStyle` only through this.
    'expo-system-ui',
    // From Android 12, moving to a new phone ignores `allowBackup`. These rules leave the token and saved records out.
    ['expo-secure-store', { configureAndroidBackup: true }],
    ['expo-local-authentication', { faceIDPermission: 'Lending uses Face ID to unlock the app.' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Lending uses the camera to photograph collateral.',
        photosPermission: 'Lending lets you choose a photo of collateral.',
        microphonePermission: false,
      },
    ],
  ],
};

export default withConnectionPing(withStorageForOldCameras(config));
