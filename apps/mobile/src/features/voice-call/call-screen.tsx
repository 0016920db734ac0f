import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useStore } from 'zustand';
import { ThemeProvider } from '../../ui';
import { useConversationEntries } from '../assistant/conversation-provider';
import { ActiveCallView } from './active-call-view';
import { EndedCallView } from './ended-call-view';
import { useVoiceCall } from './use-voice-call';

/** The call is dark in both themes. */
export function CallScreen() {
  const { call, callAgain } = useVoiceCall();
  const state = useStore(call.state);
  const isFocused = useIsFocused();
  const allEntries = useConversationEntries();
  const [lastChatEntryId] = useState(allEntries.at(-1)?.id ?? 0);
  const entries = allEntries.filter(({ id }) => id > lastChatEntryId);

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      {state.status === 'ended' ? (
        <EndedCallView reason={state.reason} entries={entries} onCallAgain={callAgain} />
      ) : (
        <ActiveCallView call={call} state={state} entries={entries} />
      )}
    </ThemeProvider>
  );
}
