import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { press, renderApp } from '../../../test/render-app';
import * as emptyBoard from './empty-board';
import * as habitCard from './habit-card';

afterEach(() => jest.restoreAllMocks());

test('a tap re-renders only its own row', async () => {
  const renderCard = jest.spyOn(habitCard, 'HabitCard');
  const records = ['Walk', 'Read', 'Swim'].map((name) =>
    buildRecord({ name, createdAt: '2027-01-13' }),
  );
  await renderApp({ data: buildUserData(records) });
  renderCard.mockClear();

  await press('Read, Wednesday 13 January, clear');

  expect(renderCard.mock.calls.map(([{ record }]) => record.habit.name)).toEqual(['Read']);
});

test('a launch with 30 habits of ten years never renders the empty state', async () => {
  const renderEmptyBoard = jest.spyOn(emptyBoard, 'EmptyBoard');
  const renderCard = jest.spyOn(habitCard, 'HabitCard');
  const records = Array.from({ length: 30 }, (_, index) =>
    buildRecord({ name: `Habit ${index}`, createdAt: '2017-01-13', days: 'd'.repeat(3652) }),
  );

  await renderApp({ data: buildUserData(records) });

  expect(renderCard).toHaveBeenCalled();
  expect(renderEmptyBoard).not.toHaveBeenCalled();
});
