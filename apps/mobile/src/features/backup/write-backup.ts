import {
  assertFileSize,
  serializeBackup,
  toIsoDate,
  type DayNumber,
  type RemoteFile,
  type UserData,
} from '@habit/core';
import { encodeHex } from '../../services/create-id';
import type { Cryptography } from '../../services/device-services';
import type { BackupStateStore } from './backup-state';
import { hasErrorCode } from './target/backup-error';
import type { BackupTarget } from './target/backup-target';

export const BACKUP_FILE_NAME = 'backup.json';

/** The user's decision about a remote backup. It covers that version only. */
export interface ConflictResolution {
  choice: 'keepBoth' | 'replace';
  file: RemoteFile;
}

interface BackupJob {
  target: BackupTarget;
  state: BackupStateStore;
  cryptography: Cryptography;
  data: UserData;
  today: DayNumber;
  resolution: ConflictResolution | null;
}

type WriteResult =
  | { status: 'saved'; version: string }
  | { status: 'conflict'; file: RemoteFile }
  | { status: 'empty' };

async function computeDigest(cryptography: Cryptography, content: string): Promise<string> {
  return encodeHex(await cryptography.computeSha256(new TextEncoder().encode(content)));
}

/** Returns the remote version, and the remote file if replacing it needs the user's decision. */
async function inspectRemoteBackup({ target, state, cryptography, data, resolution }: BackupJob) {
  const { knownVersion, uploadDigest } = state.getState();
  // A phone without habits asks even about its own backup, which may be the only copy left.
  const hasHabits = data.records.length > 0;
  const version = await target.readVersion(BACKUP_FILE_NAME);
  const isReplaceable =
    version === null ||
    version === resolution?.file.version ||
    (hasHabits && version === knownVersion);
  if (isReplaceable) return { version, blockingFile: null };

  const file = await target.read(BACKUP_FILE_NAME);
  if (file === null) return { version: null, blockingFile: null };
  const isOwnUpload =
    hasHabits && (await computeDigest(cryptography, file.content)) === uploadDigest;
  if (isOwnUpload) state.setState({ knownVersion: file.version });
  return { version: file.version, blockingFile: isOwnUpload ? null : file };
}

/** Copies `file` to backup-DATE.json, numbering the name while another file has it. */
async function copyToDatedName({ target, today }: BackupJob, file: RemoteFile): Promise<void> {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const fileName = `backup-${toIsoDate(today)}${copyNumber === 1 ? '' : `-${copyNumber}`}.json`;
    const version = await target.readVersion(fileName);
    if (version === null) await target.write(fileName, file.content);
    if (version === null || version === file.version) return;
  }
}

async function attemptWrite(job: BackupJob): Promise<WriteResult> {
  const { target, state, cryptography, data, resolution } = job;
  state.setState({ activity: 'checking' });
  const { version, blockingFile } = await inspectRemoteBackup(job);
  if (blockingFile !== null) return { status: 'conflict', file: blockingFile };
  if (data.records.length === 0 && resolution === null) return { status: 'empty' };

  if (resolution?.choice === 'keepBoth') {
    state.setState({ activity: 'copying' });
    await copyToDatedName(job, resolution.file);
  }

  state.setState({ activity: 'uploading' });
  const content = serializeBackup(data);
  assertFileSize(content.length);
  state.setState({ uploadDigest: await computeDigest(cryptography, content) });
  const writtenFile = await target.write(BACKUP_FILE_NAME, content, version);
  return { status: 'saved', version: writtenFile.version };
}

/** Writes `job.data` to the target, unless that would replace a backup that the user has not seen. */
export async function writeBackup(job: BackupJob): Promise<WriteResult> {
  try {
    return await attemptWrite(job);
  } catch (error) {
    if (!hasErrorCode(error, 'version_conflict')) throw error;
    // The file changed between the check and the write, so the check applies to its new version.
    return attemptWrite(job);
  }
}
