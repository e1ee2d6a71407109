import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { INSTRUMENTS } from '~/domain/melodies/melodies';

import {
  createTemporaryDirectory,
  PROJECT_ROOT,
  runExpo,
} from './checkSupport';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const MODULE_MANIFEST_PATH =
  'modules/system-alarm/android/src/main/AndroidManifest.xml';

// Prebuild runs on a copy, because it overwrites ios/ and android/ and can edit package.json.
const projectCopy = createTemporaryDirectory();

function readText(filePath: string): string {
  return readFileSync(path.join(projectCopy, filePath), 'utf8');
}

function readPlist(fileName: string): ReturnType<typeof plist.parse> {
  return plist.parse(readText(`ios/Bellwren/${fileName}`));
}

async function readManifest(
  filePath: string,
): Promise<AndroidConfig.Manifest.AndroidManifest['manifest']> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectCopy, filePath),
  );
  return manifest;
}

function assertFileExists(filePath: string): void {
  assert.ok(
    existsSync(path.join(projectCopy, filePath)),
    `${filePath} does not exist`,
  );
}

function resolveLinkedModules(platform: 'android' | 'apple'): string {
  return runExpo('autolinking', ['resolve', '--platform', platform, '--json']);
}

before(() => {
  for (const name of ['app.config.ts', 'assets', 'modules', 'package.json']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectCopy, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectCopy, 'node_modules'),
  );
  runExpo('cli', ['prebuild', '--no-install'], projectCopy);
});

describe('iOS', () => {
  it('links both local modules', () => {
    const linkedModules = resolveLinkedModules('apple');
    assert.match(linkedModules, /"SystemAlarmModule"/);
    assert.match(linkedModules, /"StoreBillingModule"/);
  });

  it('targets the iOS version that the local podspecs require', () => {
    const properties = JSON.parse(readText('ios/Podfile.properties.json'));
    assert.equal(properties['ios.deploymentTarget'], '26.1');
  });

  it('has a usage description for each permission in use and no other', () => {
    const infoPlist = readPlist('Info.plist');
    const keys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && infoPlist[key],
    );
    assert.deepEqual(keys.sort(), [
      'NSAlarmKitUsageDescription',
      // expo-dev-client adds this key, and removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  it('runs in the background for pushes only', () => {
    assert.deepEqual(readPlist('Info.plist').UIBackgroundModes, [
      'remote-notification',
    ]);
  });

  it('adopts the scene life cycle', () => {
    assert.ok(readPlist('Info.plist').UIApplicationSceneManifest);
  });

  it('starts React Native for a push that arrives without a scene', () => {
    assert.match(
      readText('ios/Bellwren/AppDelegate.swift'),
      /class AppDelegate.*didReceiveRemoteNotification.*initializeReactHost.*class ReactNativeDelegate/s,
    );
  });

  it('follows the system color scheme', () => {
    assert.equal(readPlist('Info.plist').UIUserInterfaceStyle, 'Automatic');
  });

  it('handles the bellwren URL scheme', () => {
    const [urlType] = readPlist('Info.plist').CFBundleURLTypes;
    assert.ok(urlType.CFBundleURLSchemes.includes('bellwren'));
  });

  it('has only the push entitlement', () => {
    assert.deepEqual(Object.keys(readPlist('Bellwren.entitlements')), [
      'aps-environment',
    ]);
  });

  it('declares purchases, user content and identifiers as linked to the user', () => {
    const dataTypes: Record<string, unknown>[] = readPlist(
      'PrivacyInfo.xcprivacy',
    ).NSPrivacyCollectedDataTypes;
    assert.deepEqual(
      dataTypes
        .filter((dataType) => dataType.NSPrivacyCollectedDataTypeLinked)
        .map((dataType) => dataType.NSPrivacyCollectedDataType),
      [
        'NSPrivacyCollectedDataTypePurchaseHistory',
        'NSPrivacyCollectedDataTypeOtherUserContent',
        'NSPrivacyCollectedDataTypeDeviceID',
      ],
    );
  });

  it('bundles each alarm sound', () => {
    const project = readText('ios/Bellwren.xcodeproj/project.pbxproj');
    for (const instrument of INSTRUMENTS) {
      assert.ok(project.includes(`${instrument}.wav in Resources`), instrument);
    }
  });
});

describe('Android', () => {
  it('links the system alarm module', () => {
    assert.match(
      resolveLinkedModules('android'),
      /"com\.bellwren\.systemalarm\.SystemAlarmModule"/,
    );
  });

  it('requires API 26', () => {
    assert.match(
      readText('android/gradle.properties'),
      /^android\.minSdkVersion=26$/m,
    );
  });

  it('keeps a left-to-right layout in every language', () => {
    assert.match(
      readText('android/app/src/main/res/values/strings.xml'),
      /name="ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  it('declares only the permissions in use', async () => {
    const manifests = await Promise.all(
      [APP_MANIFEST_PATH, MODULE_MANIFEST_PATH].map(readManifest),
    );
    const names = manifests
      .flatMap((manifest) => manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual([...new Set(names)].sort(), [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('handles the bellwren URL scheme', () => {
    assert.match(readText(APP_MANIFEST_PATH), /android:scheme="bellwren"/);
  });

  it('declares each alarm component as directBootAware', async () => {
    const [application] =
      (await readManifest(MODULE_MANIFEST_PATH)).application ?? [];
    const { activity = [], receiver = [], service = [] } = application ?? {};
    const names = [...activity, ...receiver, ...service]
      .map(({ $ }): Record<string, unknown> => $)
      .filter((attributes) => attributes['android:directBootAware'] === 'true')
      .map((attributes) => attributes['android:name']);
    assert.deepEqual(names, [
      '.RingingActivity',
      '.AlarmReceiver',
      '.RingingService',
    ]);
  });

  it('has each resource that AppResources.kt finds by name', () => {
    const resourcePaths = [
      ...INSTRUMENTS.map((instrument) => `res/raw/${instrument}.wav`),
      'res/drawable-mdpi/notification_icon.png',
      'res/drawable-mdpi/splashscreen_logo.png',
      'assets/fonts/Figtree_700Bold.ttf',
    ];
    for (const resourcePath of resourcePaths) {
      assertFileExists(`android/app/src/main/${resourcePath}`);
    }
  });
});
