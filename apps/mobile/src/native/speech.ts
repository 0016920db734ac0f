import type { Speech } from '../services/speech';

export function createSpeech(): Speech {
  return {};
}
