import { createDemoData } from '../../dev/demo-data';
import { sendMessage, submitMessage } from '../e2e/assistant-steps';
import { openApp, TODAY } from '../e2e/fixtures';
import { getButton } from '../e2e/page-steps';
import { expect, openSignedInApp, test } from '../e2e/server-fixtures';
import { captureScene } from './capture-scene';

const data = createDemoData(TODAY);
const CHAT_URL = '**/v1/assistant/chat';
const ANALYSIS_URL = '**/v1/assistant/analyses';

const pressFirstButton = (page, name) => getButton(page, name).first().click();

function failRequests(page, url, status) {
  return page.route(url, (route) =>
    route.fulfill({ status, json: { errorCode: 'failed', message: '' } }),
  );
}

async function capturePatternCard(page, name) {
  await page
    .getByRole('button', { name: /analyse misses/i })
    .or(page.getByText('Answer a few more'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScene(page, name);
}

test('assistant signed out and offline', async ({ page }) => {
  await openApp(page, { path: '/assistant', data });
  await expect(page.getByText('Sign in to use the assistant')).toBeVisible();
  await captureScene(page, 'assistant-signed-out');

  await page.context().setOffline(true);
  await expect(page.getByText('Assistant needs a connection')).toBeVisible();
  await captureScene(page, 'assistant-offline');
});

test('assistant first use', async ({ page, server }) => {
  await openSignedInApp(page, server, { path: '/assistant', data });
  await expect(page.getByText('Before you start')).toBeVisible();
  await captureScene(page, 'assistant-first-use');

  await pressFirstButton(page, 'Got it');
  await captureScene(page, 'assistant-welcome');
});

test('assistant conversation', async ({ page, server }) => {
  await openSignedInApp(page, server, { path: '/assistant', data });
  await sendMessage(page, 'Check in my walk on Sunday');
  await sendMessage(page, 'I slipped on sugar on Monday');
  await sendMessage(page, 'How is swimming going?');
  await captureScene(page, 'assistant-chat');

  await sendMessage(page, 'How was my week?');
  await captureScene(page, 'assistant-week');
});

test('assistant follow-ups', async ({ page, server }) => {
  await openSignedInApp(page, server, { path: '/assistant', data });
  await sendMessage(page, 'Add yoga three times a week');
  await pressFirstButton(page, /^Undo/);
  await sendMessage(page, 'Write a summary to GitHub');
  await sendMessage(page, 'Mark yesterday as a rest day');
  await captureScene(page, 'assistant-question');
});

test('assistant failures', async ({ page, server }) => {
  await openSignedInApp(page, server, { path: '/assistant', data });
  await sendMessage(page, 'I meditated this morning');
  await failRequests(page, CHAT_URL, 429);
  await sendMessage(page, 'And I read a chapter');
  await captureScene(page, 'assistant-busy');

  await page.route(CHAT_URL, () => {});
  await submitMessage(page, 'How is reading going?');
  await captureScene(page, 'assistant-typing');
});

test('assistant offline with a transcript', async ({ page, server }) => {
  await openSignedInApp(page, server, { path: '/assistant', data });
  await sendMessage(page, 'I meditated this morning');
  await page.context().setOffline(true);
  await captureScene(page, 'assistant-offline-transcript');
});

test('pattern analysis', async ({ page, server }) => {
  await openSignedInApp(page, server, { path: '/habits/read', data });
  await capturePatternCard(page, 'pattern-ready');

  await failRequests(page, ANALYSIS_URL, 500);
  await pressFirstButton(page, 'Analyse misses');
  await capturePatternCard(page, 'pattern-error');

  await page.unroute(ANALYSIS_URL);
  await pressFirstButton(page, 'Analyse misses');
  await expect(page.getByText('Pattern · from 6 answers')).toBeVisible();
  await capturePatternCard(page, 'pattern-report');

  await page.route(ANALYSIS_URL, () => {});
  await pressFirstButton(page, 'Analyse misses');
  await capturePatternCard(page, 'pattern-loading');
});

test('pattern out of date', async ({ page, server }) => {
  const patternReport = {
    habitId: 'read',
    text: 'Low energy is behind all 3 of these misses. Try doing it earlier, while you still have energy.',
    basedOnCount: 3,
    createdAt: '2026-12-22T20:00:00.000Z',
  };
  const records = data.records.map((record) =>
    record.habit.id === 'read' ? { ...record, patternReport } : record,
  );
  await openSignedInApp(page, server, { path: '/habits/read', data: { ...data, records } });
  await capturePatternCard(page, 'pattern-out-of-date');
});

test('pattern unavailable', async ({ page }) => {
  await openApp(page, { path: '/habits/sugar', data });
  await capturePatternCard(page, 'pattern-too-few');

  await page.goto('/habits/read');
  await capturePatternCard(page, 'pattern-signed-out');

  await page.context().setOffline(true);
  await capturePatternCard(page, 'pattern-offline');
});
