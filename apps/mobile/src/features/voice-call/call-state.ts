import type { RecognitionFailure } from '../../services/speech';
import type { ConnectionEndReason } from './call-connection';

export type CallEndReason =
  | ConnectionEndReason
  | RecognitionFailure
  | 'offline'
  | 'silence'
  | 'utteranceTooLong'
  | 'background';

/** While `isMuted` is true, a finished reply leads to `muted` instead of `listening`. */
export type CallState =
  | { status: 'connecting'; isMuted: boolean }
  | { status: 'listening'; isMuted: false; transcript: string }
  | { status: 'awaitingResponse'; isMuted: boolean; utterance: string }
  | { status: 'speaking'; isMuted: boolean; reply: string }
  | { status: 'muted'; isMuted: true }
  | { status: 'ended'; reason: CallEndReason };

export type ActiveCallState = Exclude<CallState, { status: 'ended' }>;

export type CallEvent =
  | { type: 'connected' }
  | { type: 'transcriptChanged'; transcript: string }
  | { type: 'utteranceFinished'; utterance: string }
  | { type: 'replyReceived'; reply: string }
  /** The reply has played to its end, or the user interrupted it. */
  | { type: 'playbackStopped' }
  | { type: 'muteToggled' }
  | { type: 'ended'; reason: CallEndReason };

export const INITIAL_CALL_STATE: CallState = { status: 'connecting', isMuted: false };

function getUserTurnState(isMuted: boolean): CallState {
  return isMuted ? { status: 'muted', isMuted } : { status: 'listening', isMuted, transcript: '' };
}

/** Returns the state after `event`. An event that does not apply to `state` changes nothing. */
export function reduceCallState(state: CallState, event: CallEvent): CallState {
  if (state.status === 'ended') return state;
  const { status, isMuted } = state;
  switch (event.type) {
    case 'connected':
      return status === 'connecting' ? getUserTurnState(isMuted) : state;
    case 'transcriptChanged':
      return status === 'listening' ? { ...state, transcript: event.transcript } : state;
    case 'utteranceFinished':
      if (status !== 'listening') return state;
      return { status: 'awaitingResponse', isMuted, utterance: event.utterance };
    case 'replyReceived':
      if (status !== 'awaitingResponse') return state;
      if (event.reply === '') return getUserTurnState(isMuted);
      return { status: 'speaking', isMuted, reply: event.reply };
    case 'playbackStopped':
      return status === 'speaking' ? getUserTurnState(isMuted) : state;
    case 'muteToggled':
      if (status === 'listening' || status === 'muted') return getUserTurnState(!isMuted);
      return { ...state, isMuted: !isMuted };
    case 'ended':
      return { status: 'ended', reason: event.reason };
  }
}
