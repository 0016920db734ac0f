import { toDayNumber } from '@habit/core';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { buildRecordEndingOn, buildUserData } from '../../../test/support/builders';
import { STEP_TRANSITION_MS } from '../src/features/reflection/step-transition';
import { advanceTime, press } from './render-app';

// The fake clock says Wednesday 13 January 2027.
const TODAY = toDayNumber('2027-01-13');
export const YESTERDAY = TODAY - 1;
export const QUESTION = 'What got in the way?';

/** Returns data with one habit whose `days` end yesterday. */
export function buildData(days, options = {}) {
  return buildUserData([buildRecordEndingOn(YESTERDAY, { days, ...options })]);
}

export async function finishStep(buttonName) {
  await press(buttonName);
  await advanceTime(STEP_TRANSITION_MS);
}

export async function dragSheetAway() {
  act(() => router.back());
  await advanceTime();
}
