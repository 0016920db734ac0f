import { fireEvent, screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { press, renderApp, typeText } from '../../../test/render-app';

function renderTakeBreak() {
  const data = buildUserData([
    buildRecord({ name: 'Walk', createdAt: '2027-01-09', days: 'dd.d' }),
    buildRecord({ name: 'Sugar', kind: 'break', createdAt: '2027-01-09' }),
  ]);
  return renderApp({ url: '/take-break', data });
}
const readCodes = (app) => app.readStoredData().records.map(({ marks }) => marks.codes);

test('marks the unmarked days of build habits by default', async () => {
  const app = await renderTakeBreak();

  await press('Mark as rest days');

  expect(readCodes(app)).toEqual(['ddrdr', '']);
});

test('applies to the chosen dates and habits', async () => {
  const app = await renderTakeBreak();

  await press(/^To,/);
  await typeText('To picker', '2027-01-12');
  fireEvent(screen.getByLabelText('Walk'), 'valueChange', false);
  fireEvent(screen.getByLabelText('Sugar'), 'valueChange', true);
  await press('Mark as rest days');

  expect(readCodes(app)).toEqual(['dd.d', 'rr']);
});

test('shows the effect on each streak', async () => {
  await renderTakeBreak();

  expect(screen.getByText('2 rest days · Streak 1 → 3')).toBeOnTheScreen();
});

test('can be undone', async () => {
  const app = await renderTakeBreak();
  await press('Mark as rest days');

  await press('Undo');

  expect(readCodes(app)).toEqual(['dd.d', '']);
});
