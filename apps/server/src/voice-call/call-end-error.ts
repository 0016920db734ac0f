import type { ServerEndReason } from '@habit/core';

/** Thrown while handling a frame, to end the call with `reason`. */
export class CallEndError extends Error {
  override readonly name = 'CallEndError';

  constructor(readonly reason: ServerEndReason) {
    super(`The call ends with reason ${reason}`);
  }
}
