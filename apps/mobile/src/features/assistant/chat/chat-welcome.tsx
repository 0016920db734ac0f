import {
  getPrimaryState,
  listActiveRecords,
  normalizeHabitName,
  type Habit,
  type HabitColor,
} from '@habit/core';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStoreState } from '../../../store';
import {
  CellGlyph,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';
import { useChatSession } from '../conversation-provider';
import { PILL_ICON_SIZE } from '../entries/receipt-pill';

const NEW_HABIT_NAMES = ['yoga', 'swimming', 'running'];

interface ExampleProps {
  text: string;
  color: HabitColor;
  icon: ReactNode;
}

/** Fills the composer and does not send, because an example may not be true of the user. */
function Example({ text, color, icon }: ExampleProps) {
  const chatSession = useChatSession();
  const hasDraft = useStore(chatSession.state, ({ draft }) => draft !== '');
  const { getHabitTint } = useTheme();
  return (
    <Touchable
      accessibilityHint="Puts this example in the message box"
      disabled={hasDraft}
      onPress={() => chatSession.setDraft(text)}
      style={[styles.example, { backgroundColor: getHabitTint(color) }]}
    >
      {icon}
      <Text variant="label" style={styles.exampleText}>
        “{text}”
      </Text>
    </Touchable>
  );
}

function MarkExample({ habit: { name, kind, color } }: { habit: Habit }) {
  const text = kind === 'build' ? `Mark ${name} done yesterday` : `I slipped on ${name} yesterday`;
  const icon = <CellGlyph state={getPrimaryState(kind)} color={color} size={PILL_ICON_SIZE} />;
  return <Example text={text} color={color} icon={icon} />;
}

/** Fills an empty chat with examples that use the user's own habits. */
export function ChatWelcome() {
  const { getHabitColor } = useTheme();
  const habits = useStoreState(({ data }) => listActiveRecords(data).map(({ habit }) => habit));
  const [firstHabit, secondHabit = firstHabit] = habits;
  const takenNames = habits.map(({ name }) => normalizeHabitName(name));
  const newHabitName = NEW_HABIT_NAMES.find((name) => !takenNames.includes(name));
  return (
    <View style={styles.welcome}>
      <Text variant="sheetTitle" role="heading" align="center">
        How did it go?
      </Text>
      <Text color="textSecondary" align="center" style={styles.introduction}>
        Say it in your own words. I can mark days, add habits and read your record back.
      </Text>
      {firstHabit && <MarkExample habit={firstHabit} />}
      {secondHabit && (
        <Example
          text={`What’s my best run for ${secondHabit.name}?`}
          color={secondHabit.color}
          icon={<Flame size={PILL_ICON_SIZE} color={getHabitColor(secondHabit.color)} />}
        />
      )}
      {newHabitName !== undefined && (
        <Example
          text={`Add ${newHabitName} three times a week`}
          color="purple"
          icon={<CirclePlus size={PILL_ICON_SIZE} color={getHabitColor('purple')} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  introduction: { paddingHorizontal: spacing.lg, marginBottom: spacing.md },
  example: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  exampleText: { flexShrink: 1 },
});
