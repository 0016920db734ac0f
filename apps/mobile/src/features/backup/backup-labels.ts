import {
  formatCount,
  MILLISECONDS_PER_MINUTE,
  type BackupLocation,
  type BackupProvider,
  type GithubRepository,
} from '@habit/core';

export const PROVIDER_NAMES: Record<BackupProvider, string> = {
  github: 'GitHub',
  drive: 'Google Drive',
};

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

export function formatRepository({ owner, name }: GithubRepository): string {
  return `${owner}/${name}`;
}

/** Returns "you/habits/habit-board" for GitHub, and the directory's name for Drive. */
export function formatLocationPath(location: BackupLocation): string {
  return location.provider === 'github'
    ? `${formatRepository(location.repository)}/${location.directory}`
    : location.directory;
}

/** Returns "just now", "5 min ago", "2 h ago" or "3 days ago". */
export function formatElapsedTime(elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / MILLISECONDS_PER_MINUTE);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (hours < HOURS_PER_DAY) return `${hours} h ago`;
  return `${formatCount(Math.floor(hours / HOURS_PER_DAY), 'day')} ago`;
}
