import { AssistantScreen } from '../features/assistant/chat/assistant-screen';

export default function AssistantRoute() {
  return <AssistantScreen />;
}
