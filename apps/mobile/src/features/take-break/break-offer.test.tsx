import { screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { buildData, dragSheetAway, finishStep, QUESTION } from '../../../test/reflection-steps';
import { press, readRecord, renderApp, resumeApp } from '../../../test/render-app';

describe('the break offer', () => {
  /** Launches on 13 January with a three-day run through that day, and returns on the 18th. */
  async function returnAfterAbsence() {
    const data = buildUserData([buildRecord({ createdAt: '2027-01-11', days: 'ddd' })]);
    const app = await renderApp({ data });
    await resumeApp(app.services, '2027-01-18T09:00:00Z');
    return app;
  }

  test('marks the days of the absence as rest', async () => {
    const app = await returnAfterAbsence();

    await press('Take a break');

    expect(readRecord(app).marks.codes).toBe('dddrrrr');
    expect(app.getPathname()).toBe('/');
  });

  test('leaves out the day of the last visit when it is marked', async () => {
    await returnAfterAbsence();

    expect(screen.getByText(/^Were you on a break, 14 – 17 January/)).toBeOnTheScreen();
  });

  test('includes the day of the last visit when it is a miss', async () => {
    const { services } = await renderApp({ data: buildData('dd') });

    await resumeApp(services, '2027-01-18T09:00:00Z');

    expect(screen.getByText(/^Were you on a break, 13 – 17 January/)).toBeOnTheScreen();
  });

  test('is not made for an absence whose misses arrive with later data', async () => {
    const { services } = await renderApp();
    await resumeApp(services, '2027-01-18T09:00:00Z');
    screen.unmount();

    await renderApp({ services, data: buildData('dd') });

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('gives way to the prompts when declined', async () => {
    await returnAfterAbsence();

    await finishStep('No thanks');

    expect(screen.getByText('Walk · Sunday 17 Jan')).toBeOnTheScreen();
  });

  test('returns at the next launch after being dragged away', async () => {
    const app = await returnAfterAbsence();
    await dragSheetAway();

    await app.restart();

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });
});
