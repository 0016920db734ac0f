/** A tool call that cannot run. `message` goes to the model, which can repeat it to the user. */
export class ToolError extends Error {
  override readonly name = 'ToolError';
}

export const SAVE_FAILURE_TEXT = 'I couldn’t save that on this phone, so nothing has changed.';
