import type { HabitKind } from '@habit/core';
import type { Reason } from './reasons';

export const REASON_PHRASES: Record<Reason, string> = {
  time: 'lack of time',
  energy: 'low energy',
  forgot: 'forgetting',
  mood: 'mood',
  social: 'social life',
  travel: 'travel',
};

export const MISS_NOUNS: Record<HabitKind, string> = { build: 'misses', break: 'slips' };

/** Each is a sentence without its full stop, so that ", especially on Fridays" can follow. */
export const REASON_SUGGESTIONS: Record<HabitKind, Record<Reason, string>> = {
  build: {
    time: 'Try a five-minute version that still counts',
    energy: 'Try doing it earlier, while you still have energy',
    forgot: 'Try doing it straight after something you never forget',
    mood: 'Try promising yourself only the first two minutes',
    social: 'Try fitting it in before you go out',
    travel: 'Try a version that you can do anywhere',
  },
  break: {
    time: 'Try keeping a quick alternative to hand for when you are rushed',
    energy: 'Try planning a different pick-me-up for when you are tired',
    forgot: 'Try leaving yourself a note where it usually happens',
    mood: 'Try waiting ten minutes and doing something else that lifts you',
    social: 'Try deciding on your answer before you meet people',
    travel: 'Try packing an alternative before you set off',
  },
};

export const GENERAL_SUGGESTIONS: Record<HabitKind, string> = {
  build: 'Try deciding the evening before when and where you will do it',
  break: 'Try choosing one thing to do instead when the urge comes',
};
