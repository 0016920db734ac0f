import { formatCount, formatDayRange, type DayRange } from '@habit/core';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../store';
import {
  Button,
  ColorDot,
  ListRow,
  radius,
  Sheet,
  spacing,
  Text,
  useTheme,
  type Toast,
} from '../../ui';
import { BreakFields } from './break-fields';
import { useBreakPlan, type BreakEffect } from './use-break-plan';

const MAX_PREVIEW_COUNT = 3;

function formatEffect({ before, after, restDays }: BreakEffect): string {
  if (after.currentStreak === before.currentStreak) return formatCount(restDays.length, 'rest day');
  return `${before.currentStreak} → ${formatCount(after.currentStreak, after.unit)}`;
}

/** Lists the habits whose streaks are longest after the break. */
function EffectPreview({ effects }: { effects: readonly BreakEffect[] }) {
  const { colors } = useTheme();
  const shownEffects = [...effects]
    .sort((left, right) => right.after.currentStreak - left.after.currentStreak)
    .slice(0, MAX_PREVIEW_COUNT);
  const hiddenCount = effects.length - shownEffects.length;
  return (
    <View style={[styles.preview, { backgroundColor: colors.fill }]}>
      {shownEffects.map((effect) => (
        <ListRow
          key={effect.habit.id}
          leading={<ColorDot color={effect.habit.color} />}
          label={effect.habit.name}
          value={formatEffect(effect)}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="footnote" color="textSecondary" style={styles.hiddenCount}>
          and {formatCount(hiddenCount, 'more habit')}
        </Text>
      )}
    </View>
  );
}

interface BreakOfferProps {
  absence: DayRange;
  /** Called when the offer is accepted, with its confirmation, or declined. */
  onFinished: (toast?: Toast) => void;
}

/** The sheet that offers to mark the days of an absence as rest. */
export function BreakOffer({ absence, onFinished }: BreakOfferProps) {
  const { colors } = useTheme();
  const today = useToday();
  const plan = useBreakPlan(absence);
  const [isCustomizing, setIsCustomizing] = useState(false);

  function takeBreak() {
    const toast = plan.applyBreak();
    if (toast !== null) onFinished(toast);
  }

  const buttons = (
    <>
      <Button
        label="Take a break"
        isDisabled={plan.selectedEffects.length === 0}
        onPress={takeBreak}
      />
      {!isCustomizing && (
        <Button
          label="Choose days and habits"
          variant="secondary"
          onPress={() => setIsCustomizing(true)}
        />
      )}
      <Button label="No thanks" variant="plain" onPress={onFinished} />
    </>
  );

  return (
    <Sheet footer={isCustomizing && buttons}>
      <View style={styles.group}>
        <View style={styles.titleRow}>
          <Text variant="sheetTitle" role="heading" style={styles.title}>
            Welcome back
          </Text>
          <TreePalm size={28} color={colors.text} />
        </View>
        <Text color="textSecondary">
          Were you on a break, {formatDayRange(absence, today)}? Mark those days as rest, and your
          runs carry on where they stopped.
        </Text>
      </View>
      {isCustomizing ? (
        <View style={[styles.fields, { backgroundColor: colors.background }]}>
          <BreakFields plan={plan} />
        </View>
      ) : (
        <>
          <EffectPreview effects={plan.selectedEffects} />
          <View style={styles.group}>{buttons}</View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  preview: { paddingHorizontal: spacing.lg, borderRadius: radius.card },
  hiddenCount: { paddingBottom: spacing.lg },
  fields: { gap: spacing.md, marginHorizontal: -spacing.xl, padding: spacing.lg },
});
