import { githubRepositorySchema } from '@habit/core';
import { useLocalSearchParams } from 'expo-router';
import { DirectoryScreen } from '../../features/backup/link/directory-screen';

export default function BackupDirectoryRoute() {
  const repository = githubRepositorySchema.safeParse(useLocalSearchParams());
  return <DirectoryScreen repository={repository.data ?? null} />;
}
