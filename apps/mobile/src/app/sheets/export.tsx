export { ExportSheet as default } from '../../features/data-transfer/export-sheet';
