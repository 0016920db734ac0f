import { parseIsoDate } from '@habit/core';
import { useLocalSearchParams } from 'expo-router';
import { HistoryScreen } from '../../../features/habit-detail/history-screen';
import { RecordLoader } from '../../../features/habit-detail/record-loader';

export default function HistoryRoute() {
  const { habitId, date = '' } = useLocalSearchParams<{ habitId: string; date?: string }>();
  return (
    <RecordLoader habitId={habitId}>
      {(record) => <HistoryScreen record={record} initialDay={parseIsoDate(date)} />}
    </RecordLoader>
  );
}
