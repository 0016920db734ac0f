import { formatCount, formatStreakChange, getStartDay } from '@habit/core';
import { useCalendarContext } from '../../store';
import { ColorDot, DateRow, ListSection, SwitchRow } from '../../ui';
import type { BreakEffect, BreakPlan } from './use-break-plan';

function formatEffect({ restDays, before, after }: BreakEffect, isSelected: boolean): string {
  if (restDays.length === 0) return 'Nothing to mark on these days';
  if (!isSelected) return 'Stays as it is';
  return `${formatCount(restDays.length, 'rest day')} · ${formatStreakChange(before, after)}`;
}

/** The dates and habits of a break, with its effect on each streak. */
export function BreakFields({ plan }: { plan: BreakPlan }) {
  const context = useCalendarContext();
  const { range, effects, selectedEffects, setRange } = plan;
  const minDay = Math.min(range.startDay, ...effects.map(({ habit }) => getStartDay(habit)));
  const limits = { minDay, maxDay: context.today, context };
  const hasBreakHabit = effects.some(({ habit }) => habit.kind === 'break');
  return (
    <>
      <ListSection title="Days">
        <DateRow
          {...limits}
          label="From"
          value={range.startDay}
          onChange={(startDay) => setRange({ startDay, endDay: Math.max(startDay, range.endDay) })}
        />
        <DateRow
          {...limits}
          label="To"
          value={range.endDay}
          onChange={(endDay) => setRange({ startDay: Math.min(endDay, range.startDay), endDay })}
        />
      </ListSection>
      <ListSection
        title="Habits"
        footer={
          hasBreakHabit
            ? 'For a habit you’re breaking, rest days don’t count as clean days.'
            : undefined
        }
      >
        {effects.map((effect) => {
          const { habit, restDays } = effect;
          const isSelected = selectedEffects.includes(effect);
          return (
            <SwitchRow
              key={habit.id}
              leading={<ColorDot color={habit.color} />}
              label={habit.name}
              description={formatEffect(effect, isSelected)}
              isOn={isSelected}
              isDisabled={restDays.length === 0}
              onChange={(isOn) => plan.setHabitSelected(habit.id, isOn)}
            />
          );
        })}
      </ListSection>
    </>
  );
}
