import { getDayState, toDayNumber } from '@habit/core';
import { screen } from 'expo-router/testing-library';
import { buildRecordEndingOn, buildUserData } from '../../../../../test/support/builders';
import { buildTenYearRecord } from '../../../../../test/support/long-history';
import { press, readRecord, renderApp, typeText } from '../../../test/render-app';

// The fake clock says Wednesday 13 January 2027.
const TODAY = toDayNumber('2027-01-13');

/** Opens the detail of a habit whose `days` end today. */
function renderDetail(days, options = {}) {
  const record = buildRecordEndingOn(TODAY, { days, ...options });
  return renderApp({ url: '/habits/walk', data: buildUserData([record]) });
}

describe('Habit detail', () => {
  const SIX_RUNS = 'dd.ddd.dd.ddddd.dddddd.ddddddd';

  test('shows best 7, restarts 5 and a longer trend for runs of 2, 3, 2, 5, 6, 7', async () => {
    await renderDetail(SIX_RUNS);

    expect(screen.getByLabelText('Best run: 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Restarts: 5')).toBeOnTheScreen();
    expect(screen.getByText('Getting longer')).toBeOnTheScreen();
  });

  test('gives the run chart a text equivalent', async () => {
    await renderDetail(SIX_RUNS);

    expect(
      screen.getByLabelText('Run lengths in days, oldest first: 2, 3, 2, 5, 6, 7'),
    ).toBeOnTheScreen();
  });

  test('shows no trend for one run', async () => {
    await renderDetail('ddd');

    expect(screen.getByText('Not enough history')).toBeOnTheScreen();
  });

  test('tallies only the reasons of days that are still misses', async () => {
    await renderDetail('.dd', {
      reflections: [
        { date: '2027-01-11', tags: ['energy'] },
        { date: '2027-01-12', tags: ['energy'] },
      ],
    });

    expect(screen.getByLabelText('Energy, 1 time')).toBeOnTheScreen();
  });

  test('explains a link to a deleted habit', async () => {
    await renderApp({ url: '/habits/deleted' });

    expect(screen.getByText('Habit not found')).toBeOnTheScreen();
  });
});

describe('the history calendar', () => {
  test('corrects a day nine years ago in four taps', async () => {
    const data = buildUserData([buildTenYearRecord(TODAY)]);
    const app = await renderApp({ url: '/habits/walk', data });

    await press('All history');
    await press('2018', 'radio');
    await press(/^March 2018/);
    await press('Walk, Thursday 15 March, done');

    expect(getDayState(readRecord(app).marks, toDayNumber('2018-03-15'))).toBe('rest');
  });

  test('updates Habit detail after a correction', async () => {
    await renderDetail('dd.dd');

    await press(/^January 2027/);
    await press('Walk, Monday 11 January, missed');
    await press('Back');

    expect(screen.getByLabelText('5 day streak')).toBeOnTheScreen();
  });

  test('ends a young habit’s grid in the current month', async () => {
    await renderDetail('ddd');

    const monthLabels = screen.getAllByText(/^(Dec|Jan|Feb)$/, { includeHiddenElements: true });

    expect(monthLabels.map(({ props }) => props.children)).toEqual(['Dec', 'Jan']);
  });

  test('has no cell for a future day', async () => {
    await renderDetail('d');

    await press(/^January 2027/);

    expect(screen.getByLabelText(/Wednesday 13 January/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Thursday 14 January/)).toBeNull();
  });
});

describe('a reflection', () => {
  const OLD_MISS = `.${'d'.repeat(20)}`;
  const OLD_REFLECTION = { date: '2026-12-24', tags: ['time'], note: 'Wrapping presents' };

  test('can be added to a miss that is too old for a prompt', async () => {
    const app = await renderDetail(OLD_MISS);

    await press('Add a reflection');
    await press('Thu 24 Dec 2026, Add a reason');
    await press('Travel', 'checkbox');
    await press('Save');

    expect(readRecord(app).reflections).toMatchObject([{ date: '2026-12-24', tags: ['travel'] }]);
    expect(screen.getByText('All answered')).toBeOnTheScreen();
  });

  test('can be edited', async () => {
    const app = await renderDetail(OLD_MISS, { reflections: [OLD_REFLECTION] });

    await press(/Wrapping presents/);
    await typeText('Note', 'Cooking');
    await press('Save');

    expect(readRecord(app).reflections).toMatchObject([{ tags: ['time'], note: 'Cooking' }]);
  });

  test('can be deleted', async () => {
    const app = await renderDetail(OLD_MISS, { reflections: [OLD_REFLECTION] });

    await press(/Wrapping presents/);
    await press('Delete');

    expect(readRecord(app).reflections).toEqual([]);
  });

  test('returns on Undo after a delete', async () => {
    const app = await renderDetail(OLD_MISS, { reflections: [OLD_REFLECTION] });
    await press(/Wrapping presents/);
    await press('Delete');

    await press('Undo');

    expect(readRecord(app).reflections).toMatchObject([OLD_REFLECTION]);
  });

  test('of a recent miss is not asked for again after a delete', async () => {
    const app = await renderDetail('.d', { reflections: [{ date: '2027-01-12', note: 'Rain' }] });
    await press(/Rain/);
    await press('Delete');

    const restartedApp = await app.restart();

    expect(restartedApp.getPathname()).toBe('/');
  });
});
