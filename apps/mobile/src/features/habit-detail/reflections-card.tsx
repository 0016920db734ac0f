import { formatCount, type CalendarContext, type HabitRecord } from '@habit/core';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Separator, spacing, Text } from '../../ui';
import { MissRow } from '../reflection/miss-row';
import { CardLink } from './card-link';
import { listReflectionDays, type ReflectionFilter } from './reflection-days';

const MAX_ROW_COUNT = 4;

interface ReflectionsCardProps {
  record: HabitRecord;
  context: CalendarContext;
}

/** The latest reflections, with links to the rest and to the misses without one. */
export function ReflectionsCard({ record, context }: ReflectionsCardProps) {
  const router = useRouter();
  const { answered, unanswered } = listReflectionDays(record, context);
  if (answered.length === 0 && unanswered.length === 0) return null;

  function openList(filter: ReflectionFilter) {
    const params = { habitId: record.habit.id, filter };
    router.navigate({ pathname: '/habits/[habitId]/reflections', params });
  }

  return (
    <Card
      title="Reflections"
      accessory={
        answered.length > MAX_ROW_COUNT && (
          <CardLink label={`See all ${answered.length}`} onPress={() => openList('answered')} />
        )
      }
    >
      {answered.length === 0 ? (
        <Text color="textSecondary">
          {formatCount(unanswered.length, 'miss has', 'misses have')} no reason yet.
        </Text>
      ) : (
        <View style={styles.rows}>
          {answered.slice(0, MAX_ROW_COUNT).map((day, index) => (
            <Fragment key={day}>
              {index > 0 && <Separator />}
              <MissRow record={record} day={day} context={context} />
            </Fragment>
          ))}
        </View>
      )}
      {unanswered.length > 0 && (
        <Button
          label="Add a reflection"
          icon={Plus}
          variant="secondary"
          size="small"
          onPress={() => openList('unanswered')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -spacing.sm } });
