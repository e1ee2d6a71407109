import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppConfig } from '~/services';

/** The `extra` field of app.config.ts. */
export type BuildSettings = {
  serverUrl: string;
  assistantListingUrl?: string;
  bugsnag: { apiKey?: string };
};

export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings;
}

export function createDeviceConfig(): AppConfig {
  const { serverUrl, assistantListingUrl } = getBuildSettings();
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL is not set. See .env.example.');
  }
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? '',
    serverUrl,
    assistantListingUrl: assistantListingUrl || null,
  };
}
