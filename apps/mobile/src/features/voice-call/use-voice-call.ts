import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '../../services';
import { useAssistantService } from '../assistant/assistant-service';
import { useChatSession, useConversation } from '../assistant/conversation-provider';
import { VoiceCall } from './voice-call';

/** Runs a call while the screen is focused. `callAgain` replaces it with a new one. */
export function useVoiceCall() {
  const { speech, lifecycle, network } = useServices();
  const assistantService = useAssistantService();
  const conversation = useConversation();
  const chatSession = useChatSession();

  const createCall = () =>
    new VoiceCall({ speech, lifecycle, network, assistantService, conversation, chatSession });
  const [call, setCall] = useState(createCall);

  useFocusEffect(
    useCallback(() => {
      call.start();
      return () => call.end('closed');
    }, [call]),
  );

  return { call, callAgain: () => setCall(createCall()) };
}
