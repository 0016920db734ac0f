import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { Screen, spacing, Text } from '../../ui';
import type { ConversationEntry } from '../assistant/conversation/conversation-entry';
import { CallControls } from './call-controls';
import { CallHeader } from './call-header';
import type { ActiveCallState } from './call-state';
import { CallTranscript } from './call-transcript';
import { LevelBars } from './level-bars';
import { LiveCaption } from './live-caption';
import { TranscriptScrollView } from './transcript-scroll-view';
import type { VoiceCall } from './voice-call';

const BARS_HEIGHT_FRACTION = 0.19;

interface ActiveCallViewProps {
  call: VoiceCall;
  state: ActiveCallState;
  entries: readonly ConversationEntry[];
}

export function ActiveCallView({ call, state, entries }: ActiveCallViewProps) {
  const { height, fontScale } = useWindowDimensions();
  // Larger text takes its room from the bars.
  const barsHeight = (height * BARS_HEIGHT_FRACTION) / Math.max(fontScale, 1);
  const isSpeaking = state.status === 'speaking';
  const hasPartialTranscript = state.status === 'listening' && state.transcript !== '';

  return (
    <Screen
      isScrollable={false}
      header={<CallHeader status={state.status} />}
      footer={<CallControls isMuted={state.isMuted} onToggleMute={() => call.toggleMute()} />}
    >
      <Pressable
        role="button"
        aria-label="Interrupt the reply"
        aria-hidden={!isSpeaking}
        disabled={!isSpeaking}
        onPress={() => call.interruptReply()}
        style={({ pressed }) => [
          styles.barsArea,
          { paddingTop: barsHeight / 4 },
          pressed && styles.pressed,
        ]}
      >
        <LevelBars status={state.status} level={call.level} height={barsHeight} />
        <Text variant="caption" color="textSecondary" style={!isSpeaking && styles.transparent}>
          Tap to interrupt
        </Text>
      </Pressable>
      <TranscriptScrollView isPinnedToEnd={entries.length > 0 || hasPartialTranscript}>
        <CallTranscript entries={entries} isExchangeOver={false} />
        <LiveCaption state={state} isFirstTurn={entries.length === 0} />
      </TranscriptScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  barsArea: { alignItems: 'center', gap: spacing.md },
  pressed: { opacity: 0.6 },
  transparent: { opacity: 0 },
});
