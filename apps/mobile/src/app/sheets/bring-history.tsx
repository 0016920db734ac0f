export { BringHistorySheet as default } from '../../features/data-transfer/bring-history-sheet';
