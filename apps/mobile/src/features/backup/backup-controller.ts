import {
  BACKUP_PROVIDERS,
  parseBackup,
  serializeReport,
  toIsoDate,
  type BackupLocation,
  type BackupProvider,
  type RemoteFile,
  type UserData,
} from '@habit/core';
import { createApiClient } from '../../services/api-client';
import { createOperationQueue } from '../../services/operation-queue';
import type { Services } from '../../services/services-context';
import type { HabitStore } from '../../store/habit-store';
import { describeFailure, OFFLINE_FAILURE, type BackupFailure } from './backup-failure';
import { formatLocationPath, PROVIDER_NAMES } from './backup-labels';
import { createBackupStateStore, type BackupStateStore } from './backup-state';
import { hasContentChanged } from './data-changes';
import { createBackupApi, type BackupApi } from './target/backup-api';
import { isConnectionError } from './target/backup-error';
import { createBackupTarget, type BackupTarget } from './target/backup-target';
import { ProviderSession } from './target/provider-session';
import { BACKUP_FILE_NAME, writeBackup, type ConflictResolution } from './write-backup';

type BackupOutcome = 'saved' | 'conflict' | 'empty' | 'queued' | 'notLinked' | 'failed';

/** A validated remote backup that has not been applied yet. */
export interface RestoreCandidate {
  data: UserData;
  version: string;
}

export type ReportResult =
  | { status: 'written'; url: string }
  | { status: 'notLinked' }
  | { status: 'failed'; message: string };

type BackupServices = Pick<
  Services,
  'clock' | 'cryptography' | 'deviceStorage' | 'secureStorage' | 'server'
>;

/** The backup and restore flow for either provider. Operations report failures in `state`. */
export class BackupController {
  readonly state: BackupStateStore;
  readonly api: BackupApi;
  readonly sessions: Record<BackupProvider, ProviderSession>;
  /** Concurrent writes would conflict or create duplicates. */
  private readonly enqueueOperation = createOperationQueue();

  constructor(
    private readonly services: BackupServices,
    private readonly habitStore: HabitStore,
  ) {
    this.state = createBackupStateStore(services.deviceStorage);
    this.api = createBackupApi(createApiClient(services.server));
    this.sessions = {
      github: new ProviderSession('github', this.api, services.secureStorage),
      drive: new ProviderSession('drive', this.api, services.secureStorage),
    };
  }

  /** Sets the location. Its provider's session must already hold tokens. */
  link(location: BackupLocation): Promise<void> {
    return this.enqueueOperation(async () => {
      const previousLocation = this.state.getState().location;
      const isUnchanged =
        previousLocation?.provider === location.provider &&
        formatLocationPath(previousLocation) === formatLocationPath(location);
      if (isUnchanged) this.state.setState({ failure: null });
      else this.setLocation(location);
      await this.removeUnlinkedTokens();
    });
  }

  /** Forgets the location and the tokens. The remote files stay. */
  unlink(): Promise<void> {
    return this.enqueueOperation(async () => {
      this.setLocation(null);
      await this.removeUnlinkedTokens();
    });
  }

  /** Removes every token but the linked provider's, such as those of an abandoned link. */
  async removeUnlinkedTokens(): Promise<void> {
    const linkedProvider = this.state.getState().location?.provider;
    const providers = BACKUP_PROVIDERS.filter((provider) => provider !== linkedProvider);
    await Promise.allSettled(providers.map((provider) => this.sessions[provider].removeTokens()));
  }

  setOnline(isOnline: boolean): void {
    const { failure } = this.state.getState();
    this.state.setState({ isOnline, failure: failure === OFFLINE_FAILURE ? null : failure });
  }

  backUp(resolution: ConflictResolution | null = null): Promise<BackupOutcome> {
    return this.enqueueOperation(async () => {
      // An `unlink` can be ahead in the queue.
      if (this.state.getState().location === null) return 'notLinked';
      this.state.setState({ failure: null, conflict: null });
      try {
        if (!this.state.getState().isOnline) return this.queueBackup();
        return await this.uploadBackup(resolution);
      } catch (error) {
        const { isOnline, isQueued } = this.state.getState();
        if (isConnectionError(error) && !isOnline) return this.queueBackup();
        this.state.setState({ isQueued: isQueued && isConnectionError(error) });
        this.reportFailure(error);
        return 'failed';
      } finally {
        this.state.setState({ activity: null });
      }
    });
  }

  /** Resolves with null when there is no readable backup, and sets `failure` to the reason. */
  downloadBackup(): Promise<RestoreCandidate | null> {
    return this.enqueueOperation(async () => {
      this.state.setState({ failure: null, activity: 'downloading' });
      try {
        const file = await this.getTarget().read(BACKUP_FILE_NAME);
        if (file !== null) return this.parseRemoteBackup(file);
        this.state.setState({ failure: this.describeMissingBackup() });
      } catch (error) {
        this.reportFailure(error);
      } finally {
        this.state.setState({ activity: null });
      }
      return null;
    });
  }

  /** Throws a `FileError` when `file` is unreadable. */
  parseRemoteBackup({ content, version }: RemoteFile): RestoreCandidate {
    return { data: parseBackup(content, this.habitStore.getState().today), version };
  }

  /** Call once `candidate` has replaced this phone's data. */
  recordRestore({ data, version }: RestoreCandidate): void {
    this.state.setState({
      knownVersion: version,
      lastBackupAt: data.settings.lastBackupAt,
      hasChanges: false,
      isQueued: false,
      conflict: null,
      failure: null,
    });
  }

  /** Writes report-DATE.md beside the backup, replacing an earlier report of the same day. */
  writeReport(provider: BackupProvider): Promise<ReportResult> {
    return this.enqueueOperation(async () => {
      if (this.state.getState().location?.provider !== provider) return { status: 'notLinked' };
      const { data, today } = this.habitStore.getState();
      const fileName = `report-${toIsoDate(today)}.md`;
      try {
        const target = this.getTarget();
        const version = await target.readVersion(fileName);
        const { url } = await target.write(fileName, serializeReport(data, today), version);
        return { status: 'written', url };
      } catch (error) {
        const { title, detail } = this.reportFailure(error);
        return { status: 'failed', message: `${title}. ${detail}` };
      }
    });
  }

  private setLocation(location: BackupLocation | null): void {
    this.state.setState({
      location,
      lastBackupAt: null,
      hasChanges: true,
      isQueued: false,
      failure: null,
      conflict: null,
    });
  }

  private getLocation(): BackupLocation {
    const { location } = this.state.getState();
    if (location === null) throw new Error('state.location is null');
    return location;
  }

  private getTarget(): BackupTarget {
    const location = this.getLocation();
    return createBackupTarget(this.api, this.sessions[location.provider], location);
  }

  private queueBackup(): BackupOutcome {
    this.state.setState({ isQueued: true });
    return 'queued';
  }

  private async uploadBackup(resolution: ConflictResolution | null): Promise<BackupOutcome> {
    const { clock, cryptography } = this.services;
    const { data, today } = this.habitStore.getState();
    const lastBackupAt = new Date(clock.getTimestamp()).toISOString();
    const result = await writeBackup({
      target: this.getTarget(),
      state: this.state,
      data: { ...data, settings: { ...data.settings, lastBackupAt } },
      cryptography,
      today,
      resolution,
    });
    this.state.setState({ isQueued: false });
    if (result.status === 'conflict') this.state.setState({ conflict: result.file });
    if (result.status === 'saved') {
      this.state.setState({
        knownVersion: result.version,
        lastBackupAt,
        hasChanges: hasContentChanged(data, this.habitStore.getState().data),
      });
    }
    return result.status;
  }

  private describeMissingBackup(): BackupFailure {
    const location = this.getLocation();
    return {
      title: 'No backup found',
      detail: `There isn’t one in ${formatLocationPath(location)}. If it’s elsewhere in ${PROVIDER_NAMES[location.provider]}, choose that folder.`,
      remedy: 'chooseDirectory',
    };
  }

  private reportFailure(error: unknown): BackupFailure {
    const failure =
      isConnectionError(error) && !this.state.getState().isOnline
        ? OFFLINE_FAILURE
        : describeFailure(error, this.getLocation().provider);
    this.state.setState({ failure });
    return failure;
  }
}
