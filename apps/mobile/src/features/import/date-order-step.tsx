import { formatDay, type DateOrder, type DateOrderQuestion } from '@habit/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Button, ListRow, ListSection, Screen } from '../../ui';
import { formatSpan } from './format-span';
import { StepHeading } from './step-heading';

interface DateOrderStepProps {
  question: DateOrderQuestion;
  onAnswer: (dateOrder: DateOrder) => void;
  onChooseFile: () => void;
}

const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

export function DateOrderStep({ question, onAnswer, onChooseFile }: DateOrderStepProps) {
  return (
    <Screen
      title="Import"
      footer={<Button label="Choose another file" variant="plain" onPress={onChooseFile} />}
    >
      <StepHeading
        title={`Which date is ${question.exampleText}?`}
        message="The dates in this file can be read in more than one way, and we don’t want to guess."
      />
      {question.choices.map(({ order, exampleDay, range }) => (
        <ListSection key={order} title={ORDER_LABELS[order]}>
          <ListRow
            icon={CalendarDays}
            label={formatDay(exampleDay, 'EEEE d MMMM yyyy')}
            description={`File covers ${formatSpan(range)}`}
            onPress={() => onAnswer(order)}
          />
        </ListSection>
      ))}
    </Screen>
  );
}
