import { DIRECTORY_SCHEMAS, type BackupLocation, type GithubRepository } from '@habit/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button, Screen, Section, TextField, UnsavedChangesGuard, useTheme } from '../../../ui';
import { useBackupController, useBackupState } from '../backup-context';
import { formatRepository } from '../backup-labels';
import { DriveDirectorySuggestions } from './drive-directory-suggestions';

const DEFAULT_DIRECTORIES = { github: 'habit-board', drive: 'Habit Board' };

/** @param repository - Null for Google Drive. */
export function DirectoryScreen({ repository }: { repository: GithubRepository | null }) {
  const router = useRouter();
  const controller = useBackupController();
  const { colors } = useTheme();
  const provider = repository === null ? 'drive' : 'github';
  const linkedDirectory = useBackupState((state) => state.location?.directory);
  const isSavedRef = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ directory: DIRECTORY_SCHEMAS[provider] })),
    defaultValues: { directory: linkedDirectory ?? DEFAULT_DIRECTORIES[provider] },
  });
  const { field, fieldState } = useController({ control, name: 'directory' });

  async function linkDirectory({ directory }: { directory: string }) {
    const location: BackupLocation =
      repository === null
        ? { provider: 'drive', directory }
        : { provider: 'github', repository, directory };
    await controller.link(location);
    isSavedRef.current = true;
    router.dismissTo('/backups');
    // The first backup also finds an earlier one, which a new phone then offers to restore.
    const { isAutomatic, lastBackupAt } = controller.state.getState();
    if (isAutomatic && lastBackupAt === null) void controller.backUp();
  }

  const submitForm = () => void handleSubmit(linkDirectory)();

  return (
    <Screen
      title="Choose a folder"
      footer={
        <Button label="Use this folder" isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <Section
        title={`Folder in ${repository === null ? 'Google Drive' : formatRepository(repository)}`}
        footer={
          repository === null
            ? 'Your backup and reports go here. The app makes the folder, and can’t see anything else in your Drive.'
            : 'Your backup and reports go here. To restore on a new phone, use the same folder as before.'
        }
      >
        <TextField
          label="Folder name"
          background="surface"
          leading={<Folder size={20} color={colors.textSecondary} />}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={submitForm}
        />
      </Section>
      {provider === 'drive' && (
        <DriveDirectorySuggestions selectedDirectory={field.value} onSelect={field.onChange} />
      )}
      <UnsavedChangesGuard hasChanges={formState.isDirty} canLeave={() => isSavedRef.current} />
    </Screen>
  );
}
