export { UndoSheet as default } from '../../features/data-transfer/undo-sheet';
