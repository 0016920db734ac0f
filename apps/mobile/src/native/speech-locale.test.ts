import { expect, test } from 'vitest';
import {
  platform,
  recognizer,
  requestRecognition,
  setInstalledLocales,
  setPhone,
  setUpSpeech,
  startCapture,
} from '../../../../test/support/speech-harness';

const getSpeech = setUpSpeech();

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

  expect(await getSpeech().prepareRecognition()).toBe('languageMissing');
});

test.each([
  ['download_success', 'installed'],
  ['download_scheduled', 'pending'],
  ['opened_dialog', 'pending'],
])('maps the download status %s to %s', async (status, expectedResult) => {
  setPhone('android');
  setInstalledLocales([]);
  recognizer.androidTriggerOfflineModelDownload.mockResolvedValue({ status });

  expect(await getSpeech().downloadLanguage()).toBe(expectedResult);
});
