import type {
  RecognitionFailure,
  RecognitionRequest,
  RecognitionResult,
  Speech,
} from '@habit/mobile/src/services/speech';

/** A speech service without audio. The preview's panel and the tests supply what the user says. */
export class FakeSpeech implements Speech {
  preparationFailure: RecognitionFailure | null = null;
  downloadResult: 'installed' | 'pending' | 'failed' = 'installed';
  /** The playback time of each word of a reply. */
  wordDurationMs = 200;
  isSessionHeld = false;
  /** The replies that are playing now. */
  readonly playbacks = new Set<{ text: string }>();
  /** The recognitions that hold the microphone now, each with the function that resolves it. */
  readonly recognitions = new Map<RecognitionRequest, (result: RecognitionResult) => void>();

  constructor(private readonly onChange: () => void = () => undefined) {}

  get isListening(): boolean {
    return this.recognitions.size > 0;
  }

  async prepareRecognition() {
    return this.preparationFailure;
  }

  async downloadLanguage() {
    if (this.downloadResult === 'failed') throw new Error('downloadResult is "failed"');
    if (this.downloadResult === 'installed') this.preparationFailure = null;
    return this.downloadResult;
  }

  holdAudioSession(signal: AbortSignal): void {
    const setSessionHeld = (isHeld: boolean) => {
      this.isSessionHeld = isHeld;
      this.onChange();
    };
    setSessionHeld(true);
    signal.addEventListener('abort', () => setSessionHeld(false));
  }

  recognizeUtterance(request: RecognitionRequest): Promise<RecognitionResult> {
    return new Promise((resolve) => {
      const finishRecognition = (result: RecognitionResult) => {
        this.recognitions.delete(request);
        this.onChange();
        resolve(result);
      };
      request.signal.addEventListener('abort', () => finishRecognition({ text: '' }));
      this.recognitions.set(request, finishRecognition);
      this.onChange();
    });
  }

  speakText(text: string, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const playback = { text };
      const finishPlayback = () => {
        clearTimeout(timer);
        this.playbacks.delete(playback);
        resolve();
      };
      const timer = setTimeout(finishPlayback, text.split(' ').length * this.wordDurationMs);
      signal.addEventListener('abort', finishPlayback);
      this.playbacks.add(playback);
    });
  }

  /** Reports `text` as the words heard so far. */
  emitTranscript(text: string, level = 0.8): void {
    for (const request of this.recognitions.keys()) {
      request.onLevel(level);
      request.onTranscript(text);
    }
  }

  emitResult(result: RecognitionResult): void {
    for (const finishRecognition of [...this.recognitions.values()]) finishRecognition(result);
  }
}
