import { MAX_CALL_DURATION_MS } from '@habit/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { IconComponent } from '../../ui';
import {
  BUSY_DESCRIPTION,
  EXPIRED_SESSION_DESCRIPTION,
  OFFLINE_TITLE,
  SERVER_FAILURE_DESCRIPTION,
  TIMEOUT_TITLE,
} from '../assistant/assistant-errors';
import type { CallEndReason } from './call-state';

export interface CallEnding {
  icon: IconComponent;
  title: string;
  message: string;
  /** The main action. The default is `callAgain`. */
  remedy?: 'callAgain' | 'openSettings' | 'downloadLanguage' | 'signIn' | 'none';
}

const SERVER_FAILURE: CallEnding = { icon: CloudOff, ...SERVER_FAILURE_DESCRIPTION };

const CONNECT_FAILURE: CallEnding = {
  icon: WifiOff,
  title: 'Couldn’t connect the call',
  message: 'Check your connection and try again.',
};

export const CALL_ENDINGS: Record<CallEndReason, CallEnding> = {
  closed: { icon: PhoneOff, title: 'Call ended', message: 'The microphone is off.' },
  background: {
    icon: PhoneOff,
    title: 'Call ended',
    message: 'The microphone switches off whenever you leave the app.',
  },
  silence: {
    icon: MicOff,
    title: 'Still there?',
    message: 'It went quiet, so the call ended and the microphone is off.',
  },
  idle: {
    icon: Hourglass,
    title: 'Still there?',
    message: 'The call ended after a few quiet minutes.',
  },
  durationLimit: {
    icon: Hourglass,
    title: 'That’s time',
    message: `A call lasts up to ${MAX_CALL_DURATION_MS / 60_000} minutes. Call again to carry on.`,
  },
  utteranceTooLong: {
    icon: Hourglass,
    title: 'That was a lot at once',
    message: 'It was too long to send. Call again and say a sentence or two at a time.',
  },
  interrupted: {
    icon: PhoneMissed,
    title: 'Call interrupted',
    message: 'A phone call or another app needed the microphone. Call again when it’s free.',
  },
  offline: {
    icon: WifiOff,
    title: OFFLINE_TITLE,
    message: 'Anything already marked is saved. Call again when you’re back online.',
  },
  disconnected: {
    icon: WifiOff,
    title: 'The call dropped',
    message: 'Anything already marked is saved. Check your connection and call again.',
  },
  unreachable: CONNECT_FAILURE,
  connectTimeout: CONNECT_FAILURE,
  invalidCredential: CONNECT_FAILURE,
  timeout: {
    icon: Hourglass,
    title: TIMEOUT_TITLE,
    message: 'Check your connection and call again.',
  },
  busy: { icon: Hourglass, ...BUSY_DESCRIPTION },
  unavailable: SERVER_FAILURE,
  invalidFrame: SERVER_FAILURE,
  frameTooLarge: SERVER_FAILURE,
  invalidSession: { icon: LockKeyhole, ...EXPIRED_SESSION_DESCRIPTION, remedy: 'signIn' },
  permissionDenied: {
    icon: MicOff,
    title: 'A call needs the microphone',
    message: 'Allow it for Habit Board in system settings. Your voice stays on this phone.',
    remedy: 'openSettings',
  },
  languageMissing: {
    icon: Download,
    title: 'Download English to talk',
    message: 'Your phone needs it once, to understand you without sending your voice anywhere.',
    remedy: 'downloadLanguage',
  },
  dictationOff: {
    icon: MicOff,
    title: 'A call needs Dictation',
    message: 'Turn on Enable Dictation in Settings, under General, then Keyboard.',
  },
  recognitionUnsupported: {
    icon: Keyboard,
    title: 'Calls aren’t available here',
    message:
      'With its current language and software, this phone can’t recognise English without sending your voice away. Typing does everything a call does.',
    remedy: 'none',
  },
  recognitionFailed: {
    icon: MicOff,
    title: 'Couldn’t listen just now',
    message: 'Your phone’s speech recognition stopped. Call again, or type instead.',
  },
};
