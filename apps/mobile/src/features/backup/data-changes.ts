import type { Settings, UserData } from '@habit/core';
import { shallow } from 'zustand/vanilla/shallow';
import type { HabitStore } from '../../store/habit-store';
import { formatLocationPath } from './backup-labels';
import type { BackupState, BackupStateStore } from './backup-state';

type LinkSettings = Pick<Settings, 'backupTarget' | 'backupPath' | 'lastBackupAt'>;

const NO_LINK: LinkSettings = { backupTarget: 'none', backupPath: '', lastBackupAt: null };
const NO_KNOWN_VERSION = { knownVersion: null, uploadDigest: null };

/** Ignores the link settings, which every backup itself updates. */
export function hasContentChanged(before: UserData, after: UserData): boolean {
  return (
    before.records !== after.records ||
    !shallow({ ...before.settings, ...NO_LINK }, { ...after.settings, ...NO_LINK })
  );
}

function getLinkSettings({ location, lastBackupAt }: BackupState): LinkSettings {
  if (location === null) return NO_LINK;
  return {
    backupTarget: location.provider,
    backupPath: formatLocationPath(location),
    lastBackupAt,
  };
}

/**
 * Keeps `state` aware of changes in `habitStore`, and the store's link settings equal to `state`.
 * Returns a function that disconnects the two.
 */
export function connectHabitStore(state: BackupStateStore, habitStore: HabitStore): () => void {
  function updateLinkSettings(): void {
    const { data } = habitStore.getState();
    const linkSettings = getLinkSettings(state.getState());
    const isCurrent = shallow(data.settings, { ...data.settings, ...linkSettings });
    if (!isCurrent) habitStore.updateSettings(linkSettings);
  }

  // Recovery from unreadable storage resets the link settings, and may leave less than the backup has.
  const isRecovered =
    state.getState().location !== null &&
    habitStore.getState().data.settings.backupTarget === 'none';
  if (isRecovered) state.setState({ ...NO_KNOWN_VERSION, hasChanges: true });

  const unsubscribeFromHabits = habitStore.state.subscribe((current, previous) => {
    const isRestoreUndone =
      previous.undoCopy?.reason === 'restore' && current.undoCopy?.reason === 'undo';
    // The remote backup may hold the restored data, which this phone no longer shows.
    if (isRestoreUndone) state.setState(NO_KNOWN_VERSION);
    if (!state.getState().hasChanges && hasContentChanged(previous.data, current.data)) {
      state.setState({ hasChanges: true });
    }
  });
  const unsubscribeFromBackups = state.subscribe(updateLinkSettings);
  updateLinkSettings();

  return () => {
    unsubscribeFromHabits();
    unsubscribeFromBackups();
  };
}
