import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildTextFile, HABITBULL_HEADER } from '../support/import-files';
import type { TestServer } from '../support/test-server';
import { sendMessage } from './assistant-steps';
import { createRemote, linkLocation } from './backup-steps';
import { getMicrophone, getVisibleText, speakText, startCall } from './call-steps';
import { openApp } from './fixtures';
import { chooseFile } from './import-steps';
import {
  answerPrompt,
  closeRunSummary,
  expectBoard,
  expectStreaks,
  getHabitHeader,
  markDay,
  openEditor,
  openNewHabit,
  readStorageText,
  resumeAndMarkDay,
  resumeOn,
  selectOption,
  tapButtons,
  toggleCheckboxes,
} from './month-steps';
import { getButton } from './page-steps';
import { readStoredData } from './read-stored-data';
import { expect, test } from './server-fixtures';
import { getCodeField, openCodeScreen } from './sign-in-steps';

type Remote = ReturnType<typeof createRemote>;

const DRAFT_NOTE = 'A private note';

/** Adds two earlier days to Yoga, and a habit whose last three days are misses. */
const HABITBULL_FILE = buildTextFile(
  HABITBULL_HEADER,
  'Yoga,,Health,2027-01-01,1,',
  'Yoga,,Health,2027-01-02,1,',
  'Journal,,Mind,2027-01-24,1,',
  'Journal,,Mind,2027-01-25,1,',
);

async function addHabits(page: Page) {
  await tapButtons(page, 'Walk');

  await openNewHabit(page, 'Swim');
  await selectOption(page, 'Chosen days');
  await toggleCheckboxes(page, 'Tuesday', 'Thursday');
  await tapButtons(page, 'Save habit');

  await openNewHabit(page, 'Yoga');
  await selectOption(page, 'Times a week');
  await selectOption(page, /^3/);
  await tapButtons(page, 'Save habit');

  await openNewHabit(page, 'Sugar');
  await selectOption(page, /^Break/);
  await tapButtons(page, 'Save habit');

  await openNewHabit(page, 'Read');
  await tapButtons(page, /^Starts/);
  await page.getByLabel('Starts picker').fill('2027-01-02');
  await tapButtons(page, 'Save habit');

  // The backdated start creates two misses, which open no prompt.
  await expectBoard(page);
  await markDay(page, '2027-01-02', ['Read']);
  await markDay(page, '2027-01-03', ['Read']);
  await markDay(page, '2027-01-04', ['Walk', 'Yoga', 'Read']);
  await expect(page.getByText('All done for today')).toBeVisible();
}

async function answerMisses(page: Page) {
  await resumeAndMarkDay(page, '2027-01-05', ['Walk', 'Swim', 'Read']);
  await resumeAndMarkDay(page, '2027-01-06', ['Walk', 'Yoga']);

  await resumeOn(page, '2027-01-07');
  await answerPrompt(page, 'Energy', 'Worked late');
  await closeRunSummary(page, '4 days');
  await markDay(page, '2027-01-07', ['Walk', 'Swim', 'Read', 'Sugar']);

  await resumeOn(page, '2027-01-08');
  await tapButtons(page, 'Skip');
  await closeRunSummary(page, '3 days');
  await markDay(page, '2027-01-08', ['Walk', 'Yoga']);

  await resumeOn(page, '2027-01-09');
  await answerPrompt(page, 'Energy', 'Worked late again');
  await closeRunSummary(page, '1 day');
  await markDay(page, '2027-01-09', ['Walk', 'Read']);
  await resumeAndMarkDay(page, '2027-01-10', ['Walk']);

  await resumeOn(page, '2027-01-11');
  await answerPrompt(page, 'Social');
  await closeRunSummary(page, '1 day');
  await markDay(page, '2027-01-11', ['Walk', 'Yoga', 'Read']);
  await expectStreaks(page, { Walk: '8 days', Swim: '2 days', Yoga: '1 week', Read: '1 day' });
}

async function returnFromHoliday(page: Page) {
  await resumeOn(page, '2027-01-18');
  await expect(page.getByText(/Were you on a break, 12 – 17 January/)).toBeVisible();
  await tapButtons(page, 'Take a break');
  await markDay(page, '2027-01-18', ['Walk', 'Yoga', 'Read']);
  await expectStreaks(page, { Walk: '9 days', Swim: '2 days', Sugar: '10 days clean' });
}

async function changeSchedule(page: Page) {
  await resumeAndMarkDay(page, '2027-01-19', ['Walk', 'Swim', 'Read']);
  await openEditor(page, 'Walk');
  // Counted without a retry, because the break's toast would also expire by itself.
  expect(await page.getByText(/^Break saved/).count()).toBe(0);
  await selectOption(page, 'Chosen days');
  await toggleCheckboxes(page, 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday');
  await expect(page.getByText('Streak 10 → 8')).toBeVisible();
  await tapButtons(page, 'Save habit');
  await expectStreaks(page, { Walk: '8 days' });
}

async function changeWeekStart(page: Page) {
  await resumeAndMarkDay(page, '2027-01-20', ['Walk', 'Yoga', 'Read']);
  await tapButtons(page, 'Settings');
  await selectOption(page, 'Sun');
  await tapButtons(page, 'Start on Sunday', 'Back');
  await expect(getHabitHeader(page, 'Yoga')).toContainText('2 of 3 this week');
}

async function archiveHabit(page: Page) {
  await resumeAndMarkDay(page, '2027-01-21', ['Walk', 'Swim', 'Read']);
  await openEditor(page, 'Swim');
  await tapButtons(page, /^Archive/);
  await expectBoard(page);
  await expect(getHabitHeader(page, 'Swim')).toBeHidden();
}

async function correctMiss(page: Page) {
  await resumeAndMarkDay(page, '2027-01-22', ['Walk', 'Yoga', 'Read']);
  await resumeOn(page, '2027-01-23');
  await resumeOn(page, '2027-01-24');
  await tapButtons(page, 'I did it');
  await markDay(page, '2027-01-24', ['Read']);
  await expectStreaks(page, { Read: '8 days', Yoga: '2 weeks' });
}

async function signIn(page: Page, server: TestServer) {
  const email = `${randomUUID()}@example.com`;
  await resumeOn(page, '2027-01-25');
  await tapButtons(page, 'Assistant', 'Sign in');
  await openCodeScreen(page, email);
  await getCodeField(page).fill(server.getLatestCode(email));
  await expect(getButton(page, 'Start a voice call')).toBeEnabled();
  // The usual example adds yoga, which is already on the Board.
  await expect(page.getByText('Add swimming three times a week')).toBeVisible();
}

async function markWithAssistant(page: Page) {
  await sendMessage(page, 'I walked and read today');
  await sendMessage(page, 'I had sugar yesterday');
  await tapButtons(page, 'Undo: Marked Sugar slip Sun 24 Jan');
  await sendMessage(page, 'Add stretching every day');
  await sendMessage(page, 'I did yoga today');
  await tapButtons(page, 'Back');
  await expectStreaks(page, { Walk: '12 days', Read: '9 days', Sugar: '17 days clean' });
}

async function deleteHabit(page: Page) {
  await resumeOn(page, '2027-01-26');
  await page.getByLabel('Note').fill(DRAFT_NOTE);
  expect(await readStorageText(page)).toContain(DRAFT_NOTE);
  // Escape stands in for Android's back action.
  await page.keyboard.press('Escape');
  await expectBoard(page);
  await openEditor(page, 'Stretching');
  await tapButtons(page, 'Delete');
  await expect(page.getByText('It has no marks or reflections yet.')).toBeVisible();
  await page.getByLabel('Type the habit’s name to confirm').fill('Stretching');
  await tapButtons(page, 'Delete for good');
  await expectBoard(page);
  await expect.poll(() => readStorageText(page)).not.toContain(DRAFT_NOTE);
}

async function renameHabit(page: Page) {
  await openEditor(page, 'Read');
  await page.getByRole('textbox', { name: 'Name' }).fill('Read fiction');
  await tapButtons(page, 'Save habit', 'Assistant');
  await expect(getButton(page, 'Undo: Marked Read fiction done Mon 25 Jan')).toBeVisible();
  await expect(page.getByText('Deleted', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Undo: Added Stretching')).toBeHidden();
}

async function markByCall(page: Page) {
  await startCall(page);
  for (const utterance of ['i walked this morning', 'i read today', 'how is my week going']) {
    await speakText(page, utterance);
  }
  await expect(getMicrophone(page)).toBeEnabled();
  await tapButtons(page, 'Hang up');
  await tapButtons(page, 'Back');
  await expectStreaks(page, { Walk: '13 days', 'Read fiction': '10 days' });
}

async function analyseMisses(page: Page) {
  await resumeAndMarkDay(page, '2027-01-27', ['Walk', 'Yoga', 'Read fiction']);
  await getHabitHeader(page, 'Read fiction').tap();
  await tapButtons(page, 'Analyse misses');
  await expect(getVisibleText(page, /Low energy/)).toBeVisible();
  await tapButtons(page, 'Back');
}

async function restoreHabit(page: Page) {
  await resumeAndMarkDay(page, '2027-01-28', ['Walk', 'Read fiction']);
  await tapButtons(page, 'Settings', /^Archive/);
  await tapButtons(page, 'Restore Swim');
  await tapButtons(page, 'Back', 'Back');
  await markDay(page, '2027-01-28', ['Swim']);
  await expectStreaks(page, { Swim: '5 days' });
}

async function linkBackupAndWriteReport(page: Page, remote: Remote) {
  await tapButtons(page, 'Assistant');
  await sendMessage(page, 'Write a report to GitHub');
  await tapButtons(page, /^Link/);
  await linkLocation(page, remote.location);
  await expect(page.getByText('Backed up just now')).toBeVisible();
  await tapButtons(page, 'Back');
  await sendMessage(page, 'Write a report to GitHub');
  await expect(page.getByText('Summary saved to GitHub')).toBeVisible();
  await tapButtons(page, 'Back');
}

async function importHistory(page: Page) {
  await resumeAndMarkDay(page, '2027-01-29', ['Walk', 'Yoga', 'Read fiction']);
  await tapButtons(page, 'Settings', 'Import from another app');
  await chooseFile(page, 'habitbull.csv', HABITBULL_FILE);
  await tapButtons(page, /^Import \d/);
  await tapButtons(page, 'Go to your board');
  await expectBoard(page);

  await resumeOn(page, '2027-01-30');
  await tapButtons(page, 'Skip all');
  await markDay(page, '2027-01-30', ['Read fiction', 'Journal']);
}

async function backUpAutomatically(page: Page, remote: Remote) {
  await resumeOn(page, '2027-01-31');
  await expect
    .poll(() => remote.getFile('backup.json'))
    .toContain('"date":"2027-01-30","state":"done"');
}

async function restoreOnNewPhone(newPhone: Page, server: TestServer, remote: Remote) {
  await openApp(newPhone, { serverUrl: server.url, now: '2027-01-31T18:00:00Z' });
  await tapButtons(newPhone, 'Restore or import', /^Restore from GitHub/);
  await linkLocation(newPhone, remote.location);
  await tapButtons(newPhone, /^Restore it/);
  await expectBoard(newPhone);
}

test('a month of use, from the first launch to a new phone', async ({ page, browser, server }) => {
  test.slow();
  const remote = createRemote(server, 'github');
  const consoleErrors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  await openApp(page, { serverUrl: server.url, now: '2027-01-04T09:41:00Z' });

  await test.step('add a habit of each kind and schedule', () => addHabits(page));
  await test.step('answer misses and read their run summaries', () => answerMisses(page));
  await test.step('keep the runs after a holiday', () => returnFromHoliday(page));
  await test.step('change a schedule', () => changeSchedule(page));
  await test.step('start weeks on Sunday', () => changeWeekStart(page));
  await test.step('archive a habit', () => archiveHabit(page));
  await test.step('correct a miss from its prompt', () => correctMiss(page));
  await test.step('sign in from the assistant', () => signIn(page, server));
  await test.step('mark days by chat, and undo one', () => markWithAssistant(page));
  await test.step('delete a habit that has a draft answer', () => deleteHabit(page));
  await test.step('rename a habit, and see the chips follow', () => renameHabit(page));
  await test.step('mark days on a call', () => markByCall(page));
  await test.step('analyse misses', () => analyseMisses(page));
  await test.step('restore the archived habit', () => restoreHabit(page));
  await test.step('link GitHub and write a report', () => linkBackupAndWriteReport(page, remote));
  await test.step('import on top of existing habits', () => importHistory(page));
  await test.step('back up automatically', () => backUpAutomatically(page, remote));
  await test.step('restore on a new phone', async () => {
    // A new browser context has empty storage.
    const newPhone = await browser.newPage();
    await restoreOnNewPhone(newPhone, server, remote);
    expect((await readStoredData(newPhone)).records).toEqual((await readStoredData(page)).records);
    await newPhone.close();
  });

  expect(consoleErrors).toEqual([]);
});
