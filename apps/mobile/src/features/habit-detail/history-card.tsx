import { isArchived, type CalendarContext, type HabitRecord } from '@habit/core';
import { Card, Text } from '../../ui';
import { CardLink } from './card-link';
import { HistoryGrid } from './history-grid';
import { useOpenHistory } from './use-open-history';

export function HistoryCard({
  record,
  context,
}: {
  record: HabitRecord;
  context: CalendarContext;
}) {
  const openHistory = useOpenHistory(record.habit.id);
  return (
    <Card
      title="History"
      accessory={<CardLink label="All history" onPress={() => openHistory()} />}
    >
      <HistoryGrid record={record} context={context} />
      <Text variant="footnote" color="textSecondary">
        {isArchived(record.habit)
          ? 'Tap a month to see its days.'
          : 'Tap a month to correct any day.'}
      </Text>
    </Card>
  );
}
