import {
  formatCount,
  planImport,
  type HabitPlan,
  type ImportFile,
  type ImportFormat,
  type UserData,
} from '@habit/core';
import { useMemo, useState } from 'react';
import { useServices } from '../../services';
import { useStoreState, useToday } from '../../store';
import { Button, Card, Screen, Section } from '../../ui';
import { BackupNotice } from './backup-notice';
import { HabitPlanCard } from './habit-plan-card';
import { NoticeList } from './notice-list';
import { StepHeading } from './step-heading';
import { StepList } from './step-list';

interface PreviewStepProps {
  file: ImportFile;
  onImport: (data: UserData, habitPlans: HabitPlan[]) => void;
  onChooseFile: () => void;
}

const SOURCE_NAMES: Record<ImportFormat, string> = {
  loop: 'Loop',
  habitBull: 'HabitBull',
  streaks: 'Streaks',
  habitKit: 'HabitKit',
  spreadsheet: 'your spreadsheet',
  csvExport: 'your export',
  backup: 'your backup',
};

export function PreviewStep({ file, onImport, onChooseFile }: PreviewStepProps) {
  const { clock, haptics } = useServices();
  const data = useStoreState((state) => state.data);
  const today = useToday();
  const plan = useMemo(
    () => planImport(data, file, { today, timestamp: clock.getTimestamp() }),
    [clock, data, file, today],
  );
  const [excludedIds, setExcludedIds] = useState<readonly string[]>([]);

  const isSelected = ({ action, record }: HabitPlan) =>
    action !== 'none' && !excludedIds.includes(record.habit.id);
  const selectedPlans = plan.habits.filter(isSelected);
  const hasAdditions = plan.habits.some(({ action }) => action !== 'none');

  function toggleHabit({ record: { habit } }: HabitPlan) {
    haptics.play('selection');
    setExcludedIds((ids) =>
      ids.includes(habit.id) ? ids.filter((id) => id !== habit.id) : [...ids, habit.id],
    );
  }

  const header = (
    <>
      {hasAdditions ? (
        <StepHeading
          title={`${formatCount(plan.habits.length, 'habit')} from ${SOURCE_NAMES[plan.format]}`}
          message="Untick any that you’d like to leave out."
        />
      ) : (
        <StepHeading
          title="Nothing new to add"
          message="This file has no new habits or days to add to yours."
        />
      )}
      {file.backupData && <BackupNotice data={file.backupData} />}
    </>
  );
  const fileNotices = hasAdditions && plan.notices.length > 0 && (
    <Section title="For the whole file">
      <Card>
        <NoticeList notices={plan.notices} />
      </Card>
    </Section>
  );
  const footer = (
    <>
      {hasAdditions && (
        <Button
          label={
            selectedPlans.length === 0
              ? 'Tick a habit to import'
              : `Import ${formatCount(selectedPlans.length, 'habit')}`
          }
          isDisabled={selectedPlans.length === 0}
          onPress={() => onImport(data, selectedPlans)}
        />
      )}
      <Button
        label="Choose another file"
        variant={hasAdditions ? 'plain' : 'primary'}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <Screen title="Import" isScrollable={false} footer={footer}>
      <StepList
        data={hasAdditions ? plan.habits : plan.habits.filter(({ notices }) => notices.length > 0)}
        keyExtractor={({ record }) => record.habit.id}
        ListHeaderComponent={header}
        ListFooterComponent={fileNotices || null}
        renderItem={({ item }) => (
          <HabitPlanCard
            plan={item}
            isSelected={isSelected(item)}
            onToggle={() => toggleHabit(item)}
          />
        )}
      />
    </Screen>
  );
}
