import { expect, test } from 'vitest';
import { toDayNumber } from './day-number';
import { getMonthRange } from './day-range';

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange(toDayNumber('2028-02-10'))).toEqual({
    startDay: toDayNumber('2028-02-01'),
    endDay: toDayNumber('2028-02-29'),
  });
});
