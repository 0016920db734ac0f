import {
  computeHabitStatistics,
  formatSchedule,
  formatStreakChange,
  getHabitStatistics,
  type CalendarContext,
  type HabitDraft,
  type HabitRecord,
} from '@habit/core';
import History from 'lucide-react-native/icons/history';
import { Notice } from '../../ui';

interface ScheduleWarningProps {
  record: HabitRecord;
  draft: HabitDraft;
  context: CalendarContext;
}

/** Shows what a new schedule or start date does to the streak, since both apply to all history. */
export function ScheduleWarning({ record, draft, context }: ScheduleWarningProps) {
  const { habit } = record;
  const isIncomplete = draft.scheduleType === 'weekdays' && draft.weekdays.length === 0;
  const isUnchanged =
    formatSchedule(draft, context.weekStart) === formatSchedule(habit, context.weekStart) &&
    draft.createdAt === habit.createdAt;
  if (isIncomplete || isUnchanged) return null;

  const changedRecord = { ...record, habit: { ...habit, ...draft } };
  return (
    <Notice
      icon={History}
      title={formatStreakChange(
        getHabitStatistics(record, context),
        computeHabitStatistics(changedRecord, context),
      )}
      message="This change applies to your whole history. All your marks are kept, so you can change it back."
    />
  );
}
