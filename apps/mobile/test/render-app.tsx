import type { UserData } from '@habit/core';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';
import { ServicesContext } from '../src/services';
import { DataRepository } from '../src/store/persistence/data-repository';
import { createFakeServices, type FakeServices } from './fake-services';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');

interface RenderAppOptions {
  url?: string;
  /** Stored before the launch. */
  data?: UserData;
  /** Pass the services of an earlier launch to restart the app. */
  services?: FakeServices;
  now?: string;
  timeZone?: string;
}

/** Lets pending promises settle, and runs the timers due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes on fake device services, under Jest's fake timers. */
export async function renderApp({
  url = '/',
  data,
  now,
  timeZone,
  ...options
}: RenderAppOptions = {}) {
  const services = options.services ?? createFakeServices({ now, timeZone });
  if (data !== undefined) new DataRepository(services).save(data);
  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();
  return {
    services,
    getPathname: () => view.getPathname(),
    /** Returns what the next launch would load. */
    readStoredData: () => new DataRepository(services).getState().data,
    async restart(restartUrl = '/') {
      view.unmount();
      return renderApp({ services, url: restartUrl });
    },
  };
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Sends the app to the background, moves the clock to `time`, and brings the app back. */
export async function resumeApp(services: FakeServices, time?: string) {
  act(() => services.lifecycle.emit(false));
  if (time !== undefined) services.clock.setTime(time);
  act(() => services.lifecycle.emit(true));
  await advanceTime();
}

/** Returns the first habit's record as `app` has stored it. */
export const readRecord = (app) => app.readStoredData().records[0];
