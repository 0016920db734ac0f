import { getDayState, listMarks } from '@habit/core';
import { fireEvent, screen } from 'expo-router/testing-library';
import {
  buildData,
  dragSheetAway,
  finishStep,
  QUESTION,
  YESTERDAY,
} from '../../../test/reflection-steps';
import { press, readRecord, renderApp, resumeApp, typeText } from '../../../test/render-app';

/** The week of 4 to 10 January has one done day of three, and it is the last. */
const buildFailedWeek = () =>
  buildData('......d..', { name: 'Gym', scheduleType: 'weeklyCount', timesPerWeek: 3 });

describe('the miss prompt', () => {
  test('saves a reflection for a day that was due and unmarked yesterday', async () => {
    const app = await renderApp({ data: buildData('.') });

    await press('Energy', 'checkbox');
    await press('Save');

    expect(readRecord(app).reflections).toMatchObject([
      { date: '2027-01-12', tags: ['energy'], dismissed: false },
    ]);
    expect(app.getPathname()).toBe('/');
  });

  test('stores a dismissal on Skip', async () => {
    const app = await renderApp({ data: buildData('.') });

    await press('Skip');

    expect(readRecord(app).reflections).toMatchObject([{ date: '2027-01-12', dismissed: true }]);
  });

  test('refuses an empty answer', async () => {
    await renderApp({ data: buildData('.') });

    await press('Save');

    expect(screen.getByText('Choose a reason or add a note.')).toBeOnTheScreen();
  });

  test('refuses a note of 141 characters', async () => {
    await renderApp({ data: buildData('.') });

    await typeText('Note', 'a'.repeat(141));
    await press('Save');

    expect(screen.getByText('Keep the note to 140 characters.')).toBeOnTheScreen();
  });

  test('keeps the answer on screen when storage fails', async () => {
    const app = await renderApp({ data: buildData('.') });
    app.services.dataStorage.remainingWriteCount = 0;

    await typeText('Note', 'Rain');
    await press('Save');

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rain');
  });

  test('returns at the next launch, with its draft, after being dragged away', async () => {
    const app = await renderApp({ data: buildData('.') });
    await typeText('Note', 'Rain');
    await dragSheetAway();

    await app.restart();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rain');
  });

  test('dates the reflection by the miss when it is answered after midnight', async () => {
    const app = await renderApp({ data: buildData('.') });
    await press('Time', 'checkbox');

    await resumeApp(app.services, '2027-01-14T00:05:00Z');
    await press('Save');

    expect(readRecord(app).reflections.map(({ date }) => date)).toEqual(['2027-01-12']);
  });

  test('asks three times per app open, newest first', async () => {
    const app = await renderApp({ data: buildData('.....') });

    await finishStep('Skip');
    await finishStep('Skip');
    await finishStep('Skip');

    expect(app.getPathname()).toBe('/');
    expect(readRecord(app).reflections.map(({ date }) => date)).toEqual([
      '2027-01-10',
      '2027-01-11',
      '2027-01-12',
    ]);
  });

  test('a double tap answers one prompt', async () => {
    const app = await renderApp({ data: buildData('..') });

    await press('I did it');
    fireEvent.press(screen.getByText('I did it'));

    expect(listMarks(readRecord(app).marks)).toHaveLength(1);
  });

  test('Skip all dismisses every pending miss', async () => {
    const app = await renderApp({ data: buildData('....') });

    await press('Skip all');

    expect(readRecord(app).reflections.filter(({ dismissed }) => dismissed)).toHaveLength(4);
  });

  test('Skip all is not offered for three misses', async () => {
    await renderApp({ data: buildData('...') });

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    expect(screen.queryByText('Skip all')).toBeNull();
  });
});

describe('a correction', () => {
  test.each([
    ['I did it', 'build', '.', 'done'],
    ['I didn’t slip', 'break', 's', 'clear'],
    ['It was a rest day', 'build', '.', 'rest'],
  ])('"%s" on a %s habit changes "%s" to %s', async (buttonName, kind, days, expectedState) => {
    const app = await renderApp({ data: buildData(days, { kind }) });

    await press(buttonName);

    expect(getDayState(readRecord(app).marks, YESTERDAY)).toBe(expectedState);
  });

  test('of a failed week marks the days that the user chooses', async () => {
    const app = await renderApp({ data: buildFailedWeek() });

    await press('I did it');
    await press('Gym, Monday 4 January, clear');
    await press('Gym, Thursday 7 January, clear');
    await press('Mark done');

    expect(readRecord(app).marks.codes).toBe('d..d..d');
    expect(app.getPathname()).toBe('/');
  });

  test('that leaves a week short returns to the question', async () => {
    await renderApp({ data: buildFailedWeek() });

    await press('I did it');
    await press('Gym, Monday 4 January, clear');
    await press('Mark done');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText('2 days done that week, and your goal is 3.')).toBeOnTheScreen();
  });

  test('to a rest week keeps the done day', async () => {
    const app = await renderApp({ data: buildFailedWeek() });

    await press('It was a rest week');

    expect(readRecord(app).marks.codes).toBe('rrd');
  });
});

describe('the run summary', () => {
  test('follows a miss that ended a run', async () => {
    const reflections = [{ date: '2027-01-08', dismissed: true }];
    await renderApp({ data: buildData('dd.ddd.', { reflections }) });

    await finishStep('Skip');

    expect(screen.getByText('That run lasted 3 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best run: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Restart: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trend: Longer')).toBeOnTheScreen();
  });

  test('appears once', async () => {
    const app = await renderApp({ data: buildData('ddd.') });
    await finishStep('Skip');

    const restartedApp = await app.restart();

    expect(restartedApp.getPathname()).toBe('/');
  });

  test('does not follow a correction', async () => {
    const app = await renderApp({ data: buildData('ddd.') });

    await press('I did it');

    expect(app.getPathname()).toBe('/');
  });
});
