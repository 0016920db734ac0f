import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { RecognitionFailure, RecognitionRequest, RecognitionResult } from '../services/speech';

/** An utterance is complete when its transcript has not changed for this long. */
export const UTTERANCE_PAUSE_MS = 1500;
const MAX_VOLUME = 10;

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  // Otherwise Android beeps at each turn, and iOS 17 stops after 3 s of silence.
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
  // Replies play through this session. The library's default mode, `measurement`, lowers playback.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
};

/** Returns null for a `code` that is no failure. The library follows each of those with `end`. */
function getRecognitionFailure(code: ExpoSpeechRecognitionErrorCode): RecognitionFailure | null {
  switch (code) {
    case 'aborted':
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'not-allowed':
      return 'permissionDenied';
    case 'service-not-allowed':
      return Platform.OS === 'ios' ? 'dictationOff' : 'permissionDenied';
    case 'language-not-supported':
      return Platform.OS === 'ios' ? 'recognitionUnsupported' : 'languageMissing';
    case 'interrupted':
    case 'audio-capture':
      return 'interrupted';
    default:
      return 'recognitionFailed';
  }
}

/** Runs one native recognition session in `locale`. Sessions must not overlap. */
export function runRecognition(
  locale: string,
  { phrases, signal, onTranscript, onLevel }: RecognitionRequest,
): Promise<RecognitionResult> {
  return new Promise((resolve) => {
    let phase: 'starting' | 'capturing' | 'stopping' = 'starting';
    // Android and iOS 18 finalise speech in segments, and start the next transcript empty.
    let finalText = '';
    let text = '';
    let pauseTimer: ReturnType<typeof setTimeout> | undefined;

    // On iOS an abort can overtake a pending start, which would leave the microphone on.
    function stopCapture(): void {
      if (phase !== 'capturing') return;
      phase = 'stopping';
      recognizer.abort();
    }

    function finishSession(result: RecognitionResult): void {
      clearTimeout(pauseTimer);
      signal.removeEventListener('abort', stopCapture);
      for (const subscription of subscriptions) subscription.remove();
      resolve(result);
    }

    const subscriptions = [
      recognizer.addListener('audiostart', () => {
        phase = 'capturing';
        if (signal.aborted) stopCapture();
      }),
      recognizer.addListener('result', ({ results: [result], isFinal }) => {
        if (phase !== 'capturing' || !result?.transcript.trim()) return;
        const nextText = `${finalText} ${result.transcript.trim()}`.trim();
        if (isFinal) finalText = nextText;
        if (nextText === text) return;
        text = nextText;
        clearTimeout(pauseTimer);
        pauseTimer = setTimeout(stopCapture, UTTERANCE_PAUSE_MS);
        onTranscript(text);
      }),
      recognizer.addListener('volumechange', ({ value }) => {
        onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1));
      }),
      recognizer.addListener('error', ({ error }) => {
        const failure = getRecognitionFailure(error);
        // The library stops by itself after an error, on iOS sometimes without an `end` event.
        if (failure !== null && phase !== 'stopping') finishSession({ failure });
      }),
      recognizer.addListener('end', () => {
        // An `end` before `audiostart` belongs to the previous session.
        if (phase !== 'starting') finishSession({ text });
      }),
    ];
    signal.addEventListener('abort', stopCapture);
    recognizer.start({ ...RECOGNITION_OPTIONS, lang: locale, contextualStrings: phrases });
  });
}
