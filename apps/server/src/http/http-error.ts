interface HttpErrorOptions {
  /** Sent as the Retry-After header. */
  retryAfterSeconds?: number;
  /** Logged, without its message, when `statusCode` is 500 or above. */
  cause?: unknown;
}

/** Thrown by a route or hook to respond with `statusCode` and `{ errorCode, message }`. */
export class HttpError extends Error {
  override name = 'HttpError';
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly statusCode: number,
    readonly errorCode: string,
    message: string,
    { retryAfterSeconds, cause }: HttpErrorOptions = {},
  ) {
    super(message, { cause });
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
