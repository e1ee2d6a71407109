import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';

// Below this level, the library treats requiresOnDeviceRecognition as a preference.
const MIN_ANDROID_API_LEVEL = 33;

/** Returns an English language tag that the device recognizes without a server, or null. */
export async function findOnDeviceLanguage(): Promise<string | null> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) {
    return null;
  }
  if (!Speech.supportsOnDeviceRecognition()) return null;

  const { installedLocales } = await Speech.getSupportedLocales({});
  const englishTags = installedLocales.filter((tag) => tag.startsWith('en-'));
  const { languageTag } = getLocales()[0];
  if (englishTags.includes(languageTag)) return languageTag;

  // iOS reports on-device support for the device's language only, and the
  // library sends audio in an unsupported language to a server.
  return Platform.OS === 'ios' ? null : (englishTags[0] ?? null);
}
