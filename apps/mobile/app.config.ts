import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json' with { type: 'json' };

declare const process: { env: Record<string, string | undefined> };

const APPLICATION_ID = 'app.tableside';
const BACKGROUND_COLOR = '#131116';
const MAX_SHARED_IMAGE_COUNT = 20;

const cameraPermissions = {
  cameraPermission:
    'Tableside uses the camera to scan a table’s QR code and to photograph maps, handouts and portraits.',
  microphonePermission: false,
};

/** `assetDirectory` is the path of this workspace's assets, relative to the Expo project. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Tableside',
    slug: 'tableside',
    scheme: 'tableside',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
        NSLocalNetworkUsageDescription:
          'Tableside connects the game master, the TV and the players’ phones over your Wi-Fi.',
        // The share sheet's "Save Image" action requires this key.
        NSPhotoLibraryAddUsageDescription: 'Tableside saves the pictures you export to Photos.',
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptiveIconForeground.png`,
        backgroundImage: `${assetDirectory}/adaptiveIconBackground.png`,
        monochromeImage: `${assetDirectory}/adaptiveIconMonochrome.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
      blockedPermissions: [
        'android.permission.CHANGE_NETWORK_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-build-properties',
        {
          android: {
            // Player Mode connects to ws:// on a LAN address, which has no certificate.
            usesCleartextTraffic: true,
            // From level 37, LAN sockets fail until the app requests ACCESS_LOCAL_NETWORK.
            targetSdkVersion: 36,
          },
        },
      ],
      ['expo-camera', { ...cameraPermissions, recordAudioAndroid: false }],
      'expo-iap',
      [
        'expo-image-picker',
        {
          ...cameraPermissions,
          photosPermission: 'Tableside uses the photos you choose as maps, handouts and portraits.',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-sharing',
        {
          ios: {
            enabled: true,
            appGroupId: `group.${APPLICATION_ID}`,
            extensionBundleIdentifier: `${APPLICATION_ID}.share`,
            activationRule: { supportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT },
          },
          android: {
            enabled: true,
            singleShareMimeTypes: ['image/*'],
            multipleShareMimeTypes: ['image/*'],
          },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash.png`,
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
    ],
  };
}

const config = createAppConfig('./assets');
// This plugin uploads source maps, and would fail a release build that has no Sentry project.
if (process.env.EXPO_PUBLIC_SENTRY_DSN) config.plugins?.push('@sentry/react-native/expo');

export default config;
