import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { advanceTime, press, renderApp } from '../../../test/render-app';

// The fake clock says Wednesday 13 January 2027.
const data = buildUserData([
  buildRecord({ name: 'Walk', createdAt: '2027-01-13' }),
  buildRecord({ name: 'Swim', createdAt: '2027-01-13' }),
]);

describe('a toast', () => {
  const message = /^Swim archived/;

  beforeEach(async () => {
    await renderApp({ data });
    await press(/^Swim, streak/);
    await press('Edit habit');
    await press(/^Archive/);
  });

  test('follows the user back to the Board', () => {
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('does not follow the user into a newly opened screen', async () => {
    await press('Settings');

    expect(screen.queryByText(message)).toBeNull();
  });

  test('is dismissed by a tap', () => {
    fireEvent.press(screen.getByText(message));

    expect(screen.queryByText(message)).toBeNull();
  });
});

test('a double tap on Back leaves one screen', async () => {
  const app = await renderApp({ data });
  await press('Settings');
  await press('Archive');
  const backButton = screen.getByRole('button', { name: 'Back' });

  act(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });
  await advanceTime();

  expect(app.getPathname()).toBe('/settings');
});
