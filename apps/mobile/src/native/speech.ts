import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as synthesizer from 'expo-speech';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createOperationQueue } from '../services/operation-queue';
import type { Speech } from '../services/speech';
import { findRecognitionLocale, isPhoneLanguageEnglish } from './speech-locale';
import { runRecognition } from './speech-recognition';

const KEEP_AWAKE_TAG = 'voice-call';

/** For steps without which a call still works. */
const ignoreError = () => undefined;

function runPlayback(text: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function finishPlayback(): void {
      signal.removeEventListener('abort', stopPlayback);
      resolve();
    }

    function stopPlayback(): void {
      synthesizer.stop().then(finishPlayback, finishPlayback);
    }

    signal.addEventListener('abort', stopPlayback);
    // Android rejects longer text without calling any callback.
    synthesizer.speak(text.slice(0, synthesizer.maxSpeechInputLength), {
      // Without `language`, the phone's own voice and accent apply.
      language: isPhoneLanguageEnglish() ? undefined : 'en',
      onDone: finishPlayback,
      onStopped: finishPlayback,
      onError: finishPlayback,
    });
  });
}

/** The recogniser activates the iOS audio session and never deactivates it. */
function deactivateAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
}

export function createSpeech(): Speech {
  /** Set only while on-device recognition is confirmed. */
  let readyLocale: string | null = null;
  /** Native audio stops asynchronously, so each operation waits for the previous one to finish. */
  const enqueueOperation = createOperationQueue();

  return {
    async prepareRecognition() {
      readyLocale = null;
      const locale = await findRecognitionLocale();
      if (locale === null) return 'recognitionUnsupported';
      if (!locale.isInstalled) return 'languageMissing';
      // On-device recognition does not need iOS's speech recognition permission.
      const { granted } = await recognizer.requestMicrophonePermissionsAsync();
      if (!granted) return 'permissionDenied';
      readyLocale = locale.tag;
      return null;
    },

    async downloadLanguage() {
      const locale = await findRecognitionLocale();
      if (locale === null) throw new Error('The recogniser offers no English locale to download');
      const { status } = await recognizer.androidTriggerOfflineModelDownload({
        locale: locale.tag,
      });
      return status === 'download_success' ? 'installed' : 'pending';
    },

    holdAudioSession(signal) {
      activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreError);
      // Starts Android's engine now: `stop` cannot cancel a reply that is waiting for it.
      synthesizer.getAvailableVoicesAsync().catch(ignoreError);
      signal.addEventListener('abort', () => {
        deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreError);
        enqueueOperation(deactivateAudioSession).catch(ignoreError);
      });
    },

    recognizeUtterance: (request) =>
      enqueueOperation(async () => {
        if (request.signal.aborted) return { text: '' };
        if (readyLocale === null) return { failure: 'recognitionUnsupported' };
        return runRecognition(readyLocale, request);
      }),

    speakText: (text, signal) =>
      enqueueOperation(() => (signal.aborted ? undefined : runPlayback(text, signal))),
  };
}
