import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createSpeech } from './speech';
import { UTTERANCE_PAUSE_MS } from './speech-recognition';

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

let events;
let speech;

const flushPromises = () => vi.advanceTimersByTimeAsync(0);

function setPhone(os, languageTag = 'en-GB') {
  Object.assign(platform, { OS: os, Version: os === 'ios' ? '18.0' : 34 });
  Object.assign(phoneLocale, { languageTag, languageCode: languageTag.slice(0, 2) });
}

function setInstalledLocales(installedLocales) {
  const locales = ['de-DE', 'en-AU', 'en-GB', 'en-US'];
  recognizer.getSupportedLocales = async () => ({ locales, installedLocales });
}

function emitResult(transcript, isFinal = false) {
  events.emit('result', { isFinal, results: [{ transcript, confidence: 0, segments: [] }] });
}

function emitError(error) {
  events.emit('error', { error, message: 'A native message' });
  events.emit('end');
}

async function requestRecognition() {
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

async function startCapture() {
  const recognition = await requestRecognition();
  events.emit('audiostart', { uri: null, timestamp: 0 });
  return recognition;
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
  events = new EventEmitter();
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

describe('on-device support', () => {
  test('starts on the device, in the locale of the phone, biased with the phrases', async () => {
    setPhone('ios', 'en-US');

    await startCapture();

    expect(recognizer.start.mock.lastCall[0]).toMatchObject({
      requiresOnDeviceRecognition: true,
      lang: 'en-US',
      contextualStrings: ['Walk'],
    });
  });

  test.each([
    ['iOS without on-device support', () => (recognizer.supportsOnDeviceRecognition = () => false)],
    ['iOS in another language', () => setPhone('ios', 'de-DE')],
    ['iOS in an unlisted English locale', () => setPhone('ios', 'en-DE')],
    ['Android 12', () => Object.assign(platform, { OS: 'android', Version: 32 })],
  ])('never starts on %s', async (_name, configurePhone) => {
    configurePhone();

    const { result } = await requestRecognition();

    expect(await result).toEqual({ failure: 'recognitionUnsupported' });
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test('uses any installed English model on Android', async () => {
    setPhone('android', 'de-DE');
    setInstalledLocales(['de-DE', 'en-AU']);

    await startCapture();

    expect(recognizer.start.mock.lastCall[0].lang).toBe('en-AU');
  });

  test('reports a missing English model on Android', async () => {
    setPhone('android');
    setInstalledLocales(['de-DE']);

    expect(await speech.prepareRecognition()).toBe('languageMissing');
  });

  test('reports a refused microphone permission', async () => {
    recognizer.requestMicrophonePermissionsAsync = async () => ({ granted: false });

    expect(await speech.prepareRecognition()).toBe('permissionDenied');
  });

  test.each([
    ['download_success', 'installed'],
    ['download_scheduled', 'pending'],
    ['opened_dialog', 'pending'],
  ])('maps the download status %s to %s', async (status, expectedResult) => {
    setPhone('android');
    setInstalledLocales([]);
    recognizer.androidTriggerOfflineModelDownload.mockResolvedValue({ status });

    expect(await speech.downloadLanguage()).toBe(expectedResult);
  });
});

describe('recognition', () => {
  test('stops the microphone and returns the transcript after a pause', async () => {
    const { result } = await startCapture();
    emitResult('I walked');
    emitResult('I walked today');

    vi.advanceTimersByTime(UTTERANCE_PAUSE_MS);
    events.emit('end');

    expect(recognizer.abort).toHaveBeenCalledOnce();
    expect(await result).toEqual({ text: 'I walked today' });
  });

  test('keeps listening while words arrive', async () => {
    await startCapture();

    for (const transcript of ['I', 'I walked']) {
      emitResult(transcript);
      vi.advanceTimersByTime(UTTERANCE_PAUSE_MS - 1);
    }

    expect(recognizer.abort).not.toHaveBeenCalled();
  });

  test('joins finalised segments, and ignores an empty final result', async () => {
    const { onTranscript } = await startCapture();

    emitResult('I walked', true);
    emitResult(' and read');
    events.emit('result', { isFinal: true, results: [] });

    expect(onTranscript).toHaveBeenLastCalledWith('I walked and read');
  });

  test.each([
    [-2, 0],
    [5, 0.5],
    [10, 1],
  ])('maps the volume %d to the level %d', async (value, expectedLevel) => {
    const { onLevel } = await startCapture();

    events.emit('volumechange', { value });

    expect(onLevel).toHaveBeenCalledWith(expectedLevel);
  });

  test.each(['no-speech', 'speech-timeout', 'aborted'])('returns no text for %s', async (code) => {
    const { result } = await startCapture();

    emitError(code);

    expect(await result).toEqual({ text: '' });
  });

  test.each([
    ['ios', 'not-allowed', 'permissionDenied'],
    ['ios', 'service-not-allowed', 'dictationOff'],
    ['android', 'service-not-allowed', 'permissionDenied'],
    ['ios', 'language-not-supported', 'recognitionUnsupported'],
    ['android', 'language-not-supported', 'languageMissing'],
    ['ios', 'interrupted', 'interrupted'],
    ['android', 'audio-capture', 'interrupted'],
    ['ios', 'bad-grammar', 'recognitionFailed'],
    ['ios', 'network', 'recognitionFailed'],
    ['android', 'busy', 'recognitionFailed'],
    ['android', 'client', 'recognitionFailed'],
    ['android', 'unknown', 'recognitionFailed'],
    ['android', 'too-many-requests', 'recognitionFailed'],
  ])('on %s, maps the error %s to %s', async (os, code, failure) => {
    setPhone(os);
    const { result } = await startCapture();

    emitError(code);

    expect(await result).toEqual({ failure });
  });

  test('reports a start error that no end event follows', async () => {
    const { result } = await requestRecognition();

    events.emit('error', { error: 'not-allowed', message: 'A native message' });

    expect(await result).toEqual({ failure: 'permissionDenied' });
  });

  test('defers an abort until a pending start has opened the microphone', async () => {
    const { controller } = await requestRecognition();
    controller.abort();
    expect(recognizer.abort).not.toHaveBeenCalled();

    events.emit('audiostart', { uri: null, timestamp: 0 });

    expect(recognizer.abort).toHaveBeenCalledOnce();
  });

  test('ignores a late end event of the previous session', async () => {
    const { onTranscript } = await requestRecognition();

    events.emit('end');
    events.emit('audiostart', { uri: null, timestamp: 0 });
    emitResult('hello');

    expect(onTranscript).toHaveBeenCalledWith('hello');
  });

  test('removes its listeners when the session ends', async () => {
    await startCapture();

    events.emit('end');

    expect(events.eventNames()).toEqual([]);
  });
});

describe('playback', () => {
  async function startPlayback(text = 'Done.') {
    const controller = new AbortController();
    const playback = speech.speakText(text, controller.signal);
    await flushPromises();
    return { controller, playback };
  }

  test.each(['onDone', 'onStopped', 'onError'])('resolves on %s', async (callbackName) => {
    const { playback } = await startPlayback();

    synthesizer.speak.mock.lastCall[1][callbackName]();

    await expect(playback).resolves.toBeUndefined();
  });

  test('stops when aborted', async () => {
    const { controller, playback } = await startPlayback();

    controller.abort();
    await playback;

    expect(synthesizer.stop).toHaveBeenCalledOnce();
  });

  test('waits until the microphone has stopped', async () => {
    const { controller } = await startCapture();
    controller.abort();
    await startPlayback();
    expect(synthesizer.speak).not.toHaveBeenCalled();

    events.emit('end');
    await flushPromises();

    expect(synthesizer.speak).toHaveBeenCalledOnce();
  });

  test('asks for an English voice on a phone in another language', async () => {
    setPhone('android', 'de-DE');

    await startPlayback();

    expect(synthesizer.speak.mock.lastCall[1].language).toBe('en');
  });

  test('keeps text within the limit of the synthesiser', async () => {
    await startPlayback('a'.repeat(4001));

    expect(synthesizer.speak.mock.lastCall[0]).toHaveLength(4000);
  });
});

describe('audio session', () => {
  test('keeps the screen awake until the signal aborts', () => {
    const controller = new AbortController();
    speech.holdAudioSession(controller.signal);
    expect(keepAwake.activateKeepAwakeAsync).toHaveBeenCalledOnce();

    controller.abort();

    expect(keepAwake.deactivateKeepAwake).toHaveBeenCalledOnce();
  });

  test('deactivates the iOS session after the microphone has stopped', async () => {
    const { controller } = await startCapture();
    speech.holdAudioSession(controller.signal);
    controller.abort();
    await flushPromises();
    expect(recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();

    events.emit('end');
    await flushPromises();

    expect(recognizer.setAudioSessionActiveIOS.mock.lastCall[0]).toBe(false);
  });
});
