export { ConflictSheet as default } from '../../features/backup/status/conflict-sheet';
