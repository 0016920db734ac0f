import { getWordList } from '../data/word-lists';
import { listDates } from '../entities/entity';
import { isMarkIntent, isRemarkIntent, type RemarkIntent } from '../intents/intent';
import type { ParsedMessage } from '../requests/parsed-message';
import { containsPhrase } from '../text/phrases';
import type { ReplyContext } from './wording';

const ABILITIES =
  'I can mark a day, add a habit, tell you how things are going, or write a summary to GitHub or Google Drive.';

/** In order of precedence, for a message with several remarks. */
const REPLIES: Record<RemarkIntent, string> = {
  removeHabit:
    'I can’t remove habits. Press and hold the habit on the board, then tap Edit to archive or delete it. Archived habits are in Settings.',
  editHabit:
    'I can’t edit habits. Press and hold the habit on the board, then tap Edit to change its name, colour or schedule. To reorder habits, go to Settings.',
  reminder:
    'I can’t set reminders. You can turn on the daily reminder and choose its time in Settings.',
  settings:
    'I can’t do that from here. You’ll find backups, exports, your account and preferences in Settings.',
  explain:
    'A streak counts the due days you keep in a row. Rest days and days that are not due never break it.',
  help: ABILITIES,
  hold: 'Okay, I haven’t changed anything.',
  plan: 'I haven’t marked anything. Tell me how it goes, and I’ll put it on the board.',
  otherPerson: 'That sounds like someone else’s day, so I’ve left your board as it is.',
  alreadyMarked: 'I’ve left that as it is. If it’s wrong, tell me what it should be.',
  other: `I haven’t changed anything. ${ABILITIES}`,
  farewell: 'Bye for now.',
  thanks: 'Any time.',
  greeting: 'Hello! Tell me what you did, or ask how a habit is going.',
};

const EXPLANATIONS = [
  [
    getWordList('restExplanation'),
    'A rest day is a day off that you choose: it neither adds to your streak nor breaks it. A miss is a due day left unmarked, and it ends the run.',
  ],
  [
    getWordList('slipExplanation'),
    'For a habit you are breaking, every day counts as clean unless you mark a slip. A slip ends the run, and your best run is kept.',
  ],
  [
    getWordList('streakExplanation'),
    `${REPLIES.explain} A miss or a slip starts a new run, and your best run is kept.`,
  ],
  [
    getWordList('privacyExplanation'),
    'Your habits are stored on this phone. What you tell me passes through the app’s server, which keeps none of it.',
  ],
] as const;

/** Replies to a message that asks for no tool. */
export function replyToRemark({ clauses, tokens }: ParsedMessage, context: ReplyContext): string {
  const isFutureMark =
    listDates(tokens).some(({ precision }) => precision === 'future') &&
    clauses.some(({ intent }) => isMarkIntent(intent) || intent === 'plan');
  if (isFutureMark)
    return 'I can only mark today or earlier. Tell me on the day, and I’ll put it on the board.';
  const intents = clauses.map(({ intent }) => intent).filter(isRemarkIntent);
  const precedence = Object.keys(REPLIES);
  const isPleasantry = intents.includes('thanks') || intents.includes('farewell');
  const [intent = 'other'] = intents
    .filter((candidate) => !(isPleasantry && candidate === 'other'))
    .sort((left, right) => precedence.indexOf(left) - precedence.indexOf(right));
  if (intent === 'explain') {
    return (
      EXPLANATIONS.find(([phrases]) => containsPhrase(tokens, phrases))?.[1] ?? REPLIES.explain
    );
  }
  if (intent !== 'help') return REPLIES[intent];
  const example = context.habits.find(({ kind }) => kind === 'build')?.name;
  return `${ABILITIES} Try saying: ${example === undefined ? 'add walking every day' : `mark ${example} done yesterday`}.`;
}
