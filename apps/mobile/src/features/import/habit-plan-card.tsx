import { formatCount, formatSchedule, type HabitPlan } from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../store';
import { Card, CellGlyph, ColorDot, Separator, spacing, Text, Touchable } from '../../ui';
import { formatSpan } from './format-span';
import { LEADING_WIDTH, NoticeList } from './notice-list';

interface HabitPlanCardProps {
  plan: HabitPlan;
  isSelected: boolean;
  onToggle: () => void;
}

function describeAdditions({ action, addedMarkCount, addedReflectionCount }: HabitPlan): string {
  const additions = [
    addedMarkCount > 0 && formatCount(addedMarkCount, action === 'merge' ? 'new day' : 'day'),
    addedReflectionCount > 0 && formatCount(addedReflectionCount, 'reflection'),
  ];
  return additions.filter(Boolean).join(', ') || 'No marked days';
}

export function HabitPlanCard({ plan, isSelected, onToggle }: HabitPlanCardProps) {
  const { weekStart } = useSettings();
  const { habit } = plan.record;
  const isSelectable = plan.action !== 'none';
  const schedule = habit.kind === 'break' ? 'To break' : formatSchedule(habit, weekStart);
  const summary = isSelectable ? `${describeAdditions(plan)} · ${schedule}` : 'Already here';

  const content = (
    <>
      <View style={styles.leading}>
        {isSelectable ? (
          <CellGlyph
            state={isSelected ? 'done' : 'clear'}
            color={habit.color}
            size={LEADING_WIDTH}
            isMuted
          />
        ) : (
          <ColorDot color={habit.color} />
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="headline" color={isSelected ? 'text' : 'textSecondary'}>
          {habit.name}
        </Text>
        <Text variant="footnote" color={isSelected ? 'text' : 'textSecondary'}>
          {summary}
        </Text>
        {plan.addedRange !== null && (
          <Text variant="footnote" color="textSecondary">
            {formatSpan(plan.addedRange)}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <Card>
      {isSelectable ? (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          hitSlop={spacing.lg}
          onPress={onToggle}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {plan.notices.length > 0 && (
        <>
          <Separator />
          <NoticeList notices={plan.notices} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  leading: { width: LEADING_WIDTH, alignItems: 'center' },
  labels: { flex: 1, gap: 2 },
});
