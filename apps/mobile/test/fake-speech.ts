import { FakeSpeech } from '../../../dev/stand-ins/fake-speech';

export function createFakeSpeech() {
  return new FakeSpeech();
}
