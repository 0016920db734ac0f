import { screen } from '@testing-library/react-native';
import {
  buildRepositoryPage,
  HABITS_REPOSITORY,
  LOCATION,
  openBackups,
} from '../../../test/backup-screen-steps';
import { advanceTime, press, resumeApp, typeText } from '../../../test/render-app';

async function approveGithub() {
  await press(/^GitHub/);
  await advanceTime(5000);
  await advanceTime(1);
}

describe('linking', () => {
  test('shows a provider that the server lacks as unavailable', async () => {
    await openBackups({ isLinked: false, responses: { '/providers': { providers: ['github'] } } });

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Google Drive/ })).toBeNull();
  });

  test('copies the code and opens GitHub', async () => {
    const { services } = await openBackups({ isLinked: false });
    await press(/^GitHub/);

    await press('Copy code and open GitHub');

    expect(services.system.copyText).toHaveBeenCalledWith('WDJB-MJHT');
    expect(services.system.openUrl).toHaveBeenCalledWith('https://github.test/login/device');
  });

  test('opens GitHub even when the code cannot be copied', async () => {
    const { services } = await openBackups({ isLinked: false });
    await press(/^GitHub/);
    services.system.copyText.mockRejectedValueOnce(new Error('clipboard unavailable'));

    await press('Copy code and open GitHub');

    expect(services.system.openUrl).toHaveBeenCalledWith('https://github.test/login/device');
  });

  test('offers a new code after the first expires', async () => {
    const responses = { '/github/tokens': { errorCode: 'authorization_expired' } };
    await openBackups({ isLinked: false, responses });
    await approveGithub();

    await press('Try again');

    expect(screen.getByText('WDJB-MJHT')).toBeOnTheScreen();
  });

  test('shows the next page of repositories on request', async () => {
    const responses = {
      '/github/repositories?page=1': buildRepositoryPage([HABITS_REPOSITORY], 2),
      '/github/repositories?page=2': buildRepositoryPage([{ owner: 'you', name: 'notes' }]),
    };
    await openBackups({ isLinked: false, responses });
    await approveGithub();

    await press('Show more');

    expect(await screen.findByText('you/notes')).toBeOnTheScreen();
  });

  test('lists a repository that was added in the browser', async () => {
    const responses = { '/github/repositories?page=1': buildRepositoryPage([]) };
    const { services, bodiesByPath } = await openBackups({ isLinked: false, responses });
    await approveGithub();
    bodiesByPath['/github/repositories?page=1'] = buildRepositoryPage([HABITS_REPOSITORY]);

    await resumeApp(services);

    expect(await screen.findByText('you/habits')).toBeOnTheScreen();
  });

  test('backs up to the chosen folder at once', async () => {
    const { writes } = await openBackups({ isLinked: false });
    await approveGithub();
    await press('you/habits');
    await typeText('Folder name', ' backups/habits ');

    await press('Use this folder');

    expect(writes).toMatchObject([{ location: { ...LOCATION, directory: 'backups/habits' } }]);
  });

  test('refuses a folder outside the repository', async () => {
    await openBackups();
    await press(/^Folder/);
    await typeText('Folder name', '../other');

    await press('Use this folder');

    expect(screen.getByText(/^Use a name like/)).toBeOnTheScreen();
  });

  test('removes the tokens of an abandoned link at the next launch', async () => {
    const app = await openBackups({ isLinked: false });
    await approveGithub();

    await app.restart();

    expect(await app.services.secureStorage.getSecret('github-tokens')).toBeNull();
  });

  test('returns to the provider list after unlinking', async () => {
    await openBackups();

    await press('Unlink GitHub');
    await press('Unlink');

    expect(screen.getByText('Keep your record safe')).toBeOnTheScreen();
  });
});
