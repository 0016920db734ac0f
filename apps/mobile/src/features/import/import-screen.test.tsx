import { MAX_FILE_BYTES, serializeBackup } from '@habit/core';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { buildTextFile } from '../../../../../test/support/import-files';
import { advanceTime, press, renderApp } from '../../../test/render-app';

// The fake clock says Wednesday 13 January 2027.
const SPREADSHEET = buildTextFile(
  'Date,Walk,Read',
  '2027-01-08,x,12',
  '2027-01-09,x,20',
  '2027-01-10,x,5',
  '2027-01-11,,8',
  '2027-01-12,x,30',
);

const listNames = (app) => app.readStoredData().records.map(({ habit }) => habit.name);

async function chooseFile(app, bytes, overrides = {}) {
  app.services.files.pickFile.mockResolvedValueOnce({
    name: 'export.csv',
    byteCount: bytes.length,
    readBytes: async () => bytes,
    ...overrides,
  });
  await press(/^Choose a(nother)? file$/);
  await advanceTime(10);
}

async function openFile(bytes, overrides = {}) {
  const app = await renderApp({ url: '/import' });
  await chooseFile(app, bytes, overrides);
  return app;
}

test('tapping an app shows how to export from it', async () => {
  await renderApp({ url: '/import' });

  await press(/Loop Habit Tracker/);

  expect(screen.getByText(/Tap “Export as CSV”/)).toBeOnTheScreen();
});

test('cancelling the picker stays on the first step', async () => {
  await renderApp({ url: '/import' });

  await press('Choose a file');

  expect(screen.getByText('Bring your history')).toBeOnTheScreen();
});

test('the preview shows a habit’s days and dates', async () => {
  await openFile(SPREADSHEET);

  expect(screen.getByRole('checkbox', { name: /Walk/ })).toHaveTextContent(
    /4 days · Every day.*8 Jan 2027 – 12 Jan 2027/,
  );
});

test('the preview names conversions and omissions', async () => {
  await openFile(SPREADSHEET);

  expect(screen.getByText('Any amount above 0 counts as done.')).toBeOnTheScreen();
  expect(screen.getByText('Left out: the amounts themselves.')).toBeOnTheScreen();
});

test('an unticked habit is left out', async () => {
  const app = await openFile(SPREADSHEET);

  await press(/Read/, 'checkbox');
  await press('Import 1 habit');

  expect(listNames(app)).toEqual(['Walk']);
});

test('after an import, each habit shows its runs and restarts', async () => {
  await openFile(SPREADSHEET);

  await press('Import 2 habits');

  expect(
    screen.getByLabelText('Walk, Best run 3 days, Restarts 1, Streak 1 day'),
  ).toBeOnTheScreen();
});

test('undo restores the earlier data, also after a double tap on Import', async () => {
  const data = buildUserData([buildRecord({ name: 'Swim', createdAt: '2027-01-13' })]);
  const app = await renderApp({ url: '/import', data });
  await chooseFile(app, SPREADSHEET);
  const importButton = screen.getByRole('button', { name: 'Import 2 habits' });
  act(() => {
    fireEvent.press(importButton);
    fireEvent.press(importButton);
  });

  await press('Undo import');
  await press('Undo');

  expect(app.readStoredData()).toEqual(data);
});

test('a file that is already imported has nothing to add', async () => {
  const firstLaunch = await openFile(SPREADSHEET);
  await press('Import 2 habits');

  await chooseFile(await firstLaunch.restart('/import'), SPREADSHEET);

  expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
});

test('a failed write keeps the preview open and stores nothing', async () => {
  const app = await openFile(SPREADSHEET);
  app.services.dataStorage.remainingWriteCount = 2;

  await press('Import 2 habits');

  expect(screen.getByText('2 habits from your spreadsheet')).toBeOnTheScreen();
  expect(listNames(app)).toEqual([]);
});

test('ambiguous dates are read in the order that the user chooses', async () => {
  await openFile(buildTextFile('Date,Walk', '03/04/2026,x'));

  await press(/4 March 2026/);
  await advanceTime(10);

  expect(screen.getByRole('checkbox', { name: /Walk/ })).toHaveTextContent(/4 Mar 2026/);
});

test('a backup is offered as habits to add', async () => {
  await openFile(buildTextFile(serializeBackup(buildUserData([buildRecord()]))));

  expect(screen.getByText('This is a Habit Board backup')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 habit' })).toBeEnabled();
});

test('a backup can be restored instead', async () => {
  const data = buildUserData([buildRecord({ name: 'Swim', createdAt: '2027-01-13' })]);
  const app = await renderApp({ url: '/import', data });
  const backup = buildUserData([buildRecord({ name: 'Walk', createdAt: '2027-01-13' })]);
  await chooseFile(app, buildTextFile(serializeBackup(backup)));

  await press('Restore instead');
  await press('Replace');

  expect(listNames(app)).toEqual(['Walk']);
});

test('a refusal names its cause', async () => {
  await openFile(buildTextFile('Date,Walk', '2026-02-30,x'));

  expect(screen.getByText(/Row 2 has “2026-02-30”/)).toBeOnTheScreen();
});

test('a refusal leaves out a file name that is only a document id', async () => {
  await openFile(buildTextFile(''), { name: 'msf:1000000033' });

  expect(screen.getByText('Nothing was imported.')).toBeOnTheScreen();
});

test('a file over the limit is refused without being read', async () => {
  const readBytes = jest.fn();

  await openFile(SPREADSHEET, { byteCount: MAX_FILE_BYTES + 1, readBytes });

  expect(screen.getByText('File too large')).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file that cannot be opened says what to do', async () => {
  await openFile(SPREADSHEET, { readBytes: () => Promise.reject(new Error('EACCES')) });

  expect(screen.getByText(/download it to your phone/)).toBeOnTheScreen();
});

test('a cancelled read does not open the preview when it finishes', async () => {
  let finishRead;
  await openFile(SPREADSHEET, {
    readBytes: () => new Promise((resolve) => (finishRead = resolve)),
  });

  await press('Cancel');
  finishRead(SPREADSHEET);
  await advanceTime(10);

  expect(screen.getByText('Bring your history')).toBeOnTheScreen();
});
