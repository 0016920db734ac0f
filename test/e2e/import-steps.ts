import { toIsoDate } from '@habit/core';
import type { Page } from '@playwright/test';
import {
  buildTextFile,
  buildZip,
  HABITBULL_HEADER,
  LOOP_HABITS_HEADER,
} from '../support/import-files';
import { TODAY } from './fixtures';
import { openFileChooser } from './page-steps';

/** Returns Loop's rows, newest first, for runs that are one day apart and end today. */
function buildRunRows(runLengths: number[], value: string): string[] {
  const values = runLengths.flatMap((length) => ['NO', ...Array(length).fill(value)]).reverse();
  return [
    'Date,Value,Notes',
    ...values.map((cell, index) => `${toIsoDate(TODAY - index)},${cell},`),
  ];
}

export const LOOP_ZIP = buildZip({
  'Habits.csv': [
    LOOP_HABITS_HEADER,
    '001,Meditate,YES_NO,,,1,1,#8E24AA,,,,false',
    '002,Read,NUMERICAL,,,1,1,#1976D2,pages,AT_LEAST,10.0,false',
    '003,Run,YES_NO,,,2,3,#F57C00,,,,false',
  ],
  '001 Meditate/Checkmarks.csv': buildRunRows(
    [6, 11, 4, 19, 9, 27, 14, 38, 22, 31, 64, 45, 52, 87, 41],
    'YES_MANUAL',
  ),
  '002 Read/Checkmarks.csv': buildRunRows([12, 5, 21, 16, 8, 33, 26, 48, 19], '15000'),
  '003 Run/Checkmarks.csv': buildRunRows(
    [30, 0, 0, 0, 45, 0, 0, 0, 0, 20, 0, 0, 0, 0, 70],
    'YES_MANUAL',
  ),
});

/** Returns a HabitBull file with 2,000 days for each of `habitCount` habits. */
export function buildLargeFile(habitCount: number): Uint8Array {
  const dates = Array.from({ length: 2000 }, (_, index) => toIsoDate(TODAY - index));
  const blocks = Array.from({ length: habitCount }, (_, index) =>
    dates.map((date) => `Habit ${index + 1},,Health,${date},1,`).join('\n'),
  );
  return buildTextFile(HABITBULL_HEADER, ...blocks);
}

export async function chooseFile(page: Page, name: string, bytes: Uint8Array) {
  const fileChooser = await openFileChooser(page, /^Choose a(nother)? file$/);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}
