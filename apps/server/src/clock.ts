export type Clock = () => Date;

export const HOUR_SECONDS = 60 * 60;

/** Returns the instant `durationSeconds` after the current time of `getCurrentTime`. */
export function getExpiryTime(getCurrentTime: Clock, durationSeconds: number): Date {
  return new Date(getCurrentTime().getTime() + durationSeconds * 1000);
}
