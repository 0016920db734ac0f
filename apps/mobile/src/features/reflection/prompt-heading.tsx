import type { Habit } from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { ColorDot, fontFamilies, spacing, Text, useAnnouncement } from '../../ui';

interface PromptHeadingProps {
  habit: Habit;
  /** Follows the habit's name. */
  dateLabel?: string;
  counter?: string;
  title: string;
  message?: string;
}

/** The top of a sheet about one habit. Steps replace each other in place, so it announces itself. */
export function PromptHeading({ habit, dateLabel, counter, title, message }: PromptHeadingProps) {
  const subject = dateLabel === undefined ? habit.name : `${habit.name} · ${dateLabel}`;

  useAnnouncement(`${subject}. ${title}`);

  return (
    <View style={styles.heading}>
      <View style={styles.subjectRow}>
        <ColorDot color={habit.color} />
        <Text variant="label" style={styles.subject}>
          {subject}
        </Text>
        {counter !== undefined && (
          <Text variant="caption" color="textSecondary">
            {counter}
          </Text>
        )}
      </View>
      <Text variant="sheetTitle" role="heading">
        {title}
      </Text>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  subjectRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  subject: { flex: 1, fontFamily: fontFamilies.bold },
});
