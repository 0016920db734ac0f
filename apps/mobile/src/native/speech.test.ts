import { describe, expect, test } from 'vitest';
import {
  events,
  flushPromises,
  keepAwake,
  recognizer,
  setPhone,
  setUpSpeech,
  startCapture,
  synthesizer,
} from '../../../../test/support/speech-harness';

const getSpeech = setUpSpeech();

test('reports a refused microphone permission', async () => {
  recognizer.requestMicrophonePermissionsAsync = async () => ({ granted: false });

  expect(await getSpeech().prepareRecognition()).toBe('permissionDenied');
});

describe('playback', () => {
  async function startPlayback(text = 'Done.') {
    const controller = new AbortController();
    const playback = getSpeech().speakText(text, controller.signal);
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
    getSpeech().holdAudioSession(controller.signal);
    expect(keepAwake.activateKeepAwakeAsync).toHaveBeenCalledOnce();

    controller.abort();

    expect(keepAwake.deactivateKeepAwake).toHaveBeenCalledOnce();
  });

  test('deactivates the iOS session after the microphone has stopped', async () => {
    const { controller } = await startCapture();
    getSpeech().holdAudioSession(controller.signal);
    controller.abort();
    await flushPromises();
    expect(recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();

    events.emit('end');
    await flushPromises();

    expect(recognizer.setAudioSessionActiveIOS.mock.lastCall[0]).toBe(false);
  });
});
