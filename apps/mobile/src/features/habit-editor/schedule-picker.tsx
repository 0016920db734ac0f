import {
  getShortWeekdayName,
  getWeekdayName,
  formatSchedule,
  listWeekdays,
  type HabitSchedule,
  type ScheduleType,
  type WeekStart,
} from '@habit/core';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  FieldError,
  fontFamilies,
  MIN_TOUCH_TARGET,
  radius,
  Section,
  SegmentedControl,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../ui';

const SCHEDULE_OPTIONS: { value: ScheduleType; label: string }[] = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Chosen days' },
  { value: 'weeklyCount', label: 'Times a week' },
];
const TIMES_PER_WEEK_OPTIONS = [1, 2, 3, 4, 5, 6, 7];

interface RoundToggleProps {
  role: 'checkbox' | 'radio';
  text: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function RoundToggle({ role, text, label, isSelected, onPress }: RoundToggleProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.toggle, { backgroundColor: isSelected ? colors.primary : colors.fill }]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.2}
        style={styles.toggleText}
      >
        {text}
      </Text>
    </Touchable>
  );
}

interface SchedulePickerProps {
  value: HabitSchedule;
  weekStart: WeekStart;
  error: string | undefined;
  onChange: (fields: Partial<HabitSchedule>) => void;
}

export function SchedulePicker({ value, weekStart, error, onChange }: SchedulePickerProps) {
  const { kind, scheduleType, weekdays } = value;

  function toggleWeekday(toggledWeekday: number) {
    const isSelected = (weekday: number) =>
      weekdays.includes(weekday) !== (weekday === toggledWeekday);
    onChange({ weekdays: listWeekdays(0).filter(isSelected) });
  }

  return (
    <Section title="Schedule">
      <Card style={styles.card}>
        <SegmentedControl
          label="Schedule"
          options={SCHEDULE_OPTIONS.filter(
            (option) => kind === 'build' || option.value !== 'weeklyCount',
          )}
          value={scheduleType}
          onChange={(type) => onChange({ scheduleType: type })}
        />
        {scheduleType === 'weekdays' && (
          <View style={styles.toggles}>
            {listWeekdays(weekStart).map((weekday) => (
              <RoundToggle
                key={weekday}
                role="checkbox"
                text={getShortWeekdayName(weekday)}
                label={getWeekdayName(weekday)}
                isSelected={weekdays.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </View>
        )}
        {scheduleType === 'weeklyCount' && (
          <View role="radiogroup" aria-label="Times a week" style={styles.toggles}>
            {TIMES_PER_WEEK_OPTIONS.map((timesPerWeek) => (
              <RoundToggle
                key={timesPerWeek}
                role="radio"
                text={`${timesPerWeek}×`}
                label={formatSchedule({ ...value, timesPerWeek }, weekStart)}
                isSelected={timesPerWeek === value.timesPerWeek}
                onPress={() => onChange({ timesPerWeek })}
              />
            ))}
          </View>
        )}
        <FieldError message={error} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  toggles: { flexDirection: 'row', gap: spacing.xs },
  toggle: {
    flex: 1,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  toggleText: { fontFamily: fontFamilies.bold },
});
