export { DayStartSheet as default } from '../../features/settings/day-start-sheet';
