import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, vi } from 'vitest';
import { createSpeech } from '../../apps/mobile/src/native/speech';

const { platform, phoneLocale, recognizer, synthesizer, keepAwake } = vi.hoisted(() => ({
  platform: {},
  phoneLocale: {},
  recognizer: {},
  synthesizer: {
    speak: vi.fn(),
    stop: vi.fn(async () => {}),
    getAvailableVoicesAsync: async () => [],
    maxSpeechInputLength: 4000,
  },
  keepAwake: {
    activateKeepAwakeAsync: vi.fn(async () => {}),
    deactivateKeepAwake: vi.fn(async () => {}),
  },
}));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('expo-localization', () => ({ getLocales: () => [phoneLocale] }));
vi.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: recognizer }));
vi.mock('expo-speech', () => synthesizer);
vi.mock('expo-keep-awake', () => keepAwake);

/** The recogniser's native events. */
export const events = new EventEmitter();
export { keepAwake, platform, recognizer, synthesizer };

let speech;

export const flushPromises = () => vi.advanceTimersByTimeAsync(0);

export function setPhone(os, languageTag = 'en-GB') {
  Object.assign(platform, { OS: os, Version: os === 'ios' ? '18.0' : 34 });
  Object.assign(phoneLocale, { languageTag, languageCode: languageTag.slice(0, 2) });
}

export function setInstalledLocales(installedLocales) {
  const locales = ['de-DE', 'en-AU', 'en-GB', 'en-US'];
  recognizer.getSupportedLocales = async () => ({ locales, installedLocales });
}

export function emitResult(transcript, isFinal = false) {
  events.emit('result', { isFinal, results: [{ transcript, confidence: 0, segments: [] }] });
}

export function emitError(error) {
  events.emit('error', { error, message: 'A native message' });
  events.emit('end');
}

export async function requestRecognition() {
  const controller = new AbortController();
  const callbacks = { onTranscript: vi.fn(), onLevel: vi.fn() };
  await speech.prepareRecognition();
  const result = speech.recognizeUtterance({
    phrases: ['Walk'],
    signal: controller.signal,
    ...callbacks,
  });
  await flushPromises();
  return { controller, result, ...callbacks };
}

export async function startCapture() {
  const recognition = await requestRecognition();
  events.emit('audiostart', { uri: null, timestamp: 0 });
  return recognition;
}

/** Gives each test of the file an iPhone in en-GB and fake timers. Returns the adapter's getter. */
export function setUpSpeech() {
  beforeEach(() => {
    vi.useFakeTimers();
    vi.clearAllMocks();
    events.removeAllListeners();
    Object.assign(recognizer, {
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
      start: vi.fn(),
      // Both platforms emit `aborted` at once, and `end` after the microphone has stopped.
      abort: vi.fn(() => events.emit('error', { error: 'aborted', message: 'Aborted' })),
      supportsOnDeviceRecognition: () => true,
      requestMicrophonePermissionsAsync: async () => ({ granted: true }),
      setAudioSessionActiveIOS: vi.fn(),
      androidTriggerOfflineModelDownload: vi.fn(),
    });
    setPhone('ios');
    setInstalledLocales(['de-DE', 'en-GB', 'en-US']);
    speech = createSpeech();
  });
  afterEach(() => vi.useRealTimers());

  return () => speech;
}
