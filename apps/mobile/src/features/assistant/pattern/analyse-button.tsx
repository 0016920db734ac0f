import type { Habit, Reflection } from '@habit/core';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useServices } from '../../../services';
import { useHabitStore } from '../../../store';
import { Button, Notice, Text, useAnnouncement } from '../../../ui';
import { describeAssistantError, OFFLINE_TITLE } from '../assistant-errors';
import { useAssistantService } from '../assistant-service';
import { useAssistantAvailability } from '../use-assistant-availability';
import { countAnalysedReflections } from './pattern-freshness';

interface AnalyseButtonProps {
  habit: Habit;
  reflections: readonly Reflection[];
  /** Shown below the button while online. */
  caption: string | null;
}

/** Requests and stores a pattern report, or says why it cannot. */
export function AnalyseButton({ habit, reflections, caption }: AnalyseButtonProps) {
  const router = useRouter();
  const store = useHabitStore();
  const { clock } = useServices();
  const service = useAssistantService();
  const availability = useAssistantAvailability();

  const analysis = useMutation({
    async mutationFn() {
      // Read before the request, so that an answer saved during it makes the report out of date.
      const createdAt = new Date(clock.getTimestamp()).toISOString();
      const text = await service.analyse(reflections, habit);
      const basedOnCount = countAnalysedReflections(reflections);
      store.savePatternReport({ habitId: habit.id, text, basedOnCount, createdAt });
      return text;
    },
  });
  const failure = analysis.error === null ? null : describeAssistantError(analysis.error);
  useAnnouncement(analysis.data ?? null);

  if (availability === 'signedOut' || availability === 'expired') {
    return (
      <Button
        label="Sign in to analyse misses"
        variant="secondary"
        onPress={() => router.navigate('/sign-in')}
      />
    );
  }
  const isAvailable = availability === 'signedIn';
  const visibleCaption = availability === 'offline' ? OFFLINE_TITLE : caption;
  return (
    <>
      {isAvailable && failure !== null && <Notice tone="error" {...failure} />}
      <Button
        label="Analyse misses"
        variant="secondary"
        isDisabled={!isAvailable}
        isLoading={analysis.isPending}
        onPress={analysis.mutate}
      />
      {visibleCaption !== null && (
        <Text variant="footnote" color="textSecondary" align="center">
          {visibleCaption}
        </Text>
      )}
    </>
  );
}
