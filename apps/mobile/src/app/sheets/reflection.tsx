import { parseIsoDate } from '@habit/core';
import { useLocalSearchParams } from 'expo-router';
import { ReflectionSheet } from '../../features/reflection/reflection-sheet';

export default function ReflectionRoute() {
  const { habitId, date = '' } = useLocalSearchParams<{ habitId: string; date?: string }>();
  return <ReflectionSheet key={`${habitId}/${date}`} habitId={habitId} day={parseIsoDate(date)} />;
}
