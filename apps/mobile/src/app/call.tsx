import { Redirect, useNavigation } from 'expo-router';
import { CallScreen } from '../features/voice-call/call-screen';

export default function CallRoute() {
  const routes = useNavigation().getState()?.routes ?? [];
  // A link from outside the app must not switch the microphone on.
  const isOpenedFromAssistant = routes.some(({ name }) => name === 'assistant');
  return isOpenedFromAssistant ? <CallScreen /> : <Redirect href="/assistant" />;
}
