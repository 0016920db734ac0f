import { fireEvent, screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { advanceTime, press, renderApp, typeText } from '../../../test/render-app';

// The fake clock says Wednesday 13 January 2027.
const data = buildUserData([
  buildRecord({ name: 'Walk', createdAt: '2027-01-04', days: 'd'.repeat(9) }),
]);
const openNewHabit = () => renderApp({ data, url: '/habits/new' });
const openEditHabit = () => renderApp({ data, url: '/habits/walk/edit' });
const getLastHabit = (app) => app.readStoredData().records.at(-1).habit;

describe('a new habit', () => {
  test('is saved with every field, and returns to the Board', async () => {
    const app = await openNewHabit();

    await typeText('Name', 'Swim');
    await press('Sky', 'radio');
    await press('Chosen days', 'radio');
    await press('Thursday', 'checkbox');
    await press('Tuesday', 'checkbox');
    await press(/^Starts/);
    await typeText('Starts picker', '2027-01-01');
    await press('Save habit');

    expect(getLastHabit(app)).toMatchObject({
      name: 'Swim',
      color: 'sky',
      scheduleType: 'weekdays',
      weekdays: [2, 4],
      createdAt: '2027-01-01',
    });
    expect(app.getPathname()).toBe('/');
  });

  test('stores a pasted line break in its name as a space', async () => {
    const app = await openNewHabit();

    await typeText('Name', 'Evening\r\nswim');
    await press('Save habit');

    expect(getLastHabit(app).name).toBe('Evening swim');
  });

  test('can be a number of times a week', async () => {
    const app = await openNewHabit();

    await typeText('Name', 'Gym');
    await press('Times a week', 'radio');
    await press('Twice a week', 'radio');
    await press('Save habit');

    expect(getLastHabit(app)).toMatchObject({ scheduleType: 'weeklyCount', timesPerWeek: 2 });
  });

  test('is not offered a weekly count when it is one to break', async () => {
    await openNewHabit();
    await press('Times a week', 'radio');

    await press(/^Break/, 'radio');

    expect(screen.queryByRole('radio', { name: 'Times a week' })).toBeNull();
    expect(screen.getByRole('radio', { name: 'Every day' })).toBeChecked();
  });

  test('shows a name clash while typing', async () => {
    await openNewHabit();

    await typeText('Name', 'walk');

    expect(screen.getByText('You already have a habit with this name.')).toBeOnTheScreen();
  });

  test('needs at least one chosen day', async () => {
    await openNewHabit();
    await typeText('Name', 'Swim');
    await press('Chosen days', 'radio');

    await press('Save habit');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('is added once by a double tap on Save', async () => {
    const app = await openNewHabit();
    await typeText('Name', 'Swim');
    const saveButton = screen.getByRole('button', { name: 'Save habit' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(app.readStoredData().records).toHaveLength(2);
  });

  test('keeps its text when the write fails', async () => {
    const { services } = await openNewHabit();
    await typeText('Name', 'Swim');
    services.dataStorage.remainingWriteCount = 0;

    await press('Save habit');

    expect(screen.getByDisplayValue('Swim')).toBeOnTheScreen();
    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });
});

describe('closing the editor', () => {
  test('leaves at once when nothing changed', async () => {
    const app = await openEditHabit();

    await press('Close');

    expect(app.getPathname()).toBe('/');
  });

  test('keeps unsaved edits when the user chooses to', async () => {
    await openEditHabit();
    await typeText('Name', 'Hike');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByDisplayValue('Hike')).toBeOnTheScreen();
  });

  test('discards unsaved edits when the user chooses to', async () => {
    const app = await openEditHabit();
    await typeText('Name', 'Hike');

    await press('Close');
    await press('Discard');

    expect(app.getPathname()).toBe('/');
    expect(getLastHabit(app).name).toBe('Walk');
  });
});

describe('an existing habit', () => {
  test('shows the effect of a schedule change on its streak', async () => {
    await openEditHabit();

    await press('Chosen days', 'radio');
    await press('Monday', 'checkbox');

    expect(screen.getByText('Streak 9 → 2')).toBeOnTheScreen();
  });

  test('keeps every mark through a schedule change', async () => {
    const app = await openEditHabit();
    await press('Chosen days', 'radio');
    await press('Monday', 'checkbox');

    await press('Save habit');

    expect(app.readStoredData().records[0]).toMatchObject({
      habit: { weekdays: [1] },
      marks: data.records[0].marks,
    });
  });

  test('cannot change kind once it has marks', async () => {
    await openEditHabit();

    expect(screen.getByRole('radio', { name: /^Break/ })).toBeDisabled();
  });

  test('leaves the Board when archived', async () => {
    const app = await openEditHabit();

    await press(/^Archive/);

    expect(getLastHabit(app).archivedAt).toBe('2027-01-13');
    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  });

  test('cannot be deleted until its name is typed', async () => {
    await openEditHabit();
    await press('Delete');

    await typeText('Type the habit’s name to confirm', 'Wal');

    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  });

  test('is deleted once its name is typed', async () => {
    const app = await openEditHabit();
    await press('Delete');

    await typeText('Type the habit’s name to confirm', 'walk');
    await press('Delete for good');

    expect(app.readStoredData().records).toEqual([]);
  });
});
