import { FakeSpeech } from '../stand-ins/fake-speech';

const INPUT_STYLE = `
  position: fixed; top: calc(env(safe-area-inset-top) + 64px); left: 16px; right: 16px;
  padding: 8px 12px; border: 1px dashed #f6b759; border-radius: 8px;
  background: #1c1c1f; color: #f6b759; font: 14px monospace;`;

/** Returns a speech service whose microphone is a text field, shown during a call. */
export function createBrowserSpeech(): FakeSpeech {
  const input = Object.assign(document.createElement('input'), {
    id: 'preview-microphone',
    ariaLabel: 'Preview microphone',
    autocomplete: 'off',
    hidden: true,
  });
  input.style.cssText = INPUT_STYLE;
  document.body.append(input);

  const speech = new FakeSpeech(() => {
    input.hidden = !speech.isSessionHeld;
    input.disabled = !speech.isListening;
    input.placeholder = speech.isListening
      ? 'Preview: type to speak, then Enter'
      : 'Microphone off';
    input.value = '';
    input.focus();
  });

  input.addEventListener('input', () => speech.emitTranscript(input.value, Math.random()));
  input.addEventListener('keydown', ({ key }) => {
    if (key === 'Enter') speech.emitResult({ text: input.value.trim() });
  });
  return speech;
}
