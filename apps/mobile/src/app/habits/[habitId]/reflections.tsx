import { useLocalSearchParams } from 'expo-router';
import { RecordLoader } from '../../../features/habit-detail/record-loader';
import { ReflectionsScreen } from '../../../features/habit-detail/reflections-screen';

export default function ReflectionsRoute() {
  const { habitId, filter } = useLocalSearchParams<{ habitId: string; filter?: string }>();
  const initialFilter = filter === 'unanswered' ? filter : 'answered';
  return (
    <RecordLoader habitId={habitId}>
      {(record) => <ReflectionsScreen record={record} initialFilter={initialFilter} />}
    </RecordLoader>
  );
}
