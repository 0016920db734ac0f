import {
  createDayNumber,
  getDateParts,
  getHistoryRange,
  getMonthRange,
  type DayNumber,
  type HabitRecord,
} from '@habit/core';
import { useState } from 'react';
import { useCalendarContext } from '../../store';
import { Screen, SegmentedControl } from '../../ui';
import { MonthView } from './month-view';
import { YearView } from './year-view';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

interface HistoryScreenProps {
  record: HabitRecord;
  /** A day of the month to open. With null, the screen opens on the latest year. */
  initialDay: DayNumber | null;
}

export function HistoryScreen({ record, initialDay }: HistoryScreenProps) {
  const context = useCalendarContext();
  const history = getHistoryRange(record, context.today);
  const [view, setView] = useState(initialDay === null ? 'year' : 'month');
  const [requestedDay, setRequestedDay] = useState(initialDay ?? history.endDay);
  const shownDay = Math.min(Math.max(requestedDay, history.startDay), history.endDay);
  const { year, month } = getDateParts(shownDay);

  function showMonth(day: DayNumber) {
    setRequestedDay(day);
    setView('month');
  }

  return (
    <Screen title={record.habit.name}>
      <SegmentedControl
        label="History view"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      {view === 'month' ? (
        <MonthView
          record={record}
          month={getMonthRange(shownDay)}
          context={context}
          onShowMonth={showMonth}
        />
      ) : (
        <YearView
          record={record}
          year={year}
          context={context}
          onShowYear={(newYear) => setRequestedDay(createDayNumber(newYear, month, 1))}
          onShowMonth={showMonth}
        />
      )}
    </Screen>
  );
}
