import { expect, type Page } from '@playwright/test';
import { CREATE_REMOTE_DIRECTORY } from '../support/remote-directory';
import type { TestServer } from '../support/test-server';
import { getExactButton } from './page-steps';

/** Returns a new remote directory. GitHub's device flow is then polled each second. */
export function createRemote(server: TestServer, provider: 'github' | 'drive', directory?: string) {
  server.standIns.github.account.pollIntervalSeconds = 1;
  return CREATE_REMOTE_DIRECTORY[provider](server.standIns, directory);
}

export async function openPopup(page: Page, buttonName: string | RegExp) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getExactButton(page, buttonName).click(),
  ]);
  return popup;
}

/** From the code screen, pastes the copied code into GitHub's page and answers there. */
export async function answerOnGithub(page: Page, answer: 'Approve' | 'Deny' = 'Approve') {
  const popup = await openPopup(page, 'Copy code and open GitHub');
  await popup.getByLabel('Code').fill(await page.evaluate(() => navigator.clipboard.readText()));
  await getExactButton(popup, answer).click();
  await expect(popup.getByText('You can return to the app.')).toBeVisible();
  await popup.close();
}

/** Presses `buttonName`, which opens Google's consent page, and answers there. */
export async function answerOnGoogle(page: Page, buttonName: string | RegExp, answer = 'Approve') {
  await getExactButton(await openPopup(page, buttonName), answer).click();
}

/** From the Backups screen, links `location` as a user does. */
export async function linkLocation(page: Page, location) {
  if (location.provider === 'github') {
    await getExactButton(page, /^GitHub/).click();
    await answerOnGithub(page);
    await getExactButton(page, `you/${location.repository.name}`).click();
  } else {
    await answerOnGoogle(page, /^Google Drive/);
  }
  await page.getByRole('textbox', { name: 'Folder name' }).fill(location.directory);
  await getExactButton(page, 'Use this folder').click();
}
