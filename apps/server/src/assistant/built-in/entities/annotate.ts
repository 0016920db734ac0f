import type { Calendar } from '../text/annotations';
import type { Token } from '../text/token';
import { maskDates } from './date-expressions';
import { annotateHabitMentions } from './habit-mentions';
import { expandCoordinatedNames, flagLiteralNames, type HabitProfile } from './habit-profile';
import { maskReportTargets } from './report-targets';
import { maskSchedules, restorePossessives } from './schedules';

/** Finds the schedules, dates, report targets and habits in `tokens`. */
export function annotateTokens(
  tokens: readonly Token[],
  profiles: readonly HabitProfile[],
  calendar: Calendar,
): Token[] {
  const withSchedules = maskSchedules(
    flagLiteralNames(expandCoordinatedNames(restorePossessives(tokens), profiles), profiles),
  );
  const withEntities = maskReportTargets(maskDates(withSchedules, calendar));
  return annotateHabitMentions(withEntities, profiles);
}
