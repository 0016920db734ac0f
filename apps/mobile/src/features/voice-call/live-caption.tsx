import { StyleSheet, View } from 'react-native';
import { fontFamilies, spacing, Text } from '../../ui';
import type { ActiveCallState } from './call-state';

/** The recogniser often revises its latest words, so they are drawn fainter. */
const TENTATIVE_WORD_COUNT = 2;

function Prompt({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.prompt}>
      <Text variant="sheetTitle" align="center" style={styles.caption}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

function PartialTranscript({ transcript }: { transcript: string }) {
  const words = transcript.trim().split(' ');
  const stableWords = words.slice(0, -TENTATIVE_WORD_COUNT);
  return (
    <Text variant="sheetTitle" style={styles.caption}>
      {stableWords.map((word) => `${word} `).join('')}
      <Text variant="sheetTitle" color="textSecondary" style={styles.caption}>
        {words.slice(stableWords.length).join(' ')}…
      </Text>
    </Text>
  );
}

interface LiveCaptionProps {
  state: ActiveCallState;
  isFirstTurn: boolean;
}

/** Shows the words being heard, or what to do when the call has no transcript yet. */
export function LiveCaption({ state, isFirstTurn }: LiveCaptionProps) {
  if (state.status === 'listening' && state.transcript !== '') {
    return <PartialTranscript transcript={state.transcript} />;
  }
  if (!isFirstTurn) return null;
  if (state.status === 'muted') {
    return <Prompt title="You’re muted" message="The microphone is off until you tap Unmute." />;
  }
  if (state.status === 'listening') {
    return (
      <Prompt
        title="Tell me what you did"
        message="Or ask “How was my week?” Only your words are sent, never your voice."
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm },
  caption: { fontFamily: fontFamilies.bold },
});
