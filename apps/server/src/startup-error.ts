/** Joins the messages of `error` and its causes. Properties are omitted: they can hold a URL. */
export function describeStartupError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeStartupError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeStartupError(error.cause)}` : error.message;
}
