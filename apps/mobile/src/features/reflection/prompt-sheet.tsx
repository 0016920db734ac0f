import { findRecord, listPendingMisses } from '@habit/core';
import { useState } from 'react';
import { selectCalendarContext, useHabitStore } from '../../store';
import { Button, Sheet, Text, useGoBack, useToast, type Toast } from '../../ui';
import { BreakOffer } from '../take-break/break-offer';
import { MissPrompt } from './miss-prompt';
import { usePromptScheduler } from './prompt-scheduler';
import { getMissStep, getRunSummaryStep, type MissStep } from './prompt-steps';
import { createDismissal } from './reflection-inputs';
import { RunSummary } from './run-summary';
import { StepTransition } from './step-transition';

/** The steps of one app open: the break offer, then up to three prompts with their run summaries. */
export function PromptSheet() {
  const store = useHabitStore();
  const scheduler = usePromptScheduler();
  const closeSheet = useGoBack();
  const { showToast } = useToast();
  const [firstStep] = useState(() => scheduler.getFirstStep());
  const [step, setStep] = useState(firstStep);

  /** @param toast - Shown only if the sheet closes, because it would cover part of the next step. */
  function showNextPrompt(shownCount: number, toast?: Toast) {
    const state = store.getState();
    const nextStep = getMissStep(state.data, selectCalendarContext(state), shownCount);
    if (nextStep !== null) return setStep(nextStep);
    if (toast) showToast(toast);
    closeSheet();
  }

  function finishBreakOffer(toast?: Toast) {
    scheduler.absenceTracker.clearAbsence();
    showNextPrompt(0, toast);
  }

  function finishPrompt({ miss, promptNumber }: MissStep, toast?: Toast) {
    const state = store.getState();
    const record = findRecord(state.data, miss.habitId);
    const summaryStep =
      record && getRunSummaryStep(record, miss.day, selectCalendarContext(state), promptNumber);
    if (summaryStep) setStep(summaryStep);
    else showNextPrompt(promptNumber, toast);
  }

  function skipAllPrompts() {
    const state = store.getState();
    const pendingMisses = listPendingMisses(state.data.records, selectCalendarContext(state));
    if (store.saveReflections(pendingMisses.map(createDismissal))) closeSheet();
  }

  // Only a link can open the sheet with nothing to ask.
  if (step === null) {
    return (
      <Sheet title="You’re all caught up">
        <Text color="textSecondary">There are no recent misses to look back on.</Text>
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    );
  }
  if (step.type === 'breakOffer')
    return <BreakOffer absence={step.absence} onFinished={finishBreakOffer} />;
  return (
    // The key starts each step with a new form, scrolled to the top.
    <Sheet key={`${step.type}-${step.promptNumber}`}>
      <StepTransition isFirstStep={step === firstStep}>
        {step.type === 'miss' ? (
          <MissPrompt
            miss={step.miss}
            sequence={{
              promptNumber: step.promptNumber,
              promptTotal: step.promptTotal,
              onSkipAll: step.canSkipAll ? skipAllPrompts : undefined,
            }}
            onFinished={(toast) => finishPrompt(step, toast)}
          />
        ) : (
          <RunSummary
            record={step.record}
            runIndex={step.runIndex}
            onFinished={() => showNextPrompt(step.promptNumber)}
          />
        )}
      </StepTransition>
    </Sheet>
  );
}
