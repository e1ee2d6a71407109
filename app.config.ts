import type { ExpoConfig } from 'expo/config';
import {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
} from 'expo/config-plugins';
import { env } from 'node:process';

import { version } from './package.json';
import type { BuildSettings } from './src/services/platform/deviceConfig';

const APP_ID = 'com.bellwren.app';
const ACCENT_COLOR = '#1F6A5E';
const MICROPHONE_USAGE =
  'Bellwren listens when you tap the microphone, so you can ask for an alarm. Your voice stays on this phone.';

function readServerUrl(): string {
  const serverUrl = env.EXPO_PUBLIC_SERVER_URL?.trim() ?? '';
  // Expo CLI sets NODE_ENV to production when it bundles a release.
  const isRelease = env.NODE_ENV === 'production';
  if (isRelease && !serverUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must start with https:// in a release build, got "${serverUrl}"`,
    );
  }
  return serverUrl.replace(/\/+$/, '');
}

function describeCollectedData(type: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [
      'NSPrivacyCollectedDataTypePurposeAppFunctionality',
    ],
  };
}

function describeAccessedApi(category: string, reason: string) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  };
}

/** Removes the `fetch` mode that expo-task-manager always adds and the app does not use. */
function withPushBackgroundModeOnly(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['remote-notification'];
    return modConfig;
  });
}

// In a debug build the development launcher starts React Native.
const PUSH_HANDLER_SWIFT = `#if !DEBUG
  public override func application(
    _ application: UIApplication,
    didReceiveRemoteNotification userInfo: [AnyHashable: Any],
    fetchCompletionHandler completionHandler: @escaping (UIBackgroundFetchResult) -> Void
  ) {
    // This has no effect if React Native is running.
    if let factory = reactNativeFactory {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
    super.application(application, didReceiveRemoteNotification: userInfo, fetchCompletionHandler: completionHandler)
  }
#endif`;

/** Expo starts React Native when a scene connects, but a push can launch the app without a scene. */
function withReactNativeStartOnPush(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: PUSH_HANDLER_SWIFT,
      tag: 'push-handler',
      anchor: '// Linking API',
      offset: 0,
      comment: '  //',
    }).contents;
    return modConfig;
  });
}

const buildSettings: BuildSettings = {
  serverUrl: readServerUrl(),
  assistantListingUrl: env.EXPO_PUBLIC_ASSISTANT_LISTING_URL,
  bugsnag: { apiKey: env.EXPO_PUBLIC_BUGSNAG_API_KEY },
};

const appConfig: ExpoConfig = {
  name: 'Bellwren',
  slug: 'bellwren',
  scheme: 'bellwren',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icons/icon.png',
  primaryColor: ACCENT_COLOR,
  extra: buildSettings,
  ios: {
    bundleIdentifier: APP_ID,
    // AlarmKit's custom sounds are defective on 26.0.
    deploymentTarget: '26.1',
    userInterfaceStyle: 'automatic',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAlarmKitUsageDescription:
        'Bellwren sets the alarms that you or your assistant ask for. They ring even in silent mode.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        describeCollectedData('PurchaseHistory', true),
        describeCollectedData('OtherUserContent', true),
        describeCollectedData('DeviceID', true),
        describeCollectedData('CrashData', false),
      ],
      NSPrivacyAccessedAPITypes: [
        describeAccessedApi('UserDefaults', 'CA92.1'),
        describeAccessedApi('FileTimestamp', 'C617.1'),
      ],
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: env.GOOGLE_SERVICES_FILE || undefined,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: ACCENT_COLOR,
    },
    // Expo's template and libraries declare these. modules/system-alarm declares those that alarms need.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      {
        // modules/system-alarm uses java.time, which starts at API 26.
        android: { minSdkVersion: 26 },
        // An app built with Xcode 27 does not launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_USAGE,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-font',
      {
        // For the lock-screen alarm screen, which runs without JavaScript.
        android: {
          fonts: [
            './node_modules/@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
          ],
        },
      },
    ],
    // The app is in English only, and a right-to-left layout would misplace the room's sprites.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: ACCENT_COLOR,
        sounds: [
          './assets/sounds/piano.wav',
          './assets/sounds/marimba.wav',
          './assets/sounds/chime.wav',
        ],
        enableBackgroundRemoteNotifications: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_USAGE,
        speechRecognitionPermission:
          'Bellwren turns your spoken request into text on this phone.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 220,
        backgroundColor: '#F7F2E8',
        dark: { backgroundColor: '#12141D' },
      },
    ],
  ],
};

export default withReactNativeStartOnPush(
  withPushBackgroundModeOnly(appConfig),
);
