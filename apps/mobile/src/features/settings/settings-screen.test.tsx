import { screen } from 'expo-router/testing-library';
import { renderApp } from '../../../test/render-app';

test('shows the settings', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByText('Daily reminder')).toBeOnTheScreen();
});
