import { randomUUID } from 'node:crypto';
import { FOLDER_MIME_TYPE } from '../../dev/stand-ins/google/google-account';
import type { TestServer } from './test-server';

type StandIns = TestServer['standIns'];

/** A new, empty GitHub repository, with direct access to one directory in it. */
export function createGithubDirectory({ github }: StandIns, directory = 'habit-board') {
  const repository = github.account.addRepository({ name: `habits-${randomUUID().slice(0, 8)}` });
  const { owner, name, files } = repository;
  return {
    standIn: github,
    repository,
    location: { provider: 'github' as const, repository: { owner, name }, directory },
    readRequest: { method: 'GET', urlPattern: new RegExp(`/${name}/contents/`) },
    writeRequest: { method: 'PUT', urlPattern: new RegExp(`/${name}/contents/`) },
    listFileNames: () => [...files.keys()].map((path) => path.slice(directory.length + 1)),
    getFile: (fileName: string) => files.get(`${directory}/${fileName}`)?.toString(),
    setFile(fileName: string, content: string) {
      files.set(`${directory}/${fileName}`, Buffer.from(content));
    },
  };
}

/** Direct access to a Drive directory that does not exist yet. */
export function createDriveDirectory({ google }: StandIns, directory = `Habits ${randomUUID()}`) {
  const { account } = google;
  const listLiveFiles = () =>
    [...account.files.values()].filter((file) => !account.isTrashed(file));
  const findDirectory = () => listLiveFiles().find(({ name }) => name === directory);
  const listFiles = () => listLiveFiles().filter((file) => file.parentId === findDirectory()?.id);
  const findFile = (fileName: string) => listFiles().find(({ name }) => name === fileName);
  return {
    standIn: google,
    findDirectory,
    findFile,
    location: { provider: 'drive' as const, directory },
    readRequest: { method: 'GET', urlPattern: /^\/drive\// },
    /** Matches an update. A new file is a POST. */
    writeRequest: { method: 'PATCH', urlPattern: /^\/upload\// },
    listFileNames: () => listFiles().map(({ name }) => name),
    getFile: (fileName: string) => findFile(fileName)?.content.toString(),
    setFile(fileName: string, text: string) {
      const parent =
        findDirectory() ?? account.addFile({ name: directory, mimeType: FOLDER_MIME_TYPE });
      const file = findFile(fileName) ?? account.addFile({ name: fileName, parentId: parent.id });
      account.updateFile(file, Buffer.from(text));
    },
  };
}

export const CREATE_REMOTE_DIRECTORY = {
  github: createGithubDirectory,
  drive: createDriveDirectory,
};
