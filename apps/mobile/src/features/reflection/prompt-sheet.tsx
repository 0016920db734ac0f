import { findRecord, listPendingMisses } from '@habit/core';
import { useState } from 'react';
import { selectCalendarContext, useHabitStore } from '../../store';
import { Button, Sheet, Text, useGoBack, useToast, type Toast } from '../../ui';
import { BreakOffer } from '../take-break/break-offer';
import { MissPrompt } from './miss-prompt';
import { usePromptScheduler } from './prompt-scheduler';
import { getMissStep, getRunSummaryStep, type MissStep, type PromptStep } from './prompt-steps';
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

  /** @param toast - Shown only if the sheet closes, because it would cover a next step's buttons. */
  function showNextPrompt(shownCount: number, toast?: Toast) {
    const state = store.getState();
    const nextStep = getMissStep(state.data, selectCalendarContext(state), shownCount);
    if (nextStep !== null) return setStep(nextStep);
    if (toast) showToast(toast);
    closeSheet();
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

  function renderStep(currentStep: PromptStep) {
    switch (currentStep.type) {
      case 'breakOffer':
        return (
          <BreakOffer
            absence={currentStep.absence}
            onFinished={(toast) => {
              scheduler.absenceTracker.clearAbsence();
              showNextPrompt(0, toast);
            }}
          />
        );
      case 'miss':
        return (
          <MissPrompt
            miss={currentStep.miss}
            sequence={{
              promptNumber: currentStep.promptNumber,
              promptTotal: currentStep.promptTotal,
              onSkipAll: currentStep.canSkipAll ? skipAllPrompts : undefined,
            }}
            onFinished={(toast) => finishPrompt(currentStep, toast)}
          />
        );
      case 'runSummary':
        return (
          <RunSummary
            record={currentStep.record}
            runIndex={currentStep.runIndex}
            onFinished={() => showNextPrompt(currentStep.promptNumber)}
          />
        );
    }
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
  // The key starts each step with a new form, scrolled to the top.
  const stepKey = step.type === 'breakOffer' ? step.type : `${step.type}-${step.promptNumber}`;
  return (
    <Sheet key={stepKey}>
      <StepTransition isFirstStep={step === firstStep}>{renderStep(step)}</StepTransition>
    </Sheet>
  );
}
