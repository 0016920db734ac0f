import {
  isArchived,
  listCountedReflections,
  MIN_ANALYSIS_REFLECTION_COUNT,
  type HabitRecord,
} from '@habit/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCalendarContext } from '../../store';
import { Notice } from '../../ui';
import { AnalyseButton } from './pattern/analyse-button';
import { isReportOutOfDate } from './pattern/pattern-freshness';
import { PatternText } from './pattern/pattern-text';

const FIRST_USE_CAPTION =
  'Your answers and this habit’s schedule go to our server, which keeps none of it.';
const OUT_OF_DATE_CAPTION = 'Your answers have changed since. Analyse again to update it.';

/** The stored pattern of a habit's misses and the means to make one. It belongs inside a `Card`. */
export function PatternCard({ record }: { record: HabitRecord }) {
  const { habit, patternReport } = record;
  const reflections = listCountedReflections(record, useCalendarContext());

  if (isArchived(habit)) {
    return patternReport && <PatternText report={patternReport} color={habit.color} />;
  }
  if (reflections.length < MIN_ANALYSIS_REFLECTION_COUNT) {
    return (
      <Notice
        icon={Sparkles}
        background="fill"
        title="Answer a few more to see a pattern"
        message={`${reflections.length} of ${MIN_ANALYSIS_REFLECTION_COUNT} answers so far.`}
      />
    );
  }

  const isOutOfDate = patternReport !== null && isReportOutOfDate(patternReport, reflections);
  const reportCaption = isOutOfDate ? OUT_OF_DATE_CAPTION : null;
  return (
    <>
      {patternReport && (
        <PatternText report={patternReport} color={habit.color} isOutOfDate={isOutOfDate} />
      )}
      <AnalyseButton
        habit={habit}
        reflections={reflections}
        caption={patternReport === null ? FIRST_USE_CAPTION : reportCaption}
      />
    </>
  );
}
