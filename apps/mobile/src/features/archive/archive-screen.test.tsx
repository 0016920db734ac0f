import { getHabitStatistics, toDayNumber } from '@habit/core';
import { screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { press, readRecord, renderApp, typeText } from '../../../test/render-app';

// The fake clock says Wednesday 13 January 2027.
const TODAY = toDayNumber('2027-01-13');

const buildArchivedRecord = () =>
  buildRecord({
    id: 'archived',
    name: 'Spanish',
    createdAt: '2026-06-01',
    archivedAt: '2026-06-06',
    days: 'd.ddd',
  });
const renderArchive = (...activeRecords) =>
  renderApp({ url: '/archive', data: buildUserData([buildArchivedRecord(), ...activeRecords]) });
const buildActiveSpanish = () => buildRecord({ name: 'spanish', createdAt: '2027-01-13' });

test('restoring after months resumes the run', async () => {
  const app = await renderArchive();

  await press('Restore Spanish');

  const statistics = getHabitStatistics(readRecord(app), { today: TODAY, weekStart: 1 });
  expect(statistics.currentStreak).toBe(3);
  expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
});

test('restoring into a name clash asks for a new name', async () => {
  const app = await renderArchive(buildActiveSpanish());

  await press('Restore Spanish');
  await typeText('New name', 'Old Spanish');
  await press('Rename and restore');

  expect(readRecord(app).habit).toMatchObject({ name: 'Old Spanish', archivedAt: null });
});

test('refuses a new name that is also taken', async () => {
  await renderArchive(buildActiveSpanish());

  await press('Restore Spanish');
  await typeText('New name', ' SPANISH ');

  expect(screen.getByText('You already have a habit with this name.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rename and restore' })).toBeDisabled();
});

test('deletes a habit once its name is typed', async () => {
  const app = await renderArchive();

  await press('Delete Spanish');
  await typeText('Type the habit’s name to confirm', 'Spanish');
  await press('Delete for good');

  expect(app.readStoredData().records).toEqual([]);
});

test('shows a month whose days cannot be changed', async () => {
  await renderArchive();

  await press(/^June 2026/);

  expect(screen.getByLabelText('Spanish, Monday 1 June, done')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /June|Add a reason/ })).toBeNull();
});

test('opens a detail without Edit or new reflections', async () => {
  await renderArchive();

  await press('Spanish, Jun 2026');

  expect(screen.getByText('Archived on 6 Jun 2026')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit habit|Add a reflection/ })).toBeNull();
});
