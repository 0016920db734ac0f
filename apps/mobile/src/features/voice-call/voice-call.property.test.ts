import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCall, runSteps, TODAY } from '../../../../../test/support/call-harness';
import { buildMarkTurn } from '../../../../../test/support/fake-call-server';
import { SILENCE_TIMEOUT_MS } from './voice-call';

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe('any sequence of events', () => {
  const STEPS = {
    accept: ({ server }) => server.acceptCall(),
    transcript: ({ speech }) => speech.emitTranscript('i'),
    utterance: ({ speech }) => speech.emitResult({ text: 'i walked' }),
    emptyUtterance: ({ speech }) => speech.emitResult({ text: '' }),
    toolTurn: ({ server }) => server.sendTurn(buildMarkTurn(TODAY)),
    reply: ({ server }) => server.sendTurn({ text: 'Done.' }),
    toggleMute: ({ call }) => call.toggleMute(),
    interrupt: ({ call }) => call.interruptReply(),
    advanceTime: () => vi.advanceTimersByTime(1000),
  };
  const ENDINGS = {
    hangUp: ({ call }) => call.end('closed'),
    drop: ({ server }) => server.dropConnection(),
    busy: ({ server }) => server.sendFrame({ type: 'end', reason: 'busy' }),
    phoneCall: ({ speech }) => speech.emitResult({ failure: 'interrupted' }),
    background: ({ lifecycle }) => lifecycle.emit(false),
    offline: ({ network }) => network.emit(false),
    timeout: () => vi.advanceTimersByTime(SILENCE_TIMEOUT_MS),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.boolean()), {
    maxLength: 60,
    size: 'max',
  });

  /** A step whose flag is false races with the next one. */
  async function runSequence(harness, sequence, assertInvariant = () => {}) {
    for (const [name, shouldSettle] of sequence) {
      STEPS[name](harness);
      assertInvariant();
      if (shouldSettle) await vi.advanceTimersByTimeAsync(0);
      assertInvariant();
    }
  }

  function createStartedCall() {
    vi.clearAllTimers();
    const harness = createCall();
    harness.call.start();
    return harness;
  }

  test('never listens while speaking or muted', async () => {
    await fc.assert(
      fc.asyncProperty(steps, async (sequence) => {
        const harness = createStartedCall();
        const { speech, getState } = harness;

        await runSequence(harness, sequence, () => {
          expect(speech.recognitions.size + speech.playbacks.size).toBeLessThanOrEqual(1);
          if (getState().isMuted) expect(speech.isListening).toBe(false);
        });
      }),
    );
  });

  test('releases the microphone and every other resource at each ending', async () => {
    const endings = fc.constantFrom(...Object.keys(ENDINGS));
    await fc.assert(
      fc.asyncProperty(steps, endings, steps, async (sequence, ending, lateSequence) => {
        const harness = createStartedCall();
        const { speech, server, lifecycle, network, getState } = harness;

        await runSequence(harness, sequence);
        await runSteps(() => ENDINGS[ending](harness));
        fc.pre(getState().status === 'ended');
        await runSequence(harness, lateSequence);

        expect(speech.isListening).toBe(false);
        expect(speech.isSessionHeld).toBe(false);
        expect(speech.playbacks.size).toBe(0);
        expect(server.sockets.filter(({ isClosed }) => !isClosed)).toEqual([]);
        expect(lifecycle.listeners.size + network.listeners.size).toBe(0);
        expect(vi.getTimerCount()).toBe(0);
      }),
    );
  });
});
