export { RestoreSheet as default } from '../../features/data-transfer/restore-sheet';
