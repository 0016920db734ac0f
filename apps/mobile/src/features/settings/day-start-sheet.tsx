import { MAX_DAY_START_HOUR } from '@habit/core';
import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { useHabitStore, useSettings } from '../../store';
import { Separator, Sheet, spacing, Text, Touchable, useGoBack, useTheme } from '../../ui';
import { formatDayStart } from './format-day-start';

const HOURS = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => hour);

export function DayStartSheet() {
  const store = useHabitStore();
  const { clock, haptics } = useServices();
  const { colors } = useTheme();
  const { dayStartHour } = useSettings();
  const goBack = useGoBack();

  function selectHour(hour: number) {
    haptics.play('selection');
    if (store.updateSettings({ dayStartHour: hour })) goBack();
  }

  return (
    <Sheet title="New day starts at">
      <Text color="textSecondary">
        Often up late? Until this hour, your board stays on the day before. Marks you’ve already
        made keep their dates.
      </Text>
      <View role="radiogroup" aria-label="New day starts at">
        {HOURS.map((hour) => (
          <Fragment key={hour}>
            {hour > 0 && <Separator />}
            <Touchable
              role="radio"
              aria-checked={hour === dayStartHour}
              onPress={() => selectHour(hour)}
              style={styles.option}
            >
              <Text variant={hour === dayStartHour ? 'headline' : 'body'}>
                {formatDayStart(hour, clock.uses24HourClock())}
              </Text>
              {hour === dayStartHour && <Check size={20} color={colors.text} />}
            </Touchable>
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
  },
});
