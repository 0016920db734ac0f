import type { BackupProvider } from '@habit/core';
import FolderGit2 from 'lucide-react-native/icons/folder-git-2';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { IconComponent } from '../../ui';

export const PROVIDER_ICONS: Record<BackupProvider, IconComponent> = {
  github: FolderGit2,
  drive: HardDrive,
};
