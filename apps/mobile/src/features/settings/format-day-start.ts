import { formatTime } from '../reminder/format-time';

/** Returns "Midnight", "03:00" or "3:00 am". */
export function formatDayStart(hour: number, uses24HourClock: boolean): string {
  if (hour === 0) return 'Midnight';
  return formatTime(`${String(hour).padStart(2, '0')}:00`, uses24HourClock);
}
