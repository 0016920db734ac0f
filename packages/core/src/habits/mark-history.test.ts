import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createMarkHistory,
  EMPTY_MARK_HISTORY,
  listMarks,
  MARK_STATES,
  replaceMark,
} from './mark-history';

const editsArbitrary = fc.array(
  fc.tuple(
    fc.integer({ min: -20, max: 20 }),
    fc.option(
      fc.record({
        state: fc.constantFrom(...MARK_STATES),
        source: fc.constantFrom('tap', 'assistant'),
        updatedAt: fc.nat(),
      }),
      { freq: 3 },
    ),
  ),
  { size: 'medium' },
);

const applyEdits = (edits) =>
  edits.reduce((history, [day, mark]) => replaceMark(history, day, mark), EMPTY_MARK_HISTORY);

test('holds the last mark set on each day', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const expectedMarks = [...new Map(edits)]
        .filter(([, mark]) => mark !== null)
        .map(([day, mark]) => ({ day, ...mark }))
        .sort((left, right) => left.day - right.day);

      expect(listMarks(applyEdits(edits))).toEqual(expectedMarks);
    }),
  );
});

test('represents the same marks identically, whatever edits led to them', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const history = applyEdits(edits);

      expect(history).toEqual(createMarkHistory(listMarks(history)));
    }),
  );
});
