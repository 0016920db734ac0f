import { MAX_USER_TEXT_LENGTH } from '@habit/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCall, runSteps, TODAY } from '../../../../../test/support/call-harness';
import { buildMarkTurn } from '../../../../../test/support/fake-call-server';
import { SILENCE_TIMEOUT_MS } from './voice-call';

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

async function startListening() {
  const harness = createCall();
  await runSteps(() => harness.call.start(), harness.server.acceptCall);
  return harness;
}

async function startAwaitingResponse() {
  const harness = await startListening();
  await runSteps(() => harness.speech.emitResult({ text: 'i walked' }));
  return harness;
}

async function startSpeaking() {
  const harness = await startAwaitingResponse();
  await runSteps(() => harness.server.sendTurn({ text: 'Done.' }));
  return harness;
}

/** Keeps the connection alive while `durationMs` passes. */
async function advanceWithHeartbeats(server, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
    server.sendFrame({ type: 'ping' });
    await vi.advanceTimersByTimeAsync(1000);
  }
}

describe('turn taking', () => {
  test('biases the recogniser with the habit names', async () => {
    const { speech } = await startListening();

    expect([...speech.recognitions.keys()][0].phrases).toEqual(['Walk']);
  });

  test('speaks the reply that follows the tool results', async () => {
    const { server, speech } = await startAwaitingResponse();

    await runSteps(
      () => server.sendTurn(buildMarkTurn(TODAY)),
      () => server.sendTurn({ text: 'Done.' }),
    );

    expect([...speech.playbacks]).toEqual([{ text: 'Done.' }]);
  });

  test('listens again after the reply', async () => {
    const { speech } = await startSpeaking();

    await vi.advanceTimersByTimeAsync(speech.wordDurationMs);

    expect(speech.isListening).toBe(true);
  });

  test('stops the reply and listens when interrupted', async () => {
    const { call, speech } = await startSpeaking();

    call.interruptReply();

    expect(speech.playbacks.size).toBe(0);
    expect(speech.isListening).toBe(true);
  });

  test('stays muted after a reply during which the user muted', async () => {
    const { call, speech, getState } = await startSpeaking();

    call.toggleMute();
    await vi.advanceTimersByTimeAsync(speech.wordDurationMs);

    expect(getState().status).toBe('muted');
  });

  test('discards an unfinished utterance on mute', async () => {
    const { call, speech, getEntryTypes } = await startListening();

    await runSteps(
      () => speech.emitTranscript('i walked'),
      () => call.toggleMute(),
    );

    expect(getEntryTypes()).toEqual([]);
  });

  test('restarts a recogniser that stopped without a word', async () => {
    const { speech } = await startListening();

    await runSteps(() => speech.emitResult({ text: '' }));

    expect(speech.isListening).toBe(true);
  });

  test('sends an utterance after a typed exchange that was still running', async () => {
    const { chatSession, speech, getEntryTypes } = await startListening();
    let resolveTypedTurn;
    const chat = () => new Promise((resolve) => (resolveTypedTurn = resolve));

    await runSteps(
      () => chatSession.sendMessage({ chat }, 'Hello'),
      () => speech.emitResult({ text: 'i walked' }),
      () => resolveTypedTurn({ text: 'Hi.', toolCalls: [] }),
    );

    expect(getEntryTypes()).toEqual(['user', 'assistant', 'user']);
  });
});

describe('endings', () => {
  test('ends after the silence timeout', async () => {
    const { server, getState } = await startListening();

    await advanceWithHeartbeats(server, SILENCE_TIMEOUT_MS);

    expect(getState()).toEqual({ status: 'ended', reason: 'silence' });
  });

  test('restarts the silence timeout at each recognised word', async () => {
    const { server, speech, getState } = await startListening();

    await advanceWithHeartbeats(server, SILENCE_TIMEOUT_MS - 1000);
    speech.emitTranscript('i');
    await advanceWithHeartbeats(server, 2000);

    expect(getState().status).toBe('listening');
  });

  test('refuses an utterance over the message limit', async () => {
    const { speech, getState } = await startListening();

    speech.emitTranscript('a'.repeat(MAX_USER_TEXT_LENGTH + 1));

    expect(getState()).toEqual({ status: 'ended', reason: 'utteranceTooLong' });
  });

  test('ends when the phone goes offline', async () => {
    const { network, getState } = await startListening();

    network.emit(false);

    expect(getState()).toEqual({ status: 'ended', reason: 'offline' });
  });

  test('continues when the permission dialog sends the app to the background', async () => {
    const { call, lifecycle, getState } = createCall();

    call.start();
    await runSteps(() => lifecycle.emit(false));

    expect(getState().status).toBe('connecting');
  });

  test('ends when the speech service rejects', async () => {
    const { call, speech, getState } = createCall();
    speech.prepareRecognition = () => Promise.reject(new Error('error_14'));

    await runSteps(() => call.start());

    expect(getState()).toEqual({ status: 'ended', reason: 'recognitionFailed' });
  });
});

describe('a drop during a tool call', () => {
  /** Drops the connection while a report is being written, before the turn's mark has run. */
  async function dropDuringToolCalls() {
    const harness = await startAwaitingResponse();
    let resolveReport;
    harness.writeReport.mockReturnValue(new Promise((resolve) => (resolveReport = resolve)));
    const reportCall = { id: 'report', name: 'writeReport', arguments: { target: 'github' } };
    const turn = { text: '', toolCalls: [reportCall, ...buildMarkTurn(TODAY).toolCalls] };
    await runSteps(
      () => harness.server.sendTurn(turn),
      harness.server.dropConnection,
      () => resolveReport({ status: 'written', url: 'https://example.com' }),
    );
    return { ...harness, turn };
  }

  test('still commits every change of the turn', async () => {
    const { getEntryTypes } = await dropDuringToolCalls();

    expect(getEntryTypes()).toEqual(['user', 'report', 'change']);
  });

  test('lets the chat resume from the tool results', async () => {
    const { chatSession } = await dropDuringToolCalls();
    const chat = vi.fn(async () => ({ text: 'Done.', toolCalls: [] }));

    await chatSession.continueExchange({ chat });

    expect(chat.mock.lastCall[0].map(({ role }) => role)).toEqual(['user', 'assistant', 'tool']);
  });

  test('repeats no change when the same turn arrives again', async () => {
    const { conversation, writeReport, turn, getEntryTypes } = await dropDuringToolCalls();

    await conversation.applyTurn(turn);

    expect(writeReport).toHaveBeenCalledOnce();
    expect(getEntryTypes()).toEqual(['user', 'report', 'change']);
  });
});
