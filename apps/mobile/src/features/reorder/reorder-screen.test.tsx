import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { press, renderApp } from '../../../test/render-app';

// The fake clock says Wednesday 13 January 2027.
const buildNewRecord = (name, overrides = {}) =>
  buildRecord({ name, createdAt: '2027-01-13', ...overrides });

// Reanimated warns that the scroll view has no native tag, which no view has under Jest.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.warn).mockRestore());

function renderOrder(records = ['Walk', 'Read', 'Swim'].map((name) => buildNewRecord(name))) {
  return renderApp({ url: '/reorder', data: buildUserData(records) });
}
const listNames = (app) => app.readStoredData().records.map(({ habit }) => habit.name);

test('the move buttons store the new order', async () => {
  const app = await renderOrder();

  await press('Move Walk down');
  await press('Move Swim up');

  expect(listNames(app)).toEqual(['Read', 'Swim', 'Walk']);
});

test('a move is announced to a screen reader', async () => {
  await renderOrder();

  await press('Move Walk down');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Walk is now 2 of 3');
});

test('the first habit cannot move up', async () => {
  await renderOrder();

  expect(screen.getByRole('button', { name: 'Move Walk up' })).toBeDisabled();
});

test('a move that cannot be saved is reported', async () => {
  const { services } = await renderOrder();
  services.dataStorage.remainingWriteCount = 0;

  await press('Move Walk down');

  expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
});

test('one active habit has nothing to reorder', async () => {
  await renderOrder([buildNewRecord('Walk'), buildNewRecord('Read', { archivedAt: '2027-01-13' })]);

  expect(screen.getByText('Nothing to reorder yet')).toBeOnTheScreen();
});
