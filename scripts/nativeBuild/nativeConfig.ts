import assert from 'node:assert/strict';
import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { runInMobileProject } from './mobileProject.ts';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: { manifest: AndroidManifest };
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
    };
  };
}

function checkAndroidPermissions({ manifest }: AndroidManifest): void {
  const permissions = (manifest['uses-permission'] ?? []).map(({ $: attributes }) => [
    attributes['android:name'].replace('android.permission.', ''),
    attributes['tools:node'] === 'remove' ? 'blocked' : 'requested',
  ]);
  assert.deepEqual(Object.fromEntries(permissions), {
    'com.android.vending.BILLING': 'requested',
    CAMERA: 'requested',
    INTERNET: 'requested',
    VIBRATE: 'requested',
    WRITE_EXTERNAL_STORAGE: 'requested',
    CHANGE_NETWORK_STATE: 'blocked',
    READ_EXTERNAL_STORAGE: 'blocked',
    RECORD_AUDIO: 'blocked',
    SYSTEM_ALERT_WINDOW: 'blocked',
  });
}

function checkAndroidApplication({ manifest }: AndroidManifest): void {
  const application = manifest.application?.[0];
  assert.partialDeepStrictEqual(application?.$, {
    'android:usesCleartextTraffic': 'true',
    'android:allowBackup': 'false',
  });

  const imageActions = application?.activity?.[0]?.['intent-filter']
    ?.filter((filter) => filter.data?.some((data) => data.$['android:mimeType'] === 'image/*'))
    .map((filter) => filter.action?.[0]?.$['android:name']);
  assert.deepEqual(imageActions, [
    'android.intent.action.SEND',
    'android.intent.action.SEND_MULTIPLE',
  ]);
}

function checkIosPermissions(infoPlist: InfoPlist): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.toSorted(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of usageKeys) {
    assert.match(infoPlist[key] as string, /^Tableside /, `${key} has a plugin's default text`);
  }
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsLocalNetworking: true });
}

function checkIosShareExtension({ extra, _internal }: IntrospectedConfig): void {
  const entitlements = { 'com.apple.security.application-groups': ['group.app.tableside'] };
  const appExtensions = [{ targetName: 'expo-sharing-extension', entitlements }];
  assert.partialDeepStrictEqual(_internal.modResults.ios.entitlements, entitlements);
  assert.partialDeepStrictEqual(extra?.eas, {
    build: { experimental: { ios: { appExtensions } } },
  });
}

/** Runs the config plugins in memory and asserts the manifest and plists that they generate. */
export function checkNativeConfig(): void {
  const output = runInMobileProject('expo', ['config', '--type', 'introspect', '--json']);
  const config = JSON.parse(output) as IntrospectedConfig;
  const { android, ios } = config._internal.modResults;
  checkAndroidPermissions(android.manifest);
  checkAndroidApplication(android.manifest);
  checkIosPermissions(ios.infoPlist);
  checkIosShareExtension(config);
}

export function checkAutolinking(): void {
  for (const platform of ['apple', 'android']) {
    const commandArguments = ['resolve', '--platform', platform, '--json'];
    const output = runInMobileProject('expo-modules-autolinking', commandArguments);
    const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
    const packageNames = modules.map((nativeModule) => nativeModule.packageName);
    assert.ok(packageNames.includes('network-interfaces'), `${platform} lacks network-interfaces`);
    assert.ok(!packageNames.includes('expo-dev-client'), `${platform} links expo-dev-client`);
  }
}
