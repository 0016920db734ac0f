import { expect, test, vi } from 'vitest';
import {
  emitError,
  emitResult,
  events,
  recognizer,
  requestRecognition,
  setPhone,
  setUpSpeech,
  startCapture,
} from '../../../../test/support/speech-harness';
import { UTTERANCE_PAUSE_MS } from './speech-recognition';

setUpSpeech();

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
