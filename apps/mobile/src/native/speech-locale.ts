import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Android 12 reports on-device support, but treats it only as a preference. */
const MIN_ANDROID_API_LEVEL = 33;
const FALLBACK_LOCALES = ['en-GB', 'en-US'];

export interface RecognitionLocale {
  tag: string;
  isInstalled: boolean;
}

/** The assistant understands only English. */
const isEnglish = (tag: string) => tag.startsWith('en-');

export function isPhoneLanguageEnglish(): boolean {
  return getLocales()[0].languageCode === 'en';
}

/** Returns the English locale to recognise on the device, or null when there is none. */
export async function findRecognitionLocale(): Promise<RecognitionLocale | null> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return null;
  if (!recognizer.supportsOnDeviceRecognition()) return null;

  const phoneTag = getLocales()[0].languageTag;
  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  // iOS reports on-device support for the phone's own locale only, and silently recognises online
  // in a locale that lacks it.
  const candidateTags = (
    Platform.OS === 'ios' ? [phoneTag] : [phoneTag, ...FALLBACK_LOCALES, ...installedLocales]
  ).filter(isEnglish);

  const tag =
    candidateTags.find((candidate) => installedLocales.includes(candidate)) ??
    candidateTags.find((candidate) => locales.includes(candidate));
  return tag === undefined ? null : { tag, isInstalled: installedLocales.includes(tag) };
}
