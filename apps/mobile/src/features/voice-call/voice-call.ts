import { MAX_USER_TEXT_LENGTH } from '@habit/core';
import { createStore } from 'zustand/vanilla';
import type { Lifecycle, Network, Unsubscribe } from '../../services/device-services';
import type { Speech } from '../../services/speech';
import type { AssistantService } from '../assistant/assistant-service';
import type { CallConnection } from './call-connection';
import { runCallExchange, type ExchangeDependencies } from './call-exchange';
import {
  INITIAL_CALL_STATE,
  reduceCallState,
  type CallEndReason,
  type CallEvent,
  type CallState,
} from './call-state';

/** How long the microphone stays on without a recognised word. */
export const SILENCE_TIMEOUT_MS = 30_000;

interface VoiceCallDependencies extends ExchangeDependencies {
  assistantService: Pick<AssistantService, 'startCall'>;
  speech: Speech;
  lifecycle: Lifecycle;
  network: Network;
}

/**
 * Runs one call. Each status has one activity, whose signal aborts when the status changes, so
 * only `listening` holds the microphone and only `speaking` plays audio.
 */
export class VoiceCall {
  readonly state = createStore<CallState>(() => INITIAL_CALL_STATE);
  /** The microphone level, from 0 to 1. It changes too often to be part of `state`. */
  readonly level = createStore<number>(() => 0);
  private readonly callController = new AbortController();
  private activityController = new AbortController();
  private connection: CallConnection | undefined;

  constructor(private readonly dependencies: VoiceCallDependencies) {}

  start(): void {
    this.startActivity();
  }

  toggleMute(): void {
    this.dispatchEvent({ type: 'muteToggled' });
  }

  interruptReply(): void {
    this.dispatchEvent({ type: 'playbackStopped' });
  }

  end(reason: CallEndReason): void {
    this.dispatchEvent({ type: 'ended', reason });
  }

  private dispatchEvent(event: CallEvent): void {
    const previousState = this.state.getState();
    const state = reduceCallState(previousState, event);
    this.state.setState(state, true);
    if (state.status !== previousState.status) this.startActivity();
  }

  private startActivity(): void {
    this.activityController.abort();
    this.activityController = new AbortController();
    const { signal } = this.activityController;
    // Only the speech service can reject: connection failures arrive through `onEnd`.
    this.runActivity(this.state.getState(), signal).catch(() => this.end('recognitionFailed'));
  }

  private async runActivity(state: CallState, signal: AbortSignal): Promise<void> {
    switch (state.status) {
      case 'connecting':
        return this.openConnection(signal);
      case 'listening':
        return this.captureUtterance(signal);
      case 'awaitingResponse':
        return this.requestReply(state.utterance);
      case 'speaking':
        return this.playReply(state.reply, signal);
      case 'muted':
        return;
      case 'ended':
        return this.callController.abort();
    }
  }

  private releaseOnEnd(release: Unsubscribe): void {
    const { signal } = this.callController;
    if (signal.aborted) release();
    else signal.addEventListener('abort', release);
  }

  private async openConnection(signal: AbortSignal): Promise<void> {
    const { speech, lifecycle, network, assistantService } = this.dependencies;
    const failure = await speech.prepareRecognition();
    if (signal.aborted) return;
    if (failure !== null) return this.end(failure);

    speech.holdAudioSession(this.callController.signal);
    this.connection = assistantService.startCall({
      onReady: () => this.dispatchEvent({ type: 'connected' }),
      onEnd: (reason) => this.end(reason),
    });
    this.releaseOnEnd(this.connection.close);
    // Subscribed only now, since Android reports its permission dialog as the background.
    this.releaseOnEnd(
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) this.end('background');
      }),
    );
    this.releaseOnEnd(
      network.subscribe((isOnline) => {
        if (!isOnline) this.end('offline');
      }),
    );
  }

  private async captureUtterance(signal: AbortSignal): Promise<void> {
    const { speech, conversation } = this.dependencies;
    const startSilenceTimer = () => setTimeout(() => this.end('silence'), SILENCE_TIMEOUT_MS);
    let silenceTimer = startSilenceTimer();
    signal.addEventListener('abort', () => {
      clearTimeout(silenceTimer);
      this.level.setState(0, true);
    });

    const onTranscript = (transcript: string) => {
      if (signal.aborted) return;
      if (transcript.length > MAX_USER_TEXT_LENGTH) return this.end('utteranceTooLong');
      clearTimeout(silenceTimer);
      silenceTimer = startSilenceTimer();
      this.dispatchEvent({ type: 'transcriptChanged', transcript });
    };
    const onLevel = (level: number) => this.level.setState(level, true);
    const phrases = conversation.getHabitContext().habits.map(({ name }) => name);

    // A recogniser can stop by itself after a few seconds of silence.
    while (!signal.aborted) {
      const result = await speech.recognizeUtterance({ phrases, signal, onTranscript, onLevel });
      if (signal.aborted) return;
      if ('failure' in result) return this.end(result.failure);
      if (result.text !== '')
        this.dispatchEvent({ type: 'utteranceFinished', utterance: result.text });
    }
  }

  /** Takes no signal: tool calls that have arrived run to completion even if the call ends. */
  private async requestReply(utterance: string): Promise<void> {
    const { dependencies, connection } = this;
    const reply = connection ? await runCallExchange(dependencies, connection, utterance) : null;
    if (reply === null) this.end('unavailable');
    else this.dispatchEvent({ type: 'replyReceived', reply });
  }

  private async playReply(reply: string, signal: AbortSignal): Promise<void> {
    await this.dependencies.speech.speakText(reply, signal);
    if (!signal.aborted) this.dispatchEvent({ type: 'playbackStopped' });
  }
}
