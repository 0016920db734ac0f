import { expect, test } from 'vitest';
import { expectationSchema, scoreTurn } from './assistant-scoring';

const WALK = {
  name: 'setMark',
  arguments: { habitName: 'Walk', date: '2026-06-10', state: 'done' },
};
const SWIM = { name: 'setMark', arguments: { ...WALK.arguments, habitName: 'Swim' } };

function scoreCalls(toolCalls, expectation, text = '') {
  return scoreTurn({ text, toolCalls }, expectationSchema.parse({ toolCalls: [], ...expectation }));
}

test('ignores the order of calls', () => {
  expect(scoreCalls([SWIM, WALK], { toolCalls: [WALK, SWIM] }).isExact).toBe(true);
});

test('counts a missing call as inexact, but not as a wrong write', () => {
  expect(scoreCalls([WALK], { toolCalls: [WALK, SWIM] })).toEqual({
    isExact: false,
    hasWrongWrite: false,
  });
});

test('counts an extra mark as a wrong write', () => {
  expect(scoreCalls([WALK, SWIM], { toolCalls: [WALK] })).toEqual({
    isExact: false,
    hasWrongWrite: true,
  });
});

test('accepts a listed name for a new habit, ignoring case', () => {
  const buildCall = (name) => ({ name: 'addHabit', arguments: { name, kind: 'build' } });
  const expectation = { toolCalls: [buildCall('Run')], acceptedNames: ['Running'] };
  expect(scoreCalls([buildCall('running')], expectation).isExact).toBe(true);
});

test('requires a question for clarify', () => {
  expect(scoreCalls([], { reply: 'clarify' }, 'Okay.').isExact).toBe(false);
});

test('allows a read for noAction', () => {
  expect(scoreCalls([{ name: 'getSummary', arguments: {} }], { reply: 'noAction' }).isExact).toBe(
    true,
  );
});
