import { DAYS_PER_WEEK, getShortWeekdayName, listWeekdays, type WeekStart } from '../calendar';
import { isWeeklyHabit, type HabitSchedule } from './habit';

/** Returns "1 day" or "1,200 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${count === 1 ? singular : plural}`;
}

/** Returns "Once", "Twice" or "3 times". */
export function formatTimes(count: number): string {
  return ['Once', 'Twice'][count - 1] ?? `${count} times`;
}

function formatWeekdays(weekdays: readonly number[], weekStart: WeekStart): string {
  const key = [...weekdays].sort().join('');
  if (key === '12345') return 'Weekdays';
  if (key === '06') return 'Weekends';
  return listWeekdays(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map(getShortWeekdayName)
    .join(', ');
}

/** Returns "Every day", "Tue, Thu", "Weekdays" or "3 times a week". */
export function formatSchedule(schedule: HabitSchedule, weekStart: WeekStart): string {
  const { scheduleType, weekdays, timesPerWeek } = schedule;
  if (isWeeklyHabit(schedule)) return `${formatTimes(timesPerWeek)} a week`;
  const isSomeDays = scheduleType === 'weekdays' && weekdays.length < DAYS_PER_WEEK;
  return isSomeDays ? formatWeekdays(weekdays, weekStart) : 'Every day';
}
