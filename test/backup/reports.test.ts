import { BACKUP_PROVIDERS } from '@habit/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { CREATE_REMOTE_DIRECTORY } from '../support/remote-directory';
import { setUpServer } from './backup-fixtures';
import { markToday, WALK_DATA } from './phone-data';
import { createLinkedPhone } from './test-phone';

const getServer = setUpServer();

describe.each(BACKUP_PROVIDERS)('reports in %s', (provider) => {
  let remote;
  let phone;

  beforeEach(async () => {
    remote = CREATE_REMOTE_DIRECTORY[provider](getServer().standIns);
    phone = await createLinkedPhone(getServer(), remote, WALK_DATA);
  });

  test('go into the same directory under a dated name', async () => {
    await phone.controller.writeReport(provider);

    expect(remote.getFile('report-2026-06-10.md')).toContain('## Walk');
  });

  test('replace an earlier report of the same day', async () => {
    await phone.controller.writeReport(provider);
    markToday(phone);

    const { url } = await phone.controller.writeReport(provider);

    expect(await (await fetch(url)).text()).toContain('| Walk | 1 day |');
  });

  test('are not written to a provider that is not linked', async () => {
    const otherProvider = BACKUP_PROVIDERS.find((candidate) => candidate !== provider);

    expect(await phone.controller.writeReport(otherProvider)).toEqual({ status: 'notLinked' });
  });

  test('fail with a message that names the cause', async () => {
    remote.standIn.account.revokeTokens();

    expect((await phone.controller.writeReport(provider)).message).toMatch(
      /access has ended\. Link/,
    );
  });
});
