export type RecognitionFailure =
  | 'permissionDenied'
  /** Android can download the on-device model. */
  | 'languageMissing'
  /** iOS has Dictation switched off, or lacks its model. */
  | 'dictationOff'
  | 'recognitionUnsupported'
  /** A phone call or another app has the microphone. */
  | 'interrupted'
  | 'recognitionFailed';

/** `text` is empty when the recogniser stopped without recognising a word. */
export type RecognitionResult = { text: string } | { failure: RecognitionFailure };

export interface RecognitionRequest {
  /** Phrases that the recogniser should prefer, such as habit names. */
  phrases: string[];
  /** Aborting releases the microphone. The caller then ignores the result. */
  signal: AbortSignal;
  onTranscript: (text: string) => void;
  /** Reports the input level, from 0 to 1. */
  onLevel: (level: number) => void;
}

/** Speech recognition that never leaves the phone, and speech synthesis. */
export interface Speech {
  /** Checks on-device support and asks for the microphone. Resolves with null when ready. */
  prepareRecognition(): Promise<RecognitionFailure | null>;
  /** Resolves with `pending` when the system finishes the download later. Rejects on failure. */
  downloadLanguage(): Promise<'installed' | 'pending'>;
  /** Keeps the screen awake until `signal` aborts, then returns the audio to other apps. */
  holdAudioSession(signal: AbortSignal): void;
  /** Listens until the speaker pauses. */
  recognizeUtterance(request: RecognitionRequest): Promise<RecognitionResult>;
  /** Resolves when playback finishes or fails, or after `signal` has stopped it. */
  speakText(text: string, signal: AbortSignal): Promise<void>;
}
