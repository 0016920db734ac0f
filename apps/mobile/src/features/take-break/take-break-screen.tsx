import { useRouter } from 'expo-router';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useToday } from '../../store';
import { Button, EmptyState, Notice, Screen, useToast } from '../../ui';
import { BreakFields } from './break-fields';
import { useBreakPlan } from './use-break-plan';

const DEFAULT_BREAK_DAYS = 3;

export function TakeBreakScreen() {
  const router = useRouter();
  const today = useToday();
  const { showToast } = useToast();
  const plan = useBreakPlan({ startDay: today - DEFAULT_BREAK_DAYS + 1, endDay: today });

  function takeBreak() {
    const toast = plan.applyBreak();
    if (toast === null) return;
    showToast(toast);
    router.dismissTo('/');
  }

  if (plan.effects.length === 0) {
    return (
      <Screen title="Take a break">
        <EmptyState
          icon={TreePalm}
          title="Nothing to pause yet"
          message="Once you have a habit, come here after a holiday or an illness to keep its run."
        >
          <Button label="Add a habit" onPress={() => router.navigate('/habits/new')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Take a break"
      footer={
        <Button
          label="Mark as rest days"
          isDisabled={plan.selectedEffects.length === 0}
          onPress={takeBreak}
        />
      }
    >
      <Notice
        icon={TreePalm}
        title="Away, unwell or just busy?"
        message="Rest days never end a run. Days you’ve already marked stay as they are."
      />
      <BreakFields plan={plan} />
    </Screen>
  );
}
