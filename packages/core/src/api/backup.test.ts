import { expect, test } from 'vitest';
import { DIRECTORY_SCHEMAS, githubRepositorySchema } from './backup';

test.each(['', '.', '..', 'a/../b', '/a', 'a/', 'a//b', 'a\\b', '.git', 'a\nb', 'a'.repeat(101)])(
  'rejects %j as a GitHub directory',
  (directory) => {
    expect(DIRECTORY_SCHEMAS.github.safeParse(directory).success).toBe(false);
  },
);

test.each(['habit-board', 'backups/habits', 'Mes habitudes #1?'])(
  'accepts %j as a GitHub directory',
  (directory) => {
    expect(DIRECTORY_SCHEMAS.github.parse(directory)).toBe(directory);
  },
);

test.each(['..', 'a/b', ''])('rejects %j as a repository name', (name) => {
  expect(githubRepositorySchema.safeParse({ owner: 'you', name }).success).toBe(false);
});
