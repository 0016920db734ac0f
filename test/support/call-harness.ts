import { vi } from 'vitest';
import { ChatSession } from '../../apps/mobile/src/features/assistant/conversation/chat-session';
import { Conversation } from '../../apps/mobile/src/features/assistant/conversation/conversation';
import { openCallConnection } from '../../apps/mobile/src/features/voice-call/call-connection';
import { VoiceCall } from '../../apps/mobile/src/features/voice-call/voice-call';
import { createApiClient } from '../../apps/mobile/src/services/api-client';
import { FakeSpeech } from '../../dev/stand-ins/fake-speech';
import { buildRecord, buildUserData } from './builders';
import { createFakeCallServer } from './fake-call-server';
import { openTestStore } from './store-harness';

export const TODAY = '2026-06-10';

function createEventSource() {
  const listeners = new Set();
  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

/** Returns a call on the real conversation, tool runner, store and connection. */
export function createCall() {
  const server = createFakeCallServer();
  vi.stubGlobal('WebSocket', server.WebSocket);
  const apiClient = createApiClient({ baseUrl: 'https://server.test', fetch: server.fetch });
  const { store } = openTestStore(buildUserData([buildRecord()]), TODAY);
  const writeReport = vi.fn();
  const conversation = new Conversation({ store, writeReport });
  const dependencies = {
    conversation,
    chatSession: new ChatSession(conversation),
    speech: new FakeSpeech(),
    lifecycle: createEventSource(),
    network: createEventSource(),
    assistantService: { startCall: (options) => openCallConnection(apiClient, 'token', options) },
  };
  const call = new VoiceCall(dependencies);
  return {
    ...dependencies,
    call,
    server,
    writeReport,
    getState: () => call.state.getState(),
    getEntryTypes: () => conversation.entries.getState().map(({ type }) => type),
  };
}

/** Runs each step, and lets the promises that it started settle. */
export async function runSteps(...steps) {
  for (const step of steps) {
    step();
    await vi.advanceTimersByTimeAsync(0);
  }
}
