import type { Speech } from '@habit/mobile/src/services/speech';

export function createBrowserSpeech(): Speech {
  return {};
}
