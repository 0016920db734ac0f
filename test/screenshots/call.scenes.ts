import type { Page } from '@playwright/test';
import {
  dropCallWhen,
  getVisibleText,
  hasToolResults,
  openAssistant,
  startCall,
} from '../e2e/call-steps';
import { pressButton } from '../e2e/page-steps';
import { expect, test } from '../e2e/server-fixtures';
import { captureScene } from './capture-scene';

async function openCall(page: Page, server, speechOverrides = {}) {
  await openAssistant(page, server);
  await page.addStyleTag({ content: '#preview-microphone { display: none; }' });
  await page.evaluate((overrides) => void Object.assign(window.previewServices.speech, overrides), {
    wordDurationMs: 60_000,
    ...speechOverrides,
  });
  await startCall(page);
}

async function emitResult(page: Page, result) {
  await page.waitForFunction(() => window.previewServices.speech.isListening);
  await page.evaluate((value) => window.previewServices.speech.emitResult(value), result);
}

/** Answers the call's socket without a server. `respond` gets each frame's type and a sender. */
async function stubCallSocket(page: Page, respond) {
  await page.routeWebSocket(/calls\/socket/, (socket) => {
    const sendFrame = (frame) => socket.send(JSON.stringify(frame));
    socket.onMessage((text) => respond(JSON.parse(String(text)).type, sendFrame));
  });
}

async function captureEnding(page: Page, title: string, sceneName: string) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await captureScene(page, sceneName);
}

test('call', async ({ page, server }) => {
  await openCall(page, server);
  await expect(getVisibleText(page, /Listening/)).toBeVisible();
  await captureScene(page, 'call-start');

  await pressButton(page, 'Mute');
  await captureScene(page, 'call-muted');
  await pressButton(page, 'Unmute');

  await emitResult(page, { text: 'I meditated this morning' });
  await page.clock.setFixedTime('2027-01-13T09:41:24Z');
  await expect(page.getByText('Speaking · 0:24')).toBeVisible();
  await captureScene(page, 'call-speaking');

  await pressButton(page, 'Interrupt the reply');
  await page.evaluate(() =>
    window.previewServices.speech.emitTranscript('And yesterday was a rest day for the gym', 1),
  );
  await captureScene(page, 'call');

  await emitResult(page, { text: 'How is swimming going' });
  await expect(page.getByText(/Speaking/)).toBeVisible();
  await captureScene(page, 'call-summary');
});

test('call without an answer', async ({ page, server }) => {
  await stubCallSocket(page, () => {});
  await openCall(page, server);
  await expect(page.getByText('Connecting…')).toBeVisible();
  await captureScene(page, 'call-connecting');
  await captureEnding(page, 'Couldn’t connect the call', 'call-connect-timeout');
});

test('call with a busy assistant', async ({ page, server }) => {
  let sendServerFrame;
  await stubCallSocket(page, (type, sendFrame) => {
    sendServerFrame = sendFrame;
    if (type === 'authenticate') sendFrame({ type: 'ready' });
  });
  await openCall(page, server);
  await emitResult(page, { text: 'I meditated this morning' });
  await captureScene(page, 'call-thinking');

  sendServerFrame({ type: 'end', reason: 'busy' });
  await captureEnding(page, 'Assistant busy, try again', 'call-busy');
});

test('call ended by the server', async ({ page, server }) => {
  const endings = [
    ['idle', 'Still there?', 'call-idle'],
    ['durationLimit', 'That’s time', 'call-duration-limit'],
    ['unavailable', 'The assistant isn’t available', 'call-server-error'],
  ];
  let callIndex = 0;
  await stubCallSocket(page, (_type, sendFrame) =>
    sendFrame({ type: 'end', reason: endings[callIndex++]?.[0] ?? 'invalidSession' }),
  );
  await openCall(page, server);
  for (const [, title, sceneName] of endings) {
    await captureEnding(page, title, sceneName);
    await pressButton(page, 'Call again');
  }
  await captureEnding(page, 'Sign in again to carry on', 'call-session-ended');
});

test('dropped call', async ({ page, server }) => {
  await dropCallWhen(page, hasToolResults);
  await openCall(page, server);
  await emitResult(page, { text: 'I meditated this morning' });
  await captureEnding(page, 'The call dropped', 'call-dropped');
});

test('call ended by the recogniser', async ({ page, server }) => {
  await openCall(page, server);
  for (const [failure, title, sceneName] of [
    ['interrupted', 'Call interrupted', 'call-interrupted'],
    ['permissionDenied', 'A call needs the microphone', 'call-permission-denied'],
    ['dictationOff', 'A call needs Dictation', 'call-dictation-off'],
  ]) {
    await emitResult(page, { failure });
    await captureEnding(page, title, sceneName);
    await pressButton(page, 'Call again');
  }
  await emitResult(page, { failure: 'recognitionUnsupported' });
  await captureEnding(page, 'Calls aren’t available here', 'call-unsupported');
});

test('call without the language', async ({ page, server }) => {
  await openCall(page, server, {
    preparationFailure: 'languageMissing',
    downloadResult: 'pending',
  });
  await captureEnding(page, 'Download English to talk', 'call-language-missing');

  await pressButton(page, 'Download English');
  await captureScene(page, 'call-language-pending');
});
