import { CALL_CONNECT_TIMEOUT_MS } from '@habit/core';
import { act, screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { buildMarkTurn, createFakeCallServer } from '../../../../../test/support/fake-call-server';
import { advanceTime, press, renderApp, resumeApp } from '../../../test/render-app';
import { createSignedInServices } from '../../../test/signed-in-services';

const TODAY = '2027-01-13';
const CHIP_LABEL = 'Marked Walk done today';

async function runStep(step) {
  act(step);
  await advanceTime();
}

async function openCall(speechOverrides = {}) {
  const server = createFakeCallServer();
  globalThis.WebSocket = server.WebSocket;
  const services = await createSignedInServices();
  services.server.fetch.mockImplementation(server.fetch);
  const speech = Object.assign(services.speech, speechOverrides);
  const data = buildUserData([buildRecord({ createdAt: TODAY })]);
  const app = await renderApp({ url: '/assistant', services, data });
  await press('Start a voice call');
  return { ...app, server, speech };
}

async function openListeningCall() {
  const call = await openCall();
  await runStep(call.server.acceptCall);
  return call;
}

/** Stops after the mark has been made, before the reply. */
async function markWalkByVoice() {
  const call = await openListeningCall();
  await runStep(() => call.speech.emitResult({ text: 'i walked today' }));
  await runStep(() => call.server.sendTurn(buildMarkTurn(TODAY)));
  return call;
}

describe('during a call', () => {
  test('shows the words as they are recognised', async () => {
    const { speech } = await openListeningCall();

    await runStep(() => speech.emitTranscript('yesterday was a rest day'));

    expect(screen.getByText('yesterday was a rest day…')).toBeOnTheScreen();
  });

  test('shows the elapsed time', async () => {
    const { services } = await openListeningCall();

    services.clock.timestamp += 65_000;
    await advanceTime(1000);

    expect(screen.getByText(/Listening/)).toHaveTextContent('Listening · 1:05');
  });

  test('undoes a mark from its chip', async () => {
    const { readStoredData } = await markWalkByVoice();

    await press(`Undo: ${CHIP_LABEL}`);

    expect(readStoredData().records).toEqual([buildRecord({ createdAt: TODAY })]);
  });

  test('listens after a tap interrupts the reply', async () => {
    const { server, speech } = await markWalkByVoice();
    await runStep(() => server.sendTurn({ text: 'Done.' }));

    await press('Interrupt the reply');

    expect(speech.isListening).toBe(true);
  });

  test('switches the microphone off on Mute and on again on Unmute', async () => {
    const { speech } = await openListeningCall();

    await press('Mute');
    expect(speech.isListening).toBe(false);
    await press('Unmute');
    expect(speech.isListening).toBe(true);
  });

  test('releases the microphone on Hang up', async () => {
    const { speech } = await openListeningCall();

    await press('Hang up');

    expect(speech).toMatchObject({ isListening: false, isSessionHeld: false });
  });

  test('leaves the transcript in the chat', async () => {
    const { server, getPathname } = await markWalkByVoice();
    await runStep(() => server.sendTurn({ text: 'Done.' }));

    await press('Hang up');

    expect(getPathname()).toBe('/assistant');
    for (const text of ['i walked today', CHIP_LABEL, 'Done.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('before a call', () => {
  test('opens the chat instead when a link leads to the call', async () => {
    const app = await renderApp({ url: '/call', services: await createSignedInServices() });

    expect(app.getPathname()).toBe('/assistant');
    expect(app.services.speech.isSessionHeld).toBe(false);
  });

  test('offers system settings when the microphone is denied', async () => {
    const { services } = await openCall({ preparationFailure: 'permissionDenied' });

    await press('Open settings');

    expect(services.system.openAppSettings).toHaveBeenCalled();
  });

  test('gives directions when system settings do not open', async () => {
    const { services } = await openCall({ preparationFailure: 'permissionDenied' });
    services.system.openAppSettings.mockRejectedValueOnce(new Error('no activity found'));

    await press('Open settings');

    expect(screen.getByText(/^Open your phone’s settings/)).toBeOnTheScreen();
  });

  test('offers only typing without on-device recognition', async () => {
    const { getPathname } = await openCall({ preparationFailure: 'recognitionUnsupported' });
    expect(screen.queryByRole('button', { name: 'Call again' })).toBeNull();

    await press('Type instead');

    expect(getPathname()).toBe('/assistant');
  });

  test.each([
    ['installed', 'Connecting…'],
    ['pending', /Call again once it has finished/],
    ['failed', /The download didn’t finish/],
  ])('shows the outcome of a language download that is %s', async (downloadResult, text) => {
    await openCall({ preparationFailure: 'languageMissing', downloadResult });

    await press('Download English');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('reports the connect timeout', async () => {
    await openCall();

    await advanceTime(CALL_CONNECT_TIMEOUT_MS);

    expect(screen.getByText('Couldn’t connect the call')).toBeOnTheScreen();
  });
});

describe('after a call ends', () => {
  test('reports a busy assistant', async () => {
    const { server } = await openListeningCall();

    await runStep(() => server.sendFrame({ type: 'end', reason: 'busy' }));

    expect(screen.getByText('Assistant busy, try again')).toBeOnTheScreen();
  });

  test('offers sign-in when the session has ended', async () => {
    const { server, getPathname } = await openListeningCall();
    await runStep(() => server.sendFrame({ type: 'end', reason: 'invalidSession' }));

    await press('Sign in');

    expect(getPathname()).toBe('/sign-in');
  });

  test('keeps the chip of a change that preceded a drop', async () => {
    const { server } = await markWalkByVoice();

    await runStep(server.dropConnection);

    expect(screen.getByText('The call dropped')).toBeOnTheScreen();
    expect(screen.getByText(CHIP_LABEL)).toBeOnTheScreen();
  });

  test('says that an utterance got no answer before a drop', async () => {
    const { server, speech } = await openListeningCall();
    await runStep(() => speech.emitResult({ text: 'i walked today' }));

    await runStep(server.dropConnection);

    expect(screen.getByText('Not answered, so nothing changed')).toBeOnTheScreen();
  });

  test('keeps the microphone off on return from the background', async () => {
    const { services, speech } = await openListeningCall();

    await resumeApp(services);

    expect(screen.getByText('Call ended')).toBeOnTheScreen();
    expect(speech.isListening).toBe(false);
  });

  test('calls again after an interruption', async () => {
    const { server, speech } = await openListeningCall();
    await runStep(() => speech.emitResult({ failure: 'interrupted' }));

    await press('Call again');
    await runStep(server.acceptCall);

    expect(speech.isListening).toBe(true);
  });
});
