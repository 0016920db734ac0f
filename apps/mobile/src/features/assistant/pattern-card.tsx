import type { HabitRecord } from '@habit/core';

export function PatternCard(_props: { record: HabitRecord }) {
  return null;
}
