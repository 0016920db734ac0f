import { serializeBackup, toDayNumber } from '@habit/core';
import { buildRecord, buildUserData } from '../support/builders';

export const FILE_NAME = 'backup.json';
export const TODAY = toDayNumber('2026-06-10');
export const WALK_DATA = buildUserData(
  [buildRecord({ days: 'dd.r', reflections: [{ date: '2026-06-03', note: 'Rain ☔' }] })],
  { weekStart: 0 },
);
const SWIM_DATA = buildUserData([buildRecord({ name: 'Swim' })]);
export const SWIM_BACKUP = serializeBackup(SWIM_DATA);

export function markToday(phone) {
  phone.habitStore.setMarks([{ habitId: 'walk', day: TODAY, state: 'done', source: 'tap' }]);
}
