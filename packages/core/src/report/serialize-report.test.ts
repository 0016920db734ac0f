import { expect, test } from 'vitest';
import { buildRecord, buildUserData } from '../../../../test/support/builders';
import { toDayNumber } from '../calendar';
import { serializeReport } from './serialize-report';

const TODAY = toDayNumber('2026-06-10');

function createReport(record, settings = {}) {
  return serializeReport(buildUserData([record], settings), TODAY);
}

function buildRecordWithPattern(text) {
  const patternReport = { habitId: 'walk', text, basedOnCount: 3, createdAt: '' };
  return { ...buildRecord(), patternReport };
}

test('dates the report', () => {
  expect(createReport(buildRecord())).toMatch(/^# Habit report, 10 June 2026\n/);
});

test('lists the streak, best run, restarts and trend', () => {
  const report = createReport(buildRecord({ days: 'ddddd.. ddd' }));

  expect(report).toContain('| Walk | 3 days | 5 days | 1 | Getting shorter |');
});

test('counts the streak of a weekly habit in weeks', () => {
  const record = buildRecord({ scheduleType: 'weeklyCount', timesPerWeek: 2, days: 'dd' });

  expect(createReport(record)).toContain('| Walk | 1 week | 1 week |');
});

test('draws each week since the habit started', () => {
  const report = createReport(buildRecord({ days: 'ddr.ddd dd' }));

  expect(report.match(/^\| \d.*$/gm)).toEqual([
    '| 1 Jun | ● | ● | ⊘ | ∘ | ● | ● | ● |',
    '| 8 Jun | ● | ● | · |   |   |   |   |',
  ]);
});

test('draws only the last four weeks of an older habit', () => {
  const report = createReport(buildRecord({ createdAt: '2020-01-01' }));

  expect(report.match(/^\| \d+ \w+/gm)).toEqual(['| 18 May', '| 25 May', '| 1 Jun', '| 8 Jun']);
});

test('starts the weeks on the chosen day', () => {
  expect(createReport(buildRecord(), { weekStart: 0 })).toContain('| Week of | Sun | Mon |');
});

test('ranks the reasons by count', () => {
  const reflections = [
    { date: '2026-06-01', tags: ['time', 'energy'] },
    { date: '2026-06-02', tags: ['energy'] },
  ];

  expect(createReport(buildRecord({ reflections }))).toContain('energy (2), time (1)');
});

test('omits the reason for a day that was corrected to done', () => {
  const record = buildRecord({ days: 'd', reflections: [{ date: '2026-06-01', tags: ['mood'] }] });

  expect(createReport(record)).not.toContain('mood');
});

test('omits reflection notes', () => {
  const reflections = [{ date: '2026-06-01', tags: ['mood'], note: 'private matter' }];

  expect(createReport(buildRecord({ reflections }))).not.toContain('private matter');
});

test('omits the sentence of a pattern that quotes notes', () => {
  const text = 'Time leads. You mention “Dr. visit” in 3 notes. Start small.';

  expect(createReport(buildRecordWithPattern(text))).toContain(
    '**Pattern:** Time leads. Start small.\n',
  );
});

test('escapes a habit name in the table and the heading', () => {
  const report = createReport(buildRecord({ name: 'A | *b*' }));

  expect(report.match(/^.*A \\\| \\\*b\\\*/gm)).toEqual(['| A \\| \\*b\\*', '## A \\| \\*b\\*']);
});

test('omits archived habits', () => {
  const report = createReport(buildRecord({ archivedAt: '2026-06-05' }));

  expect(report).toBe('# Habit report, 10 June 2026\n\nNo habits yet.\n');
});
