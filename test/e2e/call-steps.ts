import { expect, type Page } from '@playwright/test';
import { createDemoData } from '../../dev/demo-data';
import type { TestServer } from '../support/test-server';
import { TODAY } from './fixtures';
import { openSignedInApp } from './server-fixtures';

export async function openAssistant(page: Page, server: TestServer) {
  await openSignedInApp(page, server, { path: '/assistant', data: createDemoData(TODAY) });
  await expect(page.getByRole('button', { name: 'Start a voice call' })).toBeEnabled();
}

export async function startCall(page: Page) {
  await page.getByRole('button', { name: 'Start a voice call' }).click();
}

export function getMicrophone(page: Page) {
  return page.getByLabel('Preview microphone');
}

/** Waits until the call listens, then types `text` into the preview's microphone. */
export async function speakText(page: Page, text: string) {
  const microphone = getMicrophone(page);
  await microphone.fill(text);
  await microphone.press('Enter');
}

/** The chat stays mounted beneath the call, with the same entries. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Proxies each call socket. `shouldDrop` sees the app's frames, and can drop the connection. */
export async function dropCallWhen(page: Page, shouldDrop: (frameText: string) => boolean) {
  await page.routeWebSocket(/calls\/socket/, (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((frame) =>
      shouldDrop(String(frame)) ? socket.close() : serverSocket.send(frame),
    );
  });
}

export const hasToolResults = (frameText: string) => frameText.includes('"role":"tool"');
